import { addDays, formatRelativeDate, getMonthEnd, getMonthStart, isPlainDate } from './plainDate';

test('addDays crosses a year boundary', () => {
  expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
});

test.each(['2026-02-30', '2026-13-01', '2026-1-5', ''])('"%s" is not a date', (text) => {
  expect(isPlainDate(text)).toBe(false);
});

test('getMonthStart steps back over New Year', () => {
  expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-14', 'Thu, Jan 14'],
])('%s seen from 2027-01-12 is %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});
