import { createDailyShifts, createPricedShifts } from 'src/testing/timebookFixtures';

import { calculateLineupHours } from './lineupHours';

test('lineup hours add hours and overtime from January 1 to today', () => {
  const pricedShifts = createPricedShifts(
    { date: '2025-12-31' },
    { date: '2026-01-01', otMinutes: 60 },
    { date: '2026-03-10' },
    { date: '2026-03-11' },
  );

  expect(calculateLineupHours(pricedShifts, '2026-03-10').minutes).toBe(1020);
});

test('8 hours a day reach 800 hours on the 100th day', () => {
  const pricedShifts = createPricedShifts(...createDailyShifts('2026-01-01', 10));

  expect(calculateLineupHours(pricedShifts, '2026-01-10').targets[0]).toEqual({
    hours: 800,
    remainingMinutes: 43_200,
    projectedDate: '2026-04-10',
  });
});

test('a target that the pace does not reach this year has no date', () => {
  const { targets } = calculateLineupHours(createPricedShifts({}), '2026-10-14');

  expect(targets[0].projectedDate).toBeNull();
});

test('an empty year has no projected date', () => {
  expect(calculateLineupHours([], '2026-01-01').targets[0].projectedDate).toBeNull();
});
