import { findConflictingShifts } from 'src/features/records/duplicates';
import {
  deleteShift,
  resolveDuplicateShifts,
  savePayStub,
  undoDeleteShift,
} from 'src/features/records/recordsThunks';
import { HOUR_MS, runWithClockOffset, YEAR_MS } from 'src/testing/backup/clock';
import {
  createUnreachableError,
  isPush,
  type SimulatedPhone,
} from 'src/testing/backup/simulatedPhone';
import { createTestAccount } from 'src/testing/backup/testAccount';
import { createShift } from 'src/testing/timebookFixtures';

import { setUpInspectableServer } from '../../testing/inspectableServer';

const LOW_ID = '10000000-0000-4000-8000-000000000000';
const HIGH_ID = '20000000-0000-4000-8000-000000000000';

const server = setUpInspectableServer();
const shift = createShift({ id: LOW_ID });
let first: SimulatedPhone;
let second: SimulatedPhone;

beforeEach(async () => {
  const account = await createTestAccount(server);
  first = await account.createUnlockedPhone();
  second = await account.createUnlockedPhone();
});

async function syncBothPhones() {
  for (const phone of [first, second, first]) await phone.runSync();
}

function readNotes() {
  return [first, second].map((phone) => phone.shifts.map(({ notes }) => notes));
}

describe('a shift that both phones hold', () => {
  // It is a day old, so that edits can be dated in the past.
  beforeEach(async () => {
    await runWithClockOffset(-24 * HOUR_MS, () => first.saveShifts(shift));
    await syncBothPhones();
  });

  test('a deletion beats a later edit', async () => {
    await runWithClockOffset(-HOUR_MS, () => second.deleteShift(shift.id));
    await first.saveShifts({ ...shift, notes: 'edited' });

    await syncBothPhones();

    expect(readNotes()).toEqual([[], []]);
  });

  test('an edit on a clock a year ahead loses to a later edit that synced first', async () => {
    await runWithClockOffset(YEAR_MS - HOUR_MS, () =>
      second.saveShifts({ ...shift, notes: 'earlier' }),
    );
    await first.saveShifts({ ...shift, notes: 'later' });

    await first.runSync();
    await runWithClockOffset(YEAR_MS, () => second.runSync());

    expect(readNotes()).toEqual([['later'], ['later']]);
  });

  test('an edit on a clock a year behind beats an earlier edit', async () => {
    await runWithClockOffset(-HOUR_MS, () => first.saveShifts({ ...shift, notes: 'earlier' }));
    await first.runSync();

    await runWithClockOffset(-YEAR_MS, async () => {
      await second.saveShifts({ ...shift, notes: 'later' });
      await second.runSync();
    });
    await first.runSync();

    expect(readNotes()).toEqual([['later'], ['later']]);
  });

  test('an edit is not dated in the future when the clock is corrected before the sync', async () => {
    await runWithClockOffset(YEAR_MS, () => first.saveShifts({ ...shift, notes: 'edited' }));

    await first.runSync();

    const { records } = first.requests.findLast(isPush).body;
    expect(records[0].updatedAt).toBeLessThan(Date.now() + HOUR_MS);
  });

  test('a push retried after a lost response does not beat an edit made since', async () => {
    await first.saveShifts({ ...shift, notes: 'earlier' });
    first.interceptor = async (request, send) => {
      const response = await send();
      if (isPush(request)) throw createUnreachableError();
      return response;
    };
    await first.runSync();
    first.interceptor = null;
    await second.runSync();
    await second.saveShifts({ ...shift, notes: 'later' });

    await syncBothPhones();

    expect(readNotes()).toEqual([['later'], ['later']]);
  });

  test('an edit made during a push stays waiting', async () => {
    await first.saveShifts({ ...shift, notes: 'pushed' });
    first.interceptor = async (request, send) => {
      if (isPush(request)) await first.saveShifts({ ...shift, notes: 'edited meanwhile' });
      return send();
    };

    await first.runSync();

    expect(first.state.records.waitingChangeCount).toBe(1);
  });

  test('a deletion that is undone never reaches the other phone', async () => {
    await first.dispatch(deleteShift(shift.id));
    await syncBothPhones();

    await first.dispatch(undoDeleteShift(shift.id));
    await syncBothPhones();

    expect([first.shifts, second.shifts]).toEqual([[shift], [shift]]);
  });
});

