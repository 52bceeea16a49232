import { screen, within } from '@testing-library/react-native';

import { createBoard, createJob } from 'src/testing/boardFixtures';
import { setClock } from 'src/testing/clock';
import { restartApp } from 'src/testing/renderApp';
import {
  findShiftRow,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

async function renderJob({ date = '2026-11-18', session = 'Day', job = {}, shifts = [] }) {
  const board = createBoard({ date, session, jobs: [createJob(job)] });
  const responses = { 'GET /boards/board-1': board };
  return renderTimebook({ path: 'boards/board-1/jobs/job-1', shifts, responses });
}

async function addJob(phone) {
  await pressControl('Add to timebook');
  await pressControl('Save shift');
  await restartApp(phone, 'timebook');
}

const ownRateShifts = [createShift({ baseRateCents: 4414 })];

test.each([
  ['a hoot', '$470.80', { session: 'Night', job: { startTime: '03:00' } }],
  ['a job with skill and overtime', '$711.15', { job: { jobCode: 'STRAD' } }],
  ['the first shift of a holiday', '$1,177.04', { date: '2026-11-11', session: 'Night' }],
  [
    'the second shift of a holiday',
    '$706.24',
    { date: '2026-11-11', session: 'Night', shifts: [createShift({ date: '2026-11-11' })] },
  ],
  ['a job at a replaced base rate', '$353.12', { shifts: ownRateShifts }],
])('%s is %s on the job and in the timebook', async (_name, expectedGross, options) => {
  const phone = await renderJob(options);
  await screen.findAllByText(expectedGross);

  await addJob(phone);

  const shiftRow = await findShiftRow(/(Lasher|Strad driver) · /);
  expect(within(shiftRow).getByText(expectedGross)).toBeOnTheScreen();
});

test('the next new shift still has the replaced base rate', async () => {
  await addJob(await renderJob({ shifts: ownRateShifts }));

  await pressControl('Add a shift');

  expect(await screen.findByLabelText('Your base rate')).toHaveDisplayValue('44.14');
});
