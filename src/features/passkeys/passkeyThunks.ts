import { toBase64url } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import {
  api,
  type Passkey,
  type PasskeyCodeExchange,
  type PasskeyPageLink,
  type PasskeyPageRequest,
  type SignInResult,
} from 'src/api/generated';
import { UserFacingError } from 'src/services/apiError';
import type { Services } from 'src/services/services';
import type { AppThunk } from 'src/store/types';
import type { ColorScheme } from 'src/theme/tokens';

const CODE_VERIFIER_BYTE_COUNT = 32;

/**
 * Opens the server's passkey page and returns its one-time code with the PKCE verifier that
 * redeems it, or null if the user cancelled.
 */
async function runPasskeyPage(
  { authBrowser, getRandomBytes, deviceName }: Services,
  scheme: ColorScheme,
  requestPage: (request: PasskeyPageRequest) => Promise<PasskeyPageLink>,
): Promise<PasskeyCodeExchange | null> {
  const codeVerifier = toBase64url(getRandomBytes(CODE_VERIFIER_BYTE_COUNT));
  const { pageUrl } = await requestPage({
    redirectUri: authBrowser.redirectUri,
    codeChallenge: toBase64url(sha256(utf8ToBytes(codeVerifier))),
  });
  const redirectUrl = await authBrowser.openPage(`${pageUrl}&theme=${scheme}`);
  if (redirectUrl === null) return null;

  const parameters = new URL(redirectUrl).searchParams;
  const code = parameters.get('code');
  if (code) return { code, codeVerifier, deviceName };
  if (parameters.get('error') === 'cancelled') return null;
  throw new UserFacingError(
    parameters.get('error') === 'duplicate'
      ? 'This phone already has a passkey for your account.'
      : 'This phone can’t use passkeys. Check that it has a screen lock, or use an e-mail code.',
  );
}

/** Resolves to null if the user cancelled. */
export function addPasskey(scheme: ColorScheme): AppThunk<Promise<Passkey | null>> {
  const { startPasskeyRegistration, finishPasskeyRegistration } = api.endpoints;

  return async (dispatch, _getState, services) => {
    const passkeyCodeExchange = await runPasskeyPage(services, scheme, (passkeyPageRequest) =>
      dispatch(startPasskeyRegistration.initiate({ passkeyPageRequest })).unwrap(),
    );
    if (!passkeyCodeExchange) return null;
    return dispatch(finishPasskeyRegistration.initiate({ passkeyCodeExchange })).unwrap();
  };
}

/** Resolves to null if the user cancelled. */
export function signInWithPasskey(scheme: ColorScheme): AppThunk<Promise<SignInResult | null>> {
  const { startPasskeySignIn, finishPasskeySignIn } = api.endpoints;

  return async (dispatch, _getState, services) => {
    const passkeyCodeExchange = await runPasskeyPage(services, scheme, (passkeyPageRequest) =>
      dispatch(startPasskeySignIn.initiate({ passkeyPageRequest })).unwrap(),
    );
    if (!passkeyCodeExchange) return null;
    return dispatch(finishPasskeySignIn.initiate({ passkeyCodeExchange })).unwrap();
  };
}
