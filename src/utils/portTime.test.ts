import zoneData from 'moment-timezone/data/packed/latest.json';

import {
  formatClockTime,
  formatPortDateTime,
  getPortClockTime,
  getPortDate,
  toInstantMs,
} from './portTime';
import portTimeZone from './portTimeZone.json';

test('the bundled zone equals the one in moment-timezone', () => {
  expect(zoneData.zones).toContain(portTimeZone.packedZone);
});

test('the port date lags UTC in the evening', () => {
  expect(getPortDate('2027-01-01T07:59:00Z')).toBe('2026-12-31');
});

test.each([
  ['2027-01-12', '2027-01-12T14:45:00Z'],
  ['2027-07-12', '2027-07-12T13:45:00Z'],
])('06:45 on %s is %s', (date, expected) => {
  expect(toInstantMs(date, '06:45')).toBe(Date.parse(expected));
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('%s is shown as %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

test('a time on an earlier day is shown with its date', () => {
  const nowMs = Date.parse('2027-01-12T16:00:00Z');

  expect(formatPortDateTime('2027-01-09T13:42:00Z', nowMs)).toBe('Jan 9, 5:42 AM');
});

test.each([
  ['2027-03-14T09:59:00Z', '01:59'],
  ['2027-03-14T10:00:00Z', '03:00'],
  ['2027-11-07T08:59:00Z', '01:59'],
  ['2027-11-07T09:00:00Z', '01:00'],
])("at %s the port's clocks show %s", (instant, expected) => {
  expect(getPortClockTime(instant)).toBe(expected);
});
