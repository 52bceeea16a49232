import { act, fireEvent, screen } from '@testing-library/react-native';

import builtInTables from 'src/api/builtInTables.generated.json';
import * as jobPay from 'src/features/dispatch/jobPay';
import { createBoard, createJob, DAILY_SCHEDULE } from 'src/testing/boardFixtures';
import { setClock } from 'src/testing/clock';
import { renderApp, restartApp } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

beforeEach(() => setClock('2027-01-12T05:42:00-08:00'));

function renderDispatch(dayBoard, responses = {}) {
  return renderApp({
    responses: {
      'GET /reference-data': { ...builtInTables, dispatchSchedule: DAILY_SCHEDULE },
      'GET /boards/latest': ({ params }) => (params.session === 'Day' ? dayBoard : null),
      ...responses,
    },
  });
}

test('a job is listed with its pay', async () => {
  await renderDispatch(createBoard());

  expect(await screen.findByText('$471')).toBeOnTheScreen();
});

test('a final board shows what changed since the early one', async () => {
  await renderDispatch(
    createBoard({
      kind: 'final',
      earlyHeadcount: 16,
      jobs: [createJob({ headcountChange: 6 })],
      removedJobs: [createJob({ id: 'job-2', title: 'Sweeper', headcount: 4 })],
    }),
  );

  expect(await screen.findByLabelText('Since early: +2')).toBeOnTheScreen();
  expect(screen.getByText('+6')).toBeOnTheScreen();
  expect(screen.getByText('Dropped')).toBeOnTheScreen();
});

test('a tick of the countdown does not render the job rows', async () => {
  await renderDispatch(createBoard());
  await screen.findByText('01:03:00');
  await screen.findByText('$471');
  const calculateJobPay = jest.spyOn(jobPay, 'calculateJobPay');

  setClock('2027-01-12T05:42:01-08:00');
  await screen.findByText('01:02:59');

  expect(calculateJobPay).not.toHaveBeenCalled();
});

test('the countdown says so when no dispatch times are posted', async () => {
  await renderDispatch(createBoard(), { 'GET /reference-data': builtInTables });

  expect(await screen.findByText('Times not posted yet')).toBeOnTheScreen();
});

test('the live badge follows the socket', async () => {
  const phone = await renderDispatch(createBoard());

  await act(async () => phone.socket.onConnectionChange(true));
  expect(screen.getByText('Live')).toBeOnTheScreen();

  await act(async () => phone.socket.onConnectionChange(false));
  expect(screen.queryByText('Live')).toBeNull();
});

test('a board that was missed while the socket was down arrives on reconnect', async () => {
  const phone = await renderDispatch(null);
  await screen.findByText('No day board');

  phone.responses['GET /boards/latest'] = createBoard();
  await act(async () => phone.socket.onConnectionChange(true));

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test("a board posted days ahead does not hide today's", async () => {
  await renderDispatch(createBoard({ date: '2027-01-14', jobs: [] }), {
    'GET /boards/by-date': ({ params }) => (params.date === '2027-01-12' ? createBoard() : null),
  });

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('the date stepper reaches an earlier board', async () => {
  const earlierBoard = createBoard({ date: '2027-01-11', jobs: [createJob({ title: 'Clerk' })] });
  await renderDispatch(createBoard(), { 'GET /boards/by-date': earlierBoard });
  await screen.findByText('Lasher');

  fireEvent.press(screen.getByLabelText('Previous day'));

  expect(await screen.findByText('Clerk')).toBeOnTheScreen();
});

test('a cached board of an earlier day is labelled with its date', async () => {
  const phone = await renderDispatch(createBoard());
  await screen.findByText('Lasher');

  setClock('2027-01-13T05:00:00-08:00');
  await act(async () => phone.setIsOnline(false));
  await restartApp(phone);

  expect(await screen.findByText('This board is from Tuesday, Jan 12.')).toBeOnTheScreen();
});

test('a failed refresh keeps the board', async () => {
  const phone = await renderDispatch(createBoard());
  await screen.findByText('Lasher');

  phone.responses['GET /boards/latest'] = new ErrorResponse(503, 'Unavailable.');
  await act(async () => phone.socket.onResourceChange('Boards'));

  expect(await screen.findByText('Unavailable. Board as of 5:42 AM')).toBeOnTheScreen();
  expect(screen.getByText('Lasher')).toBeOnTheScreen();
});

test('a corrupt cache entry is ignored', async () => {
  const phone = await renderDispatch(createBoard());
  await screen.findByText('Lasher');
  const { keyValueStorage } = phone.services;
  for (const key of await keyValueStorage.getAllKeys()) await keyValueStorage.setItem(key, '{"da');

  await restartApp(phone);

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('a board is shown although the disk is too full to cache it', async () => {
  const phone = await renderDispatch(null);
  phone.services.keyValueStorage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

  phone.responses['GET /boards/latest'] = createBoard();
  await act(async () => phone.socket.onResourceChange('Boards'));

  expect(await screen.findByText('Lasher')).toBeOnTheScreen();
});

test('a job opens offline', async () => {
  const phone = await renderDispatch(createBoard({ jobs: [createJob({ note: 'Three cranes' })] }));
  await screen.findByText('Lasher');
  await act(async () => phone.setIsOnline(false));

  fireEvent.press(screen.getByText('Lasher'));

  expect(await screen.findByText('Three cranes')).toBeOnTheScreen();
});

test('the date stepper names the month of a board that is over a week old', async () => {
  await renderDispatch(createBoard({ date: '2026-12-29' }));

  expect(await screen.findByText('Dec 29')).toBeOnTheScreen();
});
