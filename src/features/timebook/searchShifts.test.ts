import { createPricedShifts, tables } from 'src/testing/timebookFixtures';

import { createShiftSearch } from './searchShifts';

const searchShifts = createShiftSearch(
  createPricedShifts(
    { date: '2026-10-12', jobCode: 'LASH', vesselName: 'Ever Lucid' },
    { date: '2026-10-13', jobCode: 'HUST', vesselName: 'Ever Lucid', notes: 'Café closed' },
  ),
  tables,
);

test.each([
  ['lasher', ['2026-10-12']],
  ['LUCID', ['2026-10-13', '2026-10-12']],
  ['cafe', ['2026-10-13']],
  ['lucid hustler', ['2026-10-13']],
  ['null', []],
])('"%s" finds the shifts of %j', (query, expectedDates) => {
  expect(searchShifts(query).map(({ shift }) => shift.date)).toEqual(expectedDates);
});
