import { act, fireEvent, screen } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import { createNotice } from 'src/testing/noticeFixtures';
import { renderApp, restartApp } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

const EXPIRED_NOTICE = createNotice({
  id: 'notice-0',
  title: 'High wind',
  validTo: '2027-01-12T02:00:00Z',
});

beforeEach(() => setClock('2027-01-12T05:42:00-08:00'));

function renderAlerts(alerts, path, responses = {}) {
  return renderApp({ path, responses: { 'GET /notices/alerts': alerts, ...responses } });
}

test('an expired alert is marked', async () => {
  await renderAlerts([EXPIRED_NOTICE], 'alerts');

  expect(await screen.findByRole('button', { name: /High wind/ })).toHaveTextContent(/Expired/);
});

test('the bell counts unread alerts that have not expired', async () => {
  await renderAlerts([createNotice(), EXPIRED_NOTICE]);

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('an unread alert keeps its mark while the list is open', async () => {
  await renderAlerts([createNotice()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Alerts, 1 unread' }));

  expect(await screen.findByRole('button', { name: /North gate/ })).toHaveTextContent(/New/);
});

test('after a restart the bell counts only what the worker has not seen', async () => {
  const phone = await renderAlerts([createNotice()], 'alerts');
  await screen.findByText('North gate only');
  screen.unmount();

  phone.responses['GET /notices/alerts'] = [createNotice({ id: 'notice-2' }), createNotice()];
  await restartApp(phone);

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('a notice opens without signal from the stored list', async () => {
  const phone = await renderAlerts([createNotice()], 'alerts');
  await screen.findByText('North gate only');
  act(() => phone.setIsOnline(false));

  await restartApp(phone, 'notices/notice-1');

  expect(await screen.findByText('Offline. Notice as of 5:42 AM')).toBeOnTheScreen();
  expect(screen.getByText('The card reader is down.')).toBeOnTheScreen();
});

test('a removed notice says so, even if it is still stored', async () => {
  await renderAlerts([createNotice()], 'notices/notice-1', {
    'GET /notices/notice-1': new ErrorResponse(404),
  });

  expect(await screen.findByText('This notice was removed')).toBeOnTheScreen();
});
