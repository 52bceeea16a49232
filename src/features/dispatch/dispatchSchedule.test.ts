import { DAILY_SCHEDULE } from 'src/testing/boardFixtures';

import { findNextDispatch, formatCountdown, getCurrentDispatches } from './dispatchSchedule';

function getCountdown(now: string, boards = [], schedule = DAILY_SCHEDULE) {
  const nowMs = Date.parse(now);
  return formatCountdown(findNextDispatch(schedule, boards, nowMs).instantMs - nowMs);
}

describe('the countdown', () => {
  test('runs to the next dispatch of either session', () => {
    expect(getCountdown('2027-01-12T05:47:48-08:00')).toBe('00:57:12');
  });

  test('moves on at the dispatch time', () => {
    expect(getCountdown('2027-01-12T06:45:00-08:00')).toBe('09:45:00');
  });

  test('is an hour shorter over the change to daylight saving time', () => {
    expect(getCountdown('2027-03-13T22:45:00-08:00')).toBe('07:00:00');
  });

  test('is an hour longer over the change to standard time', () => {
    expect(getCountdown('2027-11-06T22:45:00-07:00')).toBe('09:00:00');
  });

  test('moves on when the final board is out', () => {
    const boards = [{ session: 'Day', date: '2027-01-12', kind: 'final' }];

    expect(getCountdown('2027-01-12T05:47:48-08:00', boards)).toBe('10:42:12');
  });

  test('stays for an early board', () => {
    const boards = [{ session: 'Day', date: '2027-01-12', kind: 'early' }];

    expect(getCountdown('2027-01-12T05:47:48-08:00', boards)).toBe('00:57:12');
  });

  test("stays for yesterday's final board", () => {
    const boards = [{ session: 'Day', date: '2027-01-11', kind: 'final' }];

    expect(getCountdown('2027-01-12T05:47:48-08:00', boards)).toBe('00:57:12');
  });

  test('skips weekdays without a dispatch', () => {
    const mondaysOnly = [{ session: 'Day', weekday: 1, time: '06:45' }];

    expect(getCountdown('2027-01-16T06:45:00-08:00', [], mondaysOnly)).toBe('48:00:00');
  });

  test('has no target without a schedule', () => {
    expect(findNextDispatch([], [], Date.parse('2027-01-12T05:00:00-08:00'))).toBeUndefined();
  });
});

test.each([
  ['05:00', 'Day'],
  ['08:44', 'Day'],
  ['08:45', 'Night'],
  ['18:29', 'Night'],
  ['18:30', 'Day'],
])('at %s Dispatch opens on %s', (time, expected) => {
  const nowMs = Date.parse(`2027-01-12T${time}:00-08:00`);

  expect(getCurrentDispatches(DAILY_SCHEDULE, nowMs).session).toBe(expected);
});
