import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBoard } from 'src/testing/boardFixtures';
import { renderApp, restartApp, TEST_PROFILE } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

function createSignInResponses(profile = TEST_PROFILE) {
  return {
    'POST /auth/passcodes': null,
    'POST /auth/sessions': { token: 'new-token', profile },
    'GET /profile': profile,
  };
}

async function enterPasscode() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'wren@example.com');
  fireEvent.press(screen.getByText('Send me a code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
}

async function signOut() {
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Continue as guest');
}

async function expireSession(phone) {
  phone.responses['GET /boards/latest'] = new ErrorResponse(401);
  await act(async () => phone.socket.onResourceChange('Boards'));
  await screen.findByText('Send me a code');
}

test('a returning worker signs in and lands on Dispatch', async () => {
  await renderApp({ user: 'firstLaunch', responses: createSignInResponses() });

  fireEvent.press(screen.getByText('Sign in'));
  await enterPasscode();

  expect(await screen.findByText('Next dispatch')).toBeOnTheScreen();
});

test("a wrong passcode shows the server's message beside the field", async () => {
  const responses = {
    ...createSignInResponses(),
    'POST /auth/sessions': new ErrorResponse(422, 'That code is wrong.'),
  };
  await renderApp({ user: 'guest', path: 'sign-in', responses });

  await enterPasscode();

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong.');
});

test('a new worker has to pick a class', async () => {
  const responses = createSignInResponses({ ...TEST_PROFILE, workerClass: null });
  await renderApp({ user: 'guest', path: 'sign-in', responses });
  await enterPasscode();

  fireEvent.press(await screen.findByText('Done'));

  expect(await screen.findByText('Pick your class.')).toBeOnTheScreen();
});

test('an unfinished profile is asked for again at the next start', async () => {
  const phone = await renderApp({ user: { workerClass: null } });

  await restartApp(phone);

  expect(await screen.findByText('About your work')).toBeOnTheScreen();
});

test('a 401 opens sign-in and keeps the cached board', async () => {
  const phone = await renderApp({ responses: { 'GET /boards/latest': createBoard() } });
  await screen.findByText('Lasher');
  await expireSession(phone);

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test("another account does not see the expired account's cached board", async () => {
  const phone = await renderApp({ responses: { 'GET /boards/latest': createBoard() } });
  await screen.findByText('Lasher');
  await expireSession(phone);
  Object.assign(phone.responses, createSignInResponses({ ...TEST_PROFILE, id: 'other-user' }));
  delete phone.responses['GET /boards/latest'];

  await enterPasscode();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('Lasher')).toBeNull();
});

test('sign-out revokes the session on the server', async () => {
  const phone = await renderApp({ path: 'settings' });

  await signOut();

  expect(phone.requests.map(({ route }) => route)).toContain('DELETE /auth/sessions/current');
});

test('sign-out while offline removes the token and the cached responses', async () => {
  const phone = await renderApp({ path: 'settings' });
  await screen.findByText('Default shift');
  await act(async () => phone.setIsOnline(false));

  await signOut();

  const { secureStorage, keyValueStorage } = phone.services;
  expect(await secureStorage.getItem('session')).toBeNull();
  await waitFor(async () =>
    expect((await keyValueStorage.getAllKeys()).join()).not.toContain(TEST_PROFILE.id),
  );
});

test('a 401 during sign-out does not store the session again', async () => {
  const phone = await renderApp({ path: 'settings' });
  const { secureStorage, httpClient } = phone.services;
  const removeItem = secureStorage.removeItem;
  phone.responses['GET /profile'] = new ErrorResponse(401);
  secureStorage.removeItem = async (key) => {
    await removeItem(key);
    await httpClient.sendRequest({ url: '/profile' }).catch(() => undefined);
  };

  await signOut();

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('an open sheet gives way to sign-in and comes back with its text', async () => {
  const phone = await renderApp({ path: 'settings', responses: createSignInResponses() });
  fireEvent.press(await screen.findByText('Work number'));
  fireEvent.changeText(screen.getByPlaceholderText('3 to 7 digits'), '4521');

  await expireSession(phone);
  expect(screen.queryByText('Save number', { includeHiddenElements: true })).toBeNull();
  phone.responses['GET /boards/latest'] = null;
  await enterPasscode();

  expect(await screen.findByDisplayValue('4521')).toBeOnTheScreen();
});
