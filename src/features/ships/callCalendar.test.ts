import { createCall } from 'src/testing/shipFixtures';

import { formatCallTime, groupCallsByDate, listContinuingCalls } from './callCalendar';

test('a call is grouped under the port date of its arrival', () => {
  const groups = groupCallsByDate([createCall({ arrive: '2027-01-13T07:30:00Z' })]);

  expect([...groups.keys()]).toEqual(['2027-01-12']);
});

test('a call continues on each later day until it sails', () => {
  const dates = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];

  expect(dates.map((date) => listContinuingCalls([createCall()], date).length)).toEqual([
    0, 1, 1, 0,
  ]);
});

test('a ship that sails at midnight is not in port on the new day', () => {
  const call = createCall({ depart: '2027-01-14T00:00:00-08:00' });

  expect(listContinuingCalls([call], '2027-01-14')).toEqual([]);
});

test.each([
  [{}, '2027-01-12', 'from 2:00 PM'],
  [{ depart: '2027-01-12T23:00:00-08:00' }, '2027-01-12', '2:00 PM – 11:00 PM'],
  [{}, '2027-01-13', 'until Thu 4:00 AM'],
  [{}, '2027-01-14', 'until 4:00 AM'],
])('the time of %j on %s is "%s"', (fields, date, expectedText) => {
  expect(formatCallTime(createCall(fields), date)).toBe(expectedText);
});
