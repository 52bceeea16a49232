import { formatMoney, formatWholeDollars } from './money';

test.each([
  [5, '$0.05'],
  [174853, '$1,748.53'],
  [-1200, '−$12.00'],
])('%i cents is shown as %s', (amountCents, expected) => {
  expect(formatMoney(amountCents)).toBe(expected);
});

test('whole dollars round half up', () => {
  expect(formatWholeDollars(99950)).toBe('$1,000');
});
