import fc from 'fast-check';

import { PROPERTY_OPTIONS, timebookArbitrary } from 'src/testing/shiftArbitrary';
import { createPricedShifts, createShift, tables } from 'src/testing/timebookFixtures';
import { sumBy } from 'src/utils/collections';

import { groupIntoPayWeeks } from './payWeeks';
import { priceShifts } from './pricedShifts';

function createWeeks(...shiftFields) {
  return groupIntoPayWeeks(createPricedShifts(...shiftFields), tables);
}

function listHolidayPay(shifts, isHolidayPayEnabled = true) {
  return priceShifts(shifts, tables, isHolidayPayEnabled).map(({ shift, pay }) => [
    shift.shiftType,
    pay.holidayPayCents,
  ]);
}

test('one pay week spans New Year', () => {
  const weeks = createWeeks({ date: '2025-12-29' }, { date: '2026-01-02' });

  expect(weeks.map((week) => week.period)).toEqual([
    { start: '2025-12-27', end: '2026-01-02', payday: '2026-01-09' },
  ]);
});

test('week 53 is separate from week 1 of its own year and of the next', () => {
  const weeks = createWeeks({ date: '2026-01-02' }, { date: '2026-12-30' }, { date: '2027-01-02' });

  expect(weeks.map((week) => week.period.start)).toEqual([
    '2027-01-02',
    '2026-12-26',
    '2025-12-27',
  ]);
});

test('a rate change in mid-week prices each shift at the rate of its date', () => {
  const jobCode = tables.jobCodesByCode.get('X');
  const raisedRate = { ...jobCode.rates[0], effectiveFrom: '2026-10-14', baseRateCents: 6000 };
  const jobCodesByCode = new Map([['X', { ...jobCode, rates: [...jobCode.rates, raisedRate] }]]);
  const shifts = [createShift({ date: '2026-10-13' }), createShift({ date: '2026-10-14' })];

  const pricedShifts = priceShifts(shifts, { ...tables, jobCodesByCode }, true);

  expect(groupIntoPayWeeks(pricedShifts, tables)[0].totals.grossCents).toBe(88_000);
});

test('holiday pay goes to the first shift of the date only', () => {
  const shifts = ['Hoot', 'Day', 'Night'].map((shiftType) =>
    createShift({ date: '2026-11-11', shiftType }),
  );

  expect(listHolidayPay(shifts)).toEqual([
    ['Hoot', 0],
    ['Night', 0],
    ['Day', 40_000],
  ]);
});

test('no shift gets holiday pay when the worker turned it off', () => {
  expect(listHolidayPay([createShift({ date: '2026-11-11' })], false)).toEqual([['Day', 0]]);
});

test('only the lowest id of a duplicate counts', () => {
  const [week] = createWeeks({ id: 'b', minutes: 600 }, { id: 'a', minutes: 240 });

  expect(week.totals).toMatchObject({ shiftCount: 1, minutes: 240 });
});

test('a shift without a rate counts its hours', () => {
  const [week] = createWeeks({ date: '2019-03-06' });

  expect(week.totals).toMatchObject({ minutes: 480, grossCents: 0, unratedShiftCount: 1 });
});

test('the weeks of any timebook add up to its shifts', () => {
  const property = fc.property(timebookArbitrary, (shifts) => {
    const pricedShifts = priceShifts(shifts, tables, true);
    const weeks = groupIntoPayWeeks(pricedShifts, tables);

    expect(sumBy(weeks, (week) => week.totals.grossCents)).toBe(
      sumBy(pricedShifts, ({ pay }) => pay?.grossCents ?? 0),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
