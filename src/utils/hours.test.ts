import { formatHours, formatShiftHours, parseHours } from './hours';

test.each([
  ['8', 480],
  ['8.5', 510],
  ['8,5', 510],
  ['8:30', 510],
  ['8:30:00', 510],
  [' .5 ', 30],
  ['7:20', 440],
  ['7.33', 440],
])('parseHours reads "%s" as %d minutes', (text, expectedMinutes) => {
  expect(parseHours(text)).toBe(expectedMinutes);
});

test.each(['', '-1', '8:75', '8:3', '1e1', 'eight', '8.5.1'])('parseHours rejects "%s"', (text) => {
  expect(parseHours(text)).toBeNull();
});

test.each([
  [0, '0'],
  [480, '8'],
  [510, '8.5'],
  [495, '8.25'],
  [440, '7:20'],
  [78_000, '1,300'],
])('formatHours writes %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatHours(minutes)).toBe(expectedText);
});

test('formatShiftHours names the overtime', () => {
  expect(formatShiftHours(480, 120)).toBe('8 + 2 OT');
});
