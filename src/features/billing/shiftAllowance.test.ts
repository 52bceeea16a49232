import { calculateShiftAllowance } from './shiftAllowance';

const NOW_MS = Date.parse('2026-10-14T12:00:00Z');

test.each([
  ['none', null, 13, 1],
  ['none', null, 14, 0],
  ['none', null, 20, 0],
  ['trial', '2026-10-14T12:00:01Z', 20, Infinity],
  ['active', '2027-01-01T00:00:00Z', 20, Infinity],
  ['active', '2026-10-14T12:00:00Z', 3, 0],
  ['expired', '2026-10-01T00:00:00Z', 3, 0],
])(
  'status %s until %s with %d shifts allows %d more',
  (status, expiresAt, count, expectedCount) => {
    const allowance = calculateShiftAllowance({ status, expiresAt }, count, NOW_MS);

    expect(allowance.remainingShiftCount).toBe(expectedCount);
  },
);

test('an entitlement that was never fetched is the free plan', () => {
  expect(calculateShiftAllowance(undefined, 4, NOW_MS).remainingShiftCount).toBe(10);
});
