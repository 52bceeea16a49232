// The conversions are written out because iOS has PublicKeyCredential's JSON methods only from 18.4.

const parameters = new URLSearchParams(location.hash.slice(1));
const ceremonyPath = `/passkeys/ceremonies/${encodeURIComponent(parameters.get('ceremony'))}`;
const descriptionText = document.getElementById('description');
const errorText = document.getElementById('error');
const continueButton = document.getElementById('continue');
const returnLink = document.getElementById('return');

const CEREMONY_KINDS = {
  registration: {
    title: 'Add a passkey',
    description:
      'Next time, sign in with your face, fingerprint or screen lock.',
    continueLabel: 'Create passkey',
    returnLabel: 'Not now',
    requestCredential: createCredential,
  },
  authentication: {
    title: 'Sign in with a passkey',
    description: 'Your phone will ask for your face, fingerprint or screen lock.',
    continueLabel: 'Use my passkey',
    returnLabel: 'Use an e-mail code instead',
    requestCredential: getCredential,
  },
};

// The `error` parameter of the redirect, by the name of WebAuthn's DOMException.
const REDIRECT_ERRORS = { NotAllowedError: 'cancelled', InvalidStateError: 'duplicate' };

function decodeBase64Url(text) {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function encodeBase64Url(buffer) {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function serializeCredential({ id, type, response }, fieldNames) {
  const fields = fieldNames.map((name) => [name, encodeBase64Url(response[name])]);
  return { id, rawId: id, type, response: Object.fromEntries(fields) };
}

async function createCredential(options) {
  const decodeId = (entity) => ({ ...entity, id: decodeBase64Url(entity.id) });
  const credential = await navigator.credentials.create({
    publicKey: {
      ...options,
      challenge: decodeBase64Url(options.challenge),
      user: decodeId(options.user),
      excludeCredentials: options.excludeCredentials.map(decodeId),
    },
  });
  return serializeCredential(credential, ['clientDataJSON', 'attestationObject']);
}

async function getCredential(options) {
  const credential = await navigator.credentials.get({
    publicKey: { ...options, challenge: decodeBase64Url(options.challenge) },
  });
  return serializeCredential(credential, ['clientDataJSON', 'authenticatorData', 'signature']);
}

async function requestJson(path, init) {
  const response = await fetch(path, init).catch(() => {
    throw new Error('Can’t reach Tideflats. Check your signal and try again.');
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

// The link stays on the page, because a browser may block an app redirect that no tap started.
function returnToApp(redirectUri, result) {
  continueButton.hidden = true;
  returnLink.textContent = 'Back to Tideflats';
  returnLink.href = `${redirectUri}?${new URLSearchParams(result)}`;
  location.assign(returnLink.href);
}

async function runCeremony({ kind, options, redirectUri }) {
  let credential;
  try {
    credential = await CEREMONY_KINDS[kind].requestCredential(options);
  } catch (error) {
    returnToApp(redirectUri, { error: REDIRECT_ERRORS[error.name] ?? 'unsupported' });
    return;
  }
  const { code } = await requestJson(`${ceremonyPath}/credential`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ credential }),
  });
  returnToApp(redirectUri, { code });
}

function showError(error) {
  errorText.textContent = error.message;
  continueButton.disabled = false;
}

function showCeremony(ceremony) {
  const { title, description, continueLabel, returnLabel } = CEREMONY_KINDS[ceremony.kind];
  document.getElementById('title').textContent = title;
  descriptionText.textContent = description;
  returnLink.textContent = returnLabel;
  returnLink.href = `${ceremony.redirectUri}?error=cancelled`;
  returnLink.hidden = false;
  continueButton.textContent = continueLabel;
  continueButton.hidden = false;
  // Safari before 17.4 starts WebAuthn reliably only from a tap.
  continueButton.addEventListener('click', () => {
    errorText.textContent = '';
    continueButton.disabled = true;
    runCeremony(ceremony).catch(showError);
  });
}

document.documentElement.dataset.theme = parameters.get('theme');
requestJson(ceremonyPath).then(showCeremony, (error) => {
  descriptionText.textContent = 'Close this page to go back to the app.';
  showError(error);
});
