import {
  defineFactor,
  defineHours,
  defineInstant,
  defineMoney,
  defineNumber,
  defineText,
  getFieldTextError,
  makeOptional,
} from './fields';

test.each([
  ['2027-01-12T05:00', '2027-01-12T13:00:00.000Z'],
  ['2027-07-12T05:00', '2027-07-12T12:00:00.000Z'],
])('%s in port time is the instant %s', (text, instant) => {
  const field = defineInstant('Arrives');

  expect(field.parse(text)).toBe(instant);
  expect(field.format(instant)).toBe(text);
});

test('a factor becomes whole millionths', () => {
  expect(defineFactor('Multiplier').parse('1.005')).toBe(1_005_000);
});

test('a fraction of a cent is refused, not rounded', () => {
  expect(getFieldTextError(defineMoney('Rate'), '58.855')).toBe(
    'Enter dollars and cents, like 58.85.',
  );
});

test.each(['1e3', '0x10', '47,27', '-'])('%s is not a number', (text) => {
  expect(getFieldTextError(defineNumber('Latitude'), text)).toBe('Enter a number.');
});

test.each([
  ['5885', 'Enter 0.00 to 1000.00.', defineMoney('Rate')],
  ['13', 'Enter 0 to 12.', defineHours('Paid hours')],
  ['0.5', 'Enter 1 to 5.', defineFactor('Multiplier')],
])('%s is refused in the unit that was typed: %s', (text, expectedMessage, field) => {
  expect(getFieldTextError(field, text)).toBe(expectedMessage);
});

test('an empty required field is an error', () => {
  expect(getFieldTextError(defineText('Name'), '')).toBe('Fill this in.');
});

test('an empty optional field is null', () => {
  expect(makeOptional(defineNumber('Year built')).parse('')).toBeNull();
});
