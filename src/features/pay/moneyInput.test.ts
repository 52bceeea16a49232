import { parseMoney } from './moneyInput';

test.each([
  ['44.14', 4414],
  ['44,1', 4410],
  ['44', 4400],
  ['$1,748.53', 174_853],
  ['1,748', 174_800],
])('parseMoney reads "%s" as %d cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '-5', '44.145', '1.748,53', 'ten'])('parseMoney rejects "%s"', (text) => {
  expect(parseMoney(text)).toBeNull();
});
