import { createSpinDays } from 'src/testing/spinFixtures';

import { countShipsDue, findBestSpin, formatSpinDay, getSpinWeek } from './spinWeek';

function findBestDate(days, today = '2027-01-12') {
  return findBestSpin(getSpinWeek(days, today))?.date;
}

test('a response from an earlier day is lined up with today', () => {
  const week = getSpinWeek(createSpinDays(96, 340, 'blank'), '2027-01-13');

  expect(week.slice(0, 3).map(({ day }) => formatSpinDay(day))).toEqual([
    '340 on B',
    'No spin',
    'Needs a connection',
  ]);
});

test('the best day has the lowest position', () => {
  expect(findBestDate(createSpinDays(96, 340, 5, 122))).toBe('2027-01-14');
});

test('the earlier of two equal days is the best', () => {
  expect(findBestDate(createSpinDays(96, 5, 5))).toBe('2027-01-13');
});

test('days outside the next seven cannot be the best', () => {
  const days = createSpinDays(1, 50, 40, 50, 50, 50, 50, 50, 2);

  expect(findBestDate(days, '2027-01-13')).toBe('2027-01-14');
});

test('a single posted day is not called the best', () => {
  expect(findBestDate(createSpinDays(96, 'notPosted'))).toBeUndefined();
});

test('ships are counted on the port date of their arrival', () => {
  const counts = countShipsDue([
    { arrive: '2027-01-13T07:30:00Z', vesselType: 'cargo' },
    { arrive: '2027-01-12T16:00:00Z', vesselType: 'cargo' },
  ]);

  expect([...counts]).toEqual([['2027-01-12', 2]]);
});

test('cruise ships are not counted', () => {
  expect(countShipsDue([{ arrive: '2027-01-12T16:00:00Z', vesselType: 'cruise' }]).size).toBe(0);
});
