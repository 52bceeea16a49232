import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from 'src/testing/appState';
import { createInMemoryStorage } from 'src/testing/inMemoryStorage';
import { spyOnIntervals } from 'src/testing/intervals';
import { renderApp, TEST_PROFILE } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

import { createFakePush } from '../../../dev/fakePush';

const RETRY_INTERVAL_MS = 15_000;
const OUTAGE = new ErrorResponse(503, 'Busy.');

const { fireIntervals } = spyOnIntervals();

beforeEach(() => setAppState('active'));

function waitForRequestsToSettle() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 300)));
}

async function changeDefaultShift(responses) {
  const phone = await renderApp({ path: 'settings', responses });
  fireEvent.press(await screen.findByRole('radio', { name: 'Hoot' }));
  await waitForRequestsToSettle();
  return phone;
}

test("a guest's failed request is retried", async () => {
  const responses = { 'GET /vessel-calls': OUTAGE };
  const phone = await renderApp({ path: 'ship-calendar', user: 'guest', responses });
  await screen.findByText('Busy.');
  phone.responses['GET /vessel-calls'] = [];

  await fireIntervals(RETRY_INTERVAL_MS);

  await waitFor(() => expect(screen.queryByText('Busy.')).toBeNull());
});

test('a failed push registration is retried', async () => {
  const phone = await renderApp({
    path: 'alerts',
    services: { push: createFakePush(createInMemoryStorage(), jest.fn()) },
    responses: { 'PUT /push-registration': OUTAGE },
  });
  await screen.findByText(/could not be set up/);
  phone.responses['PUT /push-registration'] = null;

  await fireIntervals(RETRY_INTERVAL_MS);

  await waitFor(() => expect(screen.queryByText(/could not be set up/)).toBeNull());
});

test('a failed sign-out request is retried', async () => {
  const responses = { 'DELETE /auth/sessions/current': OUTAGE };
  const phone = await renderApp({ path: 'settings', responses });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Continue as guest');
  await waitForRequestsToSettle();
  const revokeSession = jest.fn(() => null);
  phone.responses['DELETE /auth/sessions/current'] = revokeSession;

  await fireIntervals(RETRY_INTERVAL_MS);

  await waitFor(() => expect(revokeSession).toHaveBeenCalled());
});

test('a failed profile change is not repeated at once while reads succeed', async () => {
  const updateProfile = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5, OUTAGE)));

  await changeDefaultShift({ 'PATCH /profile': updateProfile });

  expect(updateProfile).toHaveBeenCalledTimes(1);
});

test('a failed profile change is retried', async () => {
  const phone = await changeDefaultShift({ 'PATCH /profile': OUTAGE });
  const updateProfile = jest.fn(({ body }) => ({ ...TEST_PROFILE, ...body }));
  phone.responses['PATCH /profile'] = updateProfile;

  await fireIntervals(RETRY_INTERVAL_MS);

  await waitFor(() => expect(updateProfile).toHaveBeenCalled());
  expect(updateProfile.mock.calls[0][0].body).toEqual({ defaultShift: 'Hoot' });
});
