import { isFeedStale } from './feedStatus';

test.each([
  ['2027-01-12T12:09:59Z', false],
  ['2027-01-12T12:10:00Z', true],
])('a feed last heard at 12:00 is stale at %s: %s', (now, isExpected) => {
  expect(isFeedStale('2027-01-12T12:00:00Z', Date.parse(now))).toBe(isExpected);
});

test('a feed that never had a message is not stale', () => {
  expect(isFeedStale(null, Date.now())).toBe(false);
});
