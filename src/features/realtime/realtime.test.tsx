import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from 'src/testing/appState';
import { createBoard } from 'src/testing/boardFixtures';
import { setClock } from 'src/testing/clock';
import { spyOnIntervals } from 'src/testing/intervals';
import { renderApp } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

const { listIntervalCallbacks, fireIntervals } = spyOnIntervals();

beforeEach(() => {
  setClock('2027-01-12T05:00:00-08:00');
  setAppState('active');
});

async function renderEmptyDispatch() {
  const phone = await renderApp();
  await screen.findByText('No day board');
  return phone;
}

function connectSocket(phone) {
  return act(async () => phone.socket.onConnectionChange(true));
}

function countRequests(phone, route) {
  return phone.requests.filter((request) => request.route === route).length;
}

test('a board arrives by the 60 s poll while the socket is down', async () => {
  const phone = await renderEmptyDispatch();
  phone.responses['GET /boards/latest'] = createBoard();

  await fireIntervals(60_000);

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('the poll stops once the socket is connected', async () => {
  const phone = await renderEmptyDispatch();

  await connectSocket(phone);

  expect(listIntervalCallbacks(60_000)).toEqual([]);
});

test('the socket closes in the background, with no poll in its place', async () => {
  const phone = await renderEmptyDispatch();
  await connectSocket(phone);

  await act(async () => setAppState('background'));

  expect(phone.socket).toBeUndefined();
  expect(listIntervalCallbacks(60_000)).toEqual([]);
});

test('the socket opens again in the foreground', async () => {
  const phone = await renderEmptyDispatch();
  await act(async () => setAppState('background'));

  await act(async () => setAppState('active'));

  expect(phone.socket).toBeDefined();
});

test('a board published in the background arrives before the socket is connected', async () => {
  const phone = await renderEmptyDispatch();
  await act(async () => setAppState('background'));
  phone.responses['GET /boards/latest'] = createBoard();

  await act(async () => setAppState('active'));

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('a published board does not wait for an unrelated request', async () => {
  const phone = await renderEmptyDispatch();
  phone.responses['GET /reference-data'] = () => new Promise(() => {});
  await act(async () => phone.socket.onResourceChange('ReferenceData'));
  phone.responses['GET /boards/latest'] = createBoard();

  await act(async () => phone.socket.onResourceChange('Boards'));

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('a board published during a request for the previous one arrives', async () => {
  const phone = await renderEmptyDispatch();
  let resolveResponse;
  const previousResponse = new Promise((resolve) => (resolveResponse = resolve));
  phone.responses['GET /boards/latest'] = () => previousResponse;
  await act(async () => phone.socket.onResourceChange('Boards'));
  phone.responses['GET /boards/latest'] = createBoard();
  await act(async () => phone.socket.onResourceChange('Boards'));

  await act(async () => resolveResponse(null));

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('a failed request for a published board is retried while the socket stays up', async () => {
  const phone = await renderEmptyDispatch();
  await connectSocket(phone);
  phone.responses['GET /boards/latest'] = new ErrorResponse(503, 'Busy.');
  await act(async () => phone.socket.onResourceChange('Boards'));
  await screen.findByText(/Busy\./);
  phone.responses['GET /boards/latest'] = createBoard();

  await fireIntervals(15_000);

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('a refused request is not retried', async () => {
  const responses = { 'GET /boards/latest': new ErrorResponse(403, 'Not allowed.') };
  const phone = await renderApp({ responses });
  await connectSocket(phone);
  await screen.findByText('Not allowed.');
  phone.requests.length = 0;

  await fireIntervals(15_000);

  expect(countRequests(phone, 'GET /boards/latest')).toBe(0);
});

test('the first connect fetches the reference data again', async () => {
  const phone = await renderEmptyDispatch();

  await connectSocket(phone);

  await waitFor(() => expect(countRequests(phone, 'GET /reference-data')).toBe(2));
});
