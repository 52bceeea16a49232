import { groupIntoPayWeeks } from 'src/features/timebook/payWeeks';
import { createDailyShifts, createPricedShifts, tables } from 'src/testing/timebookFixtures';

import { findPersonalRecords } from './personalRecords';

function findRecords(shiftFields, today = '2026-12-01') {
  return findPersonalRecords(groupIntoPayWeeks(createPricedShifts(...shiftFields), tables), today);
}

test.each([
  ['start', '2026-03-06', '2026-03-10'],
  ['end', '2026-10-30', '2026-11-03'],
])('a streak continues over the %s of daylight saving time', (_name, start, end) => {
  expect(findRecords(createDailyShifts(start, 5)).longestStreak).toEqual({
    start,
    end,
    dayCount: 5,
  });
});

test('two shifts on a date are one day of a streak', () => {
  expect(findRecords([{}, { shiftType: 'Night' }]).longestStreak.dayCount).toBe(1);
});

test('a streak that ended yesterday is current', () => {
  expect(findRecords(createDailyShifts('2026-11-28', 3)).currentStreak.dayCount).toBe(3);
});

test('a streak that ended two days ago is not current', () => {
  expect(findRecords(createDailyShifts('2026-11-27', 3)).currentStreak).toBeNull();
});

test('the best day adds the shifts of its date', () => {
  const { bestDay } = findRecords([
    {},
    { shiftType: 'Night' },
    { date: '2026-10-20', minutes: 720 },
  ]);

  expect(bestDay).toEqual({ start: '2026-10-14', end: '2026-10-14', grossCents: 80_000 });
});

test('the best week is a pay week', () => {
  const { bestWeek } = findRecords(createDailyShifts('2026-10-14', 5));

  expect(bestWeek).toEqual({ start: '2026-10-10', end: '2026-10-16', grossCents: 120_000 });
});
