import fc from 'fast-check';

import { SimulatedPhone } from 'src/testing/backup/simulatedPhone';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

import {
  commitDeletions,
  deletePayStub,
  deleteShift,
  savePayStub,
  saveShifts,
  undoDeleteShift,
} from './recordsThunks';

const shift = createShift();
let phone: SimulatedPhone;

beforeEach(async () => {
  phone = new SimulatedPhone('');
  await phone.signIn({ token: 'token', profile: { id: 'user', email: 'user@example.com' } });
  await phone.saveShifts(shift);
});

test('an edit replaces the shift and survives a restart', async () => {
  await phone.saveShifts({ ...shift, minutes: 300 });
  await phone.restart();

  expect(phone.shifts).toEqual([{ ...shift, minutes: 300 }]);
});

test('any notes survive a restart', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string16bits(), fc.asciiString()), async (notes) => {
      await phone.saveShifts({ ...shift, notes });
      await phone.restart();
      expect(phone.shifts).toEqual([{ ...shift, notes }]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a save on a full disk rejects with a message and changes nothing', async () => {
  phone.disk.setIsStorageFull(true);

  await expect(phone.saveShifts({ ...shift, minutes: 300 })).rejects.toThrow(
    'Your phone’s storage is full. Free some space and try again.',
  );
  expect(phone.shifts).toEqual([shift]);
});

test('an import that fails halfway stores none of its shifts', async () => {
  const fillStorage = () => phone.disk.setIsStorageFull(true);

  await expect(
    phone.dispatch(saveShifts(createDailyShifts('2020-01-01', 1000), fillStorage)),
  ).rejects.toThrow('storage is full');

  await phone.restart();
  expect(phone.shifts).toEqual([shift]);
});

test('an import reports its progress', async () => {
  const fractions = [];

  await phone.dispatch(
    saveShifts(createDailyShifts('2020-01-01', 1000), (fraction) => fractions.push(fraction)),
  );

  expect(fractions).toEqual([0.5, 1]);
});

test('a deleted shift stays hidden after a restart during its undo', async () => {
  await phone.dispatch(deleteShift(shift.id));
  await phone.restart();

  expect(phone.state.records).toMatchObject({ shifts: [], pendingDeletionIds: [shift.id] });
});

test('a shift that is both new and being deleted is one waiting change', async () => {
  await phone.dispatch(deleteShift(shift.id));

  expect(phone.state.records.waitingChangeCount).toBe(1);
});

test('undo brings the shift back under its id', async () => {
  await phone.dispatch(deleteShift(shift.id));

  await phone.dispatch(undoDeleteShift(shift.id));

  expect(phone.shifts).toEqual([shift]);
});

test('an undone deletion is not committed', async () => {
  await phone.dispatch(deleteShift(shift.id));
  await phone.dispatch(undoDeleteShift(shift.id));

  await phone.dispatch(commitDeletions([shift.id]));

  await phone.restart();
  expect(phone.shifts).toEqual([shift]);
});

test('undo fails once the shift is a tombstone', async () => {
  await phone.deleteShift(shift.id);

  expect(await phone.dispatch(undoDeleteShift(shift.id))).toBe(false);
});

test('undo fails once another shift has been saved', async () => {
  await phone.dispatch(deleteShift(shift.id));

  await phone.saveShifts(createShift());

  expect(await phone.dispatch(undoDeleteShift(shift.id))).toBe(false);
});

test('a save over a tombstone is refused', async () => {
  await phone.deleteShift(shift.id);

  await expect(phone.saveShifts(shift)).rejects.toThrow('This entry was deleted');
});

test('a deleted pay stub stays deleted after a restart', async () => {
  await phone.dispatch(savePayStub({ id: 'stub', payday: '2026-10-23', grossCents: 100 }));

  await phone.dispatch(deletePayStub('stub'));

  await phone.restart();
  expect(phone.state.records.payStubs).toEqual([]);
});
