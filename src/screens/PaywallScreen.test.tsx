import { screen } from '@testing-library/react-native';

import { createRandomDeviceKey } from 'src/testing/backup/testAccount';
import { createBoard } from 'src/testing/boardFixtures';
import { setClock } from 'src/testing/clock';
import { restartApp, TEST_PROFILE } from 'src/testing/renderApp';
import {
  ENTITLEMENTS,
  fillField,
  findShiftRow,
  pickJob,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { ErrorResponse } from 'src/testing/testServices';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

const freeShifts = createDailyShifts('2026-10-01', 14);

test('acceptance check 2: "+" with 14 shifts opens the Paywall and creates none', async () => {
  await renderTimebook({ shifts: freeShifts });

  await pressControl('Add a shift');

  expect(await screen.findByText('Start 7-day free trial')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('CSV');
  expect(await screen.findByText('Export 14 shifts')).toBeOnTheScreen();
});

test.each([
  ['Job detail', 'boards/board-1/jobs/job-1', 'Add to timebook'],
  ['a holiday of the payroll calendar', 'payroll', /Log it to add it to your pay/],
])('adding the 15th shift from %s opens the Paywall', async (_name, path, controlName) => {
  const responses = { 'GET /boards/board-1': createBoard({ date: '2026-11-18' }) };
  await renderTimebook({ path, shifts: freeShifts, responses });

  await pressControl(controlName);

  expect(await screen.findByText('Start 7-day free trial')).toBeOnTheScreen();
});

test('an expired plan blocks the first shift of an empty timebook', async () => {
  await renderTimebook({ entitlement: ENTITLEMENTS.expired });

  await pressControl('Add a shift');

  expect(await screen.findByText('Trial ended')).toBeOnTheScreen();
});

test('the shifts of a locked backup count toward the free limit', async () => {
  const key = createRandomDeviceKey().backupKey;
  const cloudCopy = { key, epoch: 'epoch', sequence: 13, shiftCount: 13 };
  const overview = { userId: TEST_PROFILE.id, serverTime: Date.now(), cloudCopy };
  await renderTimebook({
    shifts: [createShift()],
    responses: { 'GET /timebook/backup': overview },
  });
  await screen.findByText('Backup locked');

  await pressControl('Add a shift');

  expect(await screen.findByText('Start 7-day free trial')).toBeOnTheScreen();
});

test('the form itself blocks the 15th shift', async () => {
  await renderTimebook({ path: 'shift', shifts: freeShifts });
  await pickJob('Lasher');

  await pressControl('Save shift');

  expect(await screen.findByText('Start 7-day free trial')).toBeOnTheScreen();
});

test('starting the trial leads on to the form', async () => {
  const responses = { 'POST /billing/trial': ENTITLEMENTS.trial };
  await renderTimebook({ shifts: freeShifts, responses });
  await pressControl('Add a shift');

  await pressControl('Start 7-day free trial');

  expect(await screen.findByText('New shift')).toBeOnTheScreen();
});

test('a billing failure shows its error and leaves the plan unchanged', async () => {
  const phone = await renderTimebook({ path: 'plan', entitlement: ENTITLEMENTS.trial });
  phone.responses['GET /billing/entitlement'] = new ErrorResponse(503, 'Try again soon.');

  await pressControl('Restore my plan');

  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.getByText('Unlimited shifts until Nov 25, 2026')).toBeOnTheScreen();
});

test('the production Paywall says that buying is not available', async () => {
  await renderTimebook({ path: 'paywall', entitlement: ENTITLEMENTS.expired });

  expect(await screen.findByText(/^Buying a plan .* not available yet/)).toBeOnTheScreen();
});

test.each([
  ['before', '2026-11-25T19:59:00Z', 'New shift'],
  ['after', '2026-11-25T20:01:00Z', 'Trial ended'],
])('offline %s the stored trial expires (%s), "+" shows "%s"', async (_name, now, heading) => {
  const phone = await renderTimebook({ shifts: freeShifts, entitlement: ENTITLEMENTS.trial });
  phone.setIsOnline(false);
  setClock(now);
  await restartApp(phone, 'timebook');

  await pressControl('Add a shift');

  expect(await screen.findByText(heading)).toBeOnTheScreen();
});

test('a shift can be edited after the plan expires', async () => {
  await renderTimebook({ shifts: [createShift()], entitlement: ENTITLEMENTS.expired });
  await pressControl(/Example job/);
  await fillField('Hours', '10');

  await pressControl('Save shift');

  expect(await findShiftRow(/10 h · \$500\.00/)).toBeOnTheScreen();
});

test('a deletion can be undone after the plan expires', async () => {
  await renderTimebook({ shifts: [createShift()], entitlement: ENTITLEMENTS.expired });
  await pressControl(/Example job/);
  await pressControl('Delete shift');

  await pressControl('Undo');

  expect(await findShiftRow(/Example job/)).toBeOnTheScreen();
});
