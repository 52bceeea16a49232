import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createRandomDeviceKey } from 'src/testing/backup/testAccount';
import { createBoard, createJob } from 'src/testing/boardFixtures';
import { setClock } from 'src/testing/clock';
import { restartApp, TEST_PROFILE } from 'src/testing/renderApp';
import {
  ENTITLEMENTS,
  fillField,
  pickJob,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { ErrorResponse } from 'src/testing/testServices';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

const findShiftRow = (name) => screen.findByRole('button', { name });

describe('the shift form', () => {
  test('acceptance check 3: 8 hours and 1 overtime hour of code X gross $475.00', async () => {
    await renderTimebook();
    await pressControl('Add a shift');
    await pickJob('Example job');
    await fillField('Overtime', '1');

    await pressControl('Save shift');

    expect(await findShiftRow(/Example job · Day · 8 \+ 1 OT · \$475\.00/)).toBeOnTheScreen();
  });

  test('acceptance check 4: a new shift has the default type chosen in Settings', async () => {
    const phone = await renderTimebook({ path: 'settings' });
    await pressControl('Hoot', 'radio');
    await restartApp(phone, 'timebook');

    await pressControl('Add a shift');

    expect(await screen.findByRole('radio', { name: 'Hoot' })).toBeChecked();
  });

  test('acceptance check 6: a holiday shift includes $400.00 of holiday pay', async () => {
    setClock('2026-11-11T17:00:00-08:00');
    await renderTimebook();
    await pressControl('Add a shift');
    await pickJob('Example job');
    await fillField('Hours', '6');
    expect(screen.getByText('Holiday pay')).toBeOnTheScreen();
    expect(screen.getByText('$400.00')).toBeOnTheScreen();

    await pressControl('Save shift');

    expect(await findShiftRow(/6 h · \$700\.00 · With holiday pay/)).toBeOnTheScreen();
  });

  test('a usual shift takes three taps', async () => {
    await renderTimebook({ shifts: [createShift({ terminalId: 'husky', minutes: 540 })] });

    await pressControl('Add a shift');
    await pressControl('Same as last: Example job at Husky');
    await pressControl('Save shift');

    expect(await findShiftRow(/Nov 18 · Example job · Day · Husky · 9 h/)).toBeOnTheScreen();
  });

  test('a job fills in its standard hours', async () => {
    await renderTimebook({ path: 'shift' });

    await pickJob('Strad driver');

    expect(screen.getByLabelText('Gross: $711.15')).toBeOnTheScreen();
  });

  test('a job keeps hours that were typed', async () => {
    await renderTimebook({ path: 'shift' });
    await fillField('Hours', '7:20');

    await pickJob('Lasher');

    expect(screen.getByLabelText('Gross: $431.57')).toBeOnTheScreen();
  });

  test('before noon, choosing Night moves the date to yesterday', async () => {
    setClock('2026-11-18T05:00:00-08:00');
    await renderTimebook({ path: 'shift' });

    await pressControl('Night', 'radio');

    expect(screen.getByText('Yesterday, Tue, Nov 17')).toBeOnTheScreen();
  });

  test('a double tap saves once', async () => {
    await renderTimebook({ path: 'timebook' });
    await pressControl('Add a shift');
    await pickJob('Lasher');
    const saveButton = screen.getByRole('button', { name: 'Save shift' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findByLabelText('Shift: 1')).toBeOnTheScreen();
  });

  test('each invalid field shows its error', async () => {
    await renderTimebook({ path: 'shift' });
    await fillField('Hours', '13');

    await pressControl('Save shift');

    expect(await screen.findByText('Pick a job.')).toBeOnTheScreen();
    expect(screen.getByText(/^Hours must be 0 to 12/)).toBeOnTheScreen();
  });

  test('the error of a repeated shift clears when the type changes', async () => {
    await renderTimebook({ path: 'shift', shifts: [createShift({ date: '2026-11-18' })] });
    await pressControl(/^Same as last/);
    await pressControl('Save shift');
    await screen.findByText('You already have a Day shift on Nov 18, 2026.');

    await pressControl('Night', 'radio');

    expect(screen.queryByText(/^You already have/)).toBeNull();
  });

  test('a failed save shows the cause and keeps what was typed', async () => {
    const phone = await renderTimebook({ path: 'shift' });
    await pickJob('Lasher');
    await fillField('Notes', 'Rain');
    phone.databases.setIsStorageFull(true);

    await pressControl('Save shift');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rain');
  });

  test('closing an edited form asks first', async () => {
    await renderTimebook({ path: 'shift' });
    await fillField('Notes', 'Rain');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a job added from Job detail', () => {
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
});

describe('the list', () => {
  test('holiday pay moves to the next shift when the first is deleted', async () => {
    const shifts = ['Day', 'Night'].map((shiftType) =>
      createShift({ date: '2026-11-11', shiftType }),
    );
    await renderTimebook({ shifts });
    await pressControl(/Day · 8 h · \$800\.00/);

    await pressControl('Delete shift');

    expect(await findShiftRow(/Night · 8 h · \$800\.00/)).toBeOnTheScreen();
  });

  test('a search shows the matching shifts and their total', async () => {
    const shifts = [createShift({ notes: 'Reefers' }), createShift({ date: '2026-10-15' })];
    await renderTimebook({ shifts });

    await fillField('Search by job, ship or note', 'reefer');

    expect(await screen.findByText('1 shift · 8 h · $400.00')).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  const freeShifts = createDailyShifts('2026-10-01', 14);

  test('acceptance check 2: "+" with 14 shifts opens the Paywall and creates none', async () => {
    await renderTimebook({ shifts: freeShifts });

    await pressControl('Add a shift');

    expect(await screen.findByText('Start 7-day free trial')).toBeOnTheScreen();
    await pressControl('Close');
    await pressControl('CSV');
    expect(await screen.findByText('Export 14 shifts')).toBeOnTheScreen();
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
});
