import { toInstantMs } from 'src/utils/portTime';

import { suggestIdentity } from './boardIdentity';

const SCHEDULE = [2, 3].flatMap((weekday) => [
  { session: 'Day', weekday, time: '06:45' },
  { session: 'Night', weekday, time: '16:30' },
]);
const TUESDAY = '2027-01-12';

function suggestAt(time, published, schedule = SCHEDULE) {
  return suggestIdentity(schedule, published, toInstantMs(TUESDAY, time));
}

test('with nothing published, it is the next dispatch’s early board', () => {
  expect(suggestAt('10:00', [])).toEqual({ date: TUESDAY, session: 'Night', kind: 'early' });
});

test('after the early board, it is the final one', () => {
  const early = { date: TUESDAY, session: 'Day', kind: 'early' };

  expect(suggestAt('05:30', [early])).toEqual({ ...early, kind: 'final' });
});

test('a final board that is late is still the one suggested', () => {
  const early = { date: TUESDAY, session: 'Day', kind: 'early' };

  expect(suggestAt('06:50', [early])).toEqual({ ...early, kind: 'final' });
});

test('after the final board, it is the following dispatch', () => {
  const final = { date: TUESDAY, session: 'Night', kind: 'final' };

  expect(suggestAt('16:00', [final])).toEqual({
    date: '2027-01-13',
    session: 'Day',
    kind: 'early',
  });
});

test('without a schedule, it is today’s next shift', () => {
  expect(suggestAt('05:00', [], [])).toEqual({ date: TUESDAY, session: 'Day', kind: 'early' });
});
