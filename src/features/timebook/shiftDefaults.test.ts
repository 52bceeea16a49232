import { createPricedShifts, createShift, tables } from 'src/testing/timebookFixtures';

import {
  createNewShiftInput,
  getDefaultShiftDate,
  getRecentWork,
  getRepeatedValues,
} from './shiftDefaults';

const newShiftOptions = {
  draft: undefined,
  defaultShiftType: 'Day',
  lastShift: createShift({ baseRateCents: 4414 }),
  tables,
  nowMs: Date.parse('2026-10-15T17:00:00-07:00'),
};

test.each([
  ['Day', '2026-10-14T05:00:00-07:00', '2026-10-14'],
  ['Night', '2026-10-14T11:59:00-07:00', '2026-10-13'],
  ['Hoot', '2026-10-14T08:00:00-07:00', '2026-10-13'],
  ['Night', '2026-10-14T12:00:00-07:00', '2026-10-14'],
])('a new %s shift at %s is dated %s', (shiftType, now, expectedDate) => {
  expect(getDefaultShiftDate(shiftType, Date.parse(now))).toBe(expectedDate);
});

test('a new shift has the replaced base rate of the last one', () => {
  expect(createNewShiftInput(newShiftOptions).baseRateCents).toBe(4414);
});

test('a draft priced at the standard base rate keeps it', () => {
  const input = createNewShiftInput({ ...newShiftOptions, draft: { jobCode: 'LASH' } });

  expect(input.baseRateCents).toBeNull();
});

test('recent job codes are distinct and newest first', () => {
  const pricedShifts = createPricedShifts(
    { date: '2026-10-12', jobCode: 'HUST' },
    { date: '2026-10-13', jobCode: 'LASH' },
    { date: '2026-10-14', jobCode: 'HUST' },
  );

  expect(getRecentWork(pricedShifts).jobCodes).toEqual(['HUST', 'LASH']);
});

test('a holiday that was not worked is not the last shift', () => {
  const pricedShifts = createPricedShifts(
    { date: '2026-11-10' },
    { date: '2026-11-11', minutes: 0 },
  );

  expect(getRecentWork(pricedShifts).lastShift.date).toBe('2026-11-10');
});

test.each([
  ['2026-10-16', 'Ever Lucid'],
  ['2026-10-17', undefined],
])('repeating a shift of 2026-10-14 on %s copies the ship as %s', (date, expectedName) => {
  const lastShift = createShift({ vesselName: 'Ever Lucid' });

  expect(getRepeatedValues(lastShift, date).vesselName).toBe(expectedName);
});