describe('the same date and type logged on two phones', () => {
  test('identical shifts become the one with the lowest id', async () => {
    await first.saveShifts({ ...shift, id: HIGH_ID });
    await second.saveShifts(shift);

    await syncBothPhones();

    expect([first.shifts, second.shifts]).toEqual([[shift], [shift]]);
  });

  test('an offline edit of a shift that was removed as a copy is offered as a choice', async () => {
    await first.saveShifts({ ...shift, id: HIGH_ID });
    await first.runSync();
    await first.saveShifts({ ...shift, id: HIGH_ID, otMinutes: 120 });
    await second.saveShifts(shift);
    await second.runSync();

    await syncBothPhones();

    const [duplicates] = findConflictingShifts(second.shifts);
    expect(duplicates.map(({ otMinutes }) => otMinutes).sort()).toEqual([0, 120]);
  });

  test('an edit that is rescued during a push is sent by the same sync', async () => {
    // Its derived id sorts before it, and so before the batch that has just been pushed.
    const copy = { ...shift, id: 'ffffffff-0000-4000-8000-000000000000' };
    await first.saveShifts(copy);
    await first.runSync();
    await first.saveShifts({ ...copy, otMinutes: 120 });
    await second.saveShifts(shift);
    first.interceptor = async (request, send) => {
      if (isPush(request)) await second.runSync();
      return send();
    };

    await first.runSync();

    expect(first.state.records.waitingChangeCount).toBe(0);
  });

  test('a backed-up edit survives the late push of its deletion as a copy', async () => {
    await first.saveShifts({ ...shift, id: HIGH_ID });
    await first.runSync();
    await second.saveShifts(shift);
    second.interceptor = (request, send) =>
      isPush(request) ? Promise.reject(createUnreachableError()) : send();
    await second.runSync();
    second.interceptor = null;
    await first.saveShifts({ ...shift, id: HIGH_ID, otMinutes: 120 });
    await first.runSync();

    await second.runSync();

    expect(second.shifts.map(({ otMinutes }) => otMinutes).sort()).toEqual([0, 120]);
  });

  test('an unedited copy stays removed when the kept shift has changed', async () => {
    await first.saveShifts({ ...shift, id: HIGH_ID });
    await first.runSync();
    await second.saveShifts(shift);
    await second.runSync();
    await second.saveShifts({ ...shift, otMinutes: 120 });
    await second.runSync();

    await first.runSync();

    expect(first.shifts).toEqual([{ ...shift, otMinutes: 120 }]);
  });

  test('two phones that resolve the same duplicate differently keep one shift', async () => {
    await runWithClockOffset(-2 * HOUR_MS, async () => {
      await first.saveShifts({ ...shift, notes: 'first' });
      await second.saveShifts({ ...shift, id: HIGH_ID, notes: 'second' });
    });
    await syncBothPhones();
    const [duplicates] = findConflictingShifts(first.shifts);

    await runWithClockOffset(-HOUR_MS, () =>
      first.dispatch(resolveDuplicateShifts(duplicates, duplicates[0])),
    );
    await second.dispatch(resolveDuplicateShifts(duplicates, duplicates[1]));
    await syncBothPhones();

    const expectedShifts = [{ ...shift, notes: 'second' }];
    expect([first.shifts, second.shifts]).toEqual([expectedShifts, expectedShifts]);
  });

  test('of two stubs for one payday the later stands', async () => {
    const payday = '2026-10-23';
    await runWithClockOffset(-HOUR_MS, () =>
      first.dispatch(savePayStub({ id: LOW_ID, payday, grossCents: 100 })),
    );
    await second.dispatch(savePayStub({ id: HIGH_ID, payday, grossCents: 200 }));

    await syncBothPhones();

    expect(first.state.records.payStubs).toEqual([{ id: LOW_ID, payday, grossCents: 200 }]);
  });
});
