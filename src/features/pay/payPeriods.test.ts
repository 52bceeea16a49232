import { tables } from 'src/testing/timebookFixtures';

import { formatDateRange, getPayPeriod } from './payPeriods';

const override = { start: '2026-11-14', end: '2026-11-22', payday: '2026-11-25' };
const tablesWithOverride = { ...tables, payPeriods: [override] };

test.each(['2027-01-09', '2027-01-15'])('%s is in the week from Saturday to Friday', (date) => {
  expect(getPayPeriod(tables, date)).toEqual({
    start: '2027-01-09',
    end: '2027-01-15',
    payday: '2027-01-22',
  });
});

test('an editor’s period overrides the computed week', () => {
  expect(getPayPeriod(tablesWithOverride, '2026-11-21')).toEqual(override);
});

test('a computed week starts after an editor’s period that overlaps it', () => {
  expect(getPayPeriod(tablesWithOverride, '2026-11-24').start).toBe('2026-11-23');
});

test.each([
  ['2027-01-09', '2027-01-15', 'Jan 9 – 15'],
  ['2026-12-26', '2027-01-01', 'Dec 26 – Jan 1'],
  ['2026-05-30', '2026-06-05', 'May 30 – Jun 5, 2026'],
  ['2025-12-27', '2026-01-02', 'Dec 27, 2025 – Jan 2, 2026'],
  ['2026-07-04', '2026-07-04', 'Jul 4, 2026'],
])('formatDateRange writes %s to %s as "%s" in 2027', (start, end, expectedText) => {
  expect(formatDateRange({ start, end }, '2027-01-13')).toBe(expectedText);
});
