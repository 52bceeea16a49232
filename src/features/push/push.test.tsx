import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBoard } from 'src/testing/boardFixtures';
import { createInMemoryStorage } from 'src/testing/inMemoryStorage';
import { createNotice } from 'src/testing/noticeFixtures';
import { renderApp, restartApp } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

import { createFakePush } from '../../../dev/fakePush';

const REGISTER_ROUTE = 'PUT /push-registration';
const REVOKE_ROUTE = 'DELETE /auth/sessions/current';
const REFUSED_MESSAGE = /turned off in this phone’s settings/;

let push;

beforeEach(() => {
  push = createFakePush(createInMemoryStorage(), jest.fn());
});

function renderWithPush({ responses, ...options } = {}) {
  return renderApp({
    services: { push },
    responses: {
      [REGISTER_ROUTE]: null,
      [REVOKE_ROUTE]: null,
      'GET /notices/alerts': [],
      'GET /boards/board-7': createBoard({ id: 'board-7', session: 'Night' }),
      ...responses,
    },
    ...options,
  });
}

function listBodies(phone, route) {
  return phone.requests.filter((request) => request.route === route).map(({ body }) => body);
}

async function signOut() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Continue as guest');
}

describe('registration', () => {
  test('the phone’s token goes to the server', async () => {
    const phone = await renderWithPush();

    await waitFor(() => expect(listBodies(phone, REGISTER_ROUTE)).not.toEqual([]));
    expect(listBodies(phone, REGISTER_ROUTE)[0]).toEqual({
      platform: 'ios',
      token: await push.getToken(),
    });
  });

  test.each([
    ['a guest', 'guest'],
    ['a worker who has not finished setting up', { workerClass: null }],
  ])('%s is not asked for permission', async (_name, user) => {
    const register = jest.spyOn(push, 'register');

    await renderWithPush({ user });

    expect(register).not.toHaveBeenCalled();
  });

  test('the permission dialog opens once per install', async () => {
    await push.setIsRefused(true);
    const register = jest.spyOn(push, 'register');
    const phone = await renderWithPush({ path: 'alerts' });
    await screen.findByText(REFUSED_MESSAGE);

    await restartApp(phone, 'alerts');
    await screen.findByText(REFUSED_MESSAGE);

    expect(register.mock.calls.filter(([options]) => options.canPrompt)).toHaveLength(1);
  });

  test('Alerts says that registration was refused, until it is allowed', async () => {
    await push.setIsRefused(true);
    await renderWithPush({ path: 'alerts' });
    await screen.findByText(REFUSED_MESSAGE);

    fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

    await waitFor(() => expect(screen.queryByText(REFUSED_MESSAGE)).toBeNull());
  });

  test('a failed registration is shown, and repeated when the server is back', async () => {
    const phone = await renderWithPush({
      path: 'alerts',
      responses: { [REGISTER_ROUTE]: new ErrorResponse(503) },
    });
    await screen.findByText(/could not be set up/);

    phone.responses[REGISTER_ROUTE] = null;
    act(() => phone.socket.onConnectionChange(true));

    await waitFor(() => expect(screen.queryByText(/could not be set up/)).toBeNull());
  });
});

describe('sign-out', () => {
  test('stops delivery to the phone', async () => {
    const phone = await renderWithPush({ path: 'settings' });
    await waitFor(() => expect(listBodies(phone, REGISTER_ROUTE)).not.toEqual([]));

    await signOut();

    expect(await push.getToken()).toBeNull();
  });

  test('without signal, revokes the session after a restart with signal', async () => {
    const phone = await renderWithPush({ path: 'settings' });
    const revokeSession = jest.fn(() => null);
    phone.responses[REVOKE_ROUTE] = revokeSession;
    act(() => phone.setIsOnline(false));
    await signOut();
    screen.unmount();

    phone.setIsOnline(true);
    await restartApp(phone);

    await waitFor(async () =>
      expect(await phone.services.secureStorage.getItem('tokensToRevoke')).toBe('[]'),
    );
    expect(revokeSession).toHaveBeenCalled();
  });
});

describe('a tap', () => {
  test('opens that board', async () => {
    await renderWithPush();

    act(() => push.openNotification({ boardId: 'board-7' }));

    expect(await screen.findByRole('heading', { name: 'Night board' })).toBeOnTheScreen();
  });

  test('that starts the app opens that board', async () => {
    push.openNotification({ boardId: 'board-7' });

    await renderWithPush();

    expect(await screen.findByRole('heading', { name: 'Night board' })).toBeOnTheScreen();
  });

  test('that starts the app opens that notice', async () => {
    push.openNotification({ noticeId: 'notice-1' });

    await renderWithPush({ responses: { 'GET /notices/notice-1': createNotice() } });

    expect(await screen.findByRole('heading', { name: 'North gate only' })).toBeOnTheScreen();
  });

  test('that lost its data opens Dispatch', async () => {
    await renderWithPush({ path: 'alerts' });

    act(() => push.openNotification({}));

    expect(await screen.findByRole('heading', { name: 'Dispatch' })).toBeOnTheScreen();
  });
});

test('a push that arrives in the open app refreshes the alerts', async () => {
  const phone = await renderWithPush({ path: 'alerts' });
  await screen.findByText('No alerts');

  phone.responses['GET /notices/alerts'] = [createNotice()];
  act(() => push.receiveNotification({ noticeId: 'notice-1' }));

  expect(await screen.findByText('North gate only')).toBeOnTheScreen();
});

test('a type switched off without signal reaches the server later', async () => {
  const phone = await renderWithPush({ path: 'alerts', user: { mutedPushTopics: ['hoot'] } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Notifications' }));
  const lowTideSwitch = await screen.findByLabelText('Low tides');
  act(() => phone.setIsOnline(false));
  fireEvent(lowTideSwitch, 'valueChange', false);
  await waitFor(() => expect(listBodies(phone, 'PATCH /profile')).toHaveLength(1));

  act(() => phone.setIsOnline(true));

  await waitFor(() =>
    expect(listBodies(phone, 'PATCH /profile')[1]).toEqual({
      mutedPushTopics: ['hoot', 'lowTide'],
    }),
  );
});
