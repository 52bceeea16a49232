import { createPricedShifts, tables } from 'src/testing/timebookFixtures';

import { calculateChangePercent, comparePeriods } from './periodComparison';
import { getCalendarRange } from './statsPeriods';

function compareOctober(shiftFields, options = {}) {
  return comparePeriods(createPricedShifts(...shiftFields), tables, {
    range: { start: '2026-10-01', end: '2026-10-31' },
    dimension: 'job',
    metric: 'hours',
    ...options,
  });
}

test('the earlier range is the same dates 364 days before', () => {
  const { total } = compareOctober([
    { date: '2025-10-01', minutes: 1 },
    { date: '2025-10-02', minutes: 10 },
    { date: '2025-11-01', minutes: 100 },
    { date: '2025-11-02', minutes: 2 },
  ]);

  expect(total.earlierValue).toBe(110);
});

test('there is no earlier value without earlier shifts', () => {
  expect(compareOctober([{}]).total).toEqual({ value: 480, earlierValue: null });
});

test('a job that was worked only a year earlier is listed last', () => {
  const { groups } = compareOctober([{ jobCode: 'HUST' }, { date: '2025-10-15', jobCode: 'LASH' }]);

  expect(groups).toEqual([
    { key: 'HUST', label: 'Hustler driver', value: 480, earlierValue: null },
    { key: 'LASH', label: 'Lasher', value: 0, earlierValue: 480 },
  ]);
});

test.each(['EVER LUCID', 'M/V Ever-Lucid'])('%s and Ever Lucid are one group', (vesselName) => {
  const { groups } = compareOctober(
    [{ vesselName: 'Ever Lucid' }, { date: '2026-10-13', vesselName }],
    { dimension: 'ship', metric: 'pay' },
  );

  expect(groups).toMatchObject([{ label: 'Ever Lucid', value: 80_000 }]);
});

test('a ship name without letters or digits counts as no ship', () => {
  const { groups } = compareOctober([{ vesselName: '-' }, { date: '2026-10-13' }], {
    dimension: 'ship',
  });

  expect(groups).toMatchObject([{ label: 'No ship', value: 960 }]);
});

test('there is no change percent from zero', () => {
  expect(calculateChangePercent({ value: 5, earlierValue: 0 })).toBeNull();
});

test.each([
  ['month', 0, '2026-02-01', '2026-02-10'],
  ['month', -2, '2025-12-01', '2025-12-31'],
  ['quarter', -1, '2025-10-01', '2025-12-31'],
  ['year', -1, '2025-01-01', '2025-12-31'],
])('the %s at offset %d from 2026-02-10 is %s to %s', (unit, offset, start, end) => {
  expect(getCalendarRange(unit, offset, '2026-02-10')).toEqual({ start, end });
});
