import { formatValidity, getNoticeStatus } from './noticeTiming';

const NOW_MS = Date.parse('2027-01-12T05:42:00-08:00');

function createValidity(from, to) {
  return {
    validFrom: from && `2027-01-${from}:00-08:00`,
    validTo: to && `2027-01-${to}:00-08:00`,
  };
}

test.each([
  [null, null, 'active'],
  ['12T05:43', null, 'upcoming'],
  ['12T05:42', '12T05:43', 'active'],
  [null, '12T05:42', 'expired'],
])('a notice from %s to %s is %s', (from, to, expectedStatus) => {
  expect(getNoticeStatus(createValidity(from, to), NOW_MS)).toBe(expectedStatus);
});

test.each([
  [null, null, null],
  ['13T03:00', '13T08:00', 'Tomorrow, 3:00 AM – 8:00 AM'],
  ['12T22:42', '13T00:42', 'Today, 10:42 PM – tomorrow, 12:42 AM'],
  [null, '15T18:00', 'Until Fri, Jan 15, 6:00 PM'],
  [null, '11T18:00', 'Ended yesterday, 6:00 PM'],
  ['12T18:00', null, 'From today, 6:00 PM'],
  ['11T18:00', null, 'Since yesterday, 6:00 PM'],
])('a notice from %s to %s reads %s', (from, to, expectedText) => {
  expect(formatValidity(createValidity(from, to), NOW_MS)).toBe(expectedText);
});
