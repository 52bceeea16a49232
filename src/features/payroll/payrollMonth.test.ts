import { createPricedShifts, tables } from 'src/testing/timebookFixtures';

import { createPayrollMonth } from './payrollMonth';

function createMonth(source = {}, monthStart = '2026-11-01') {
  return createPayrollMonth(
    { tables, pricedShifts: [], payStubs: [], isHolidayPayEnabled: true, ...source },
    monthStart,
  );
}

test('every Friday of the month is a payday', () => {
  expect(createMonth({}, '2027-01-01').paydays.map((payday) => payday.date)).toEqual([
    '2027-01-01',
    '2027-01-08',
    '2027-01-15',
    '2027-01-22',
    '2027-01-29',
  ]);
});

test('a payday expects the gross of the week that ended a week before', () => {
  const pricedShifts = createPricedShifts({ date: '2026-10-30' }, { date: '2026-10-31' });

  expect(createMonth({ pricedShifts }).paydays[0]).toMatchObject({
    date: '2026-11-06',
    workRange: { start: '2026-10-24', end: '2026-10-30' },
    totals: { grossCents: 40_000 },
  });
});

test('an editor’s period moves its payday', () => {
  const payPeriods = [{ start: '2026-11-14', end: '2026-11-20', payday: '2026-11-25' }];

  const { paydays } = createMonth({ tables: { ...tables, payPeriods } });

  expect(paydays.map((payday) => payday.date).slice(2)).toEqual(['2026-11-20', '2026-11-25']);
});

test('a holiday with a shift shows the pay that it earned', () => {
  const pricedShifts = createPricedShifts(
    { date: '2026-11-11' },
    { date: '2026-11-11', shiftType: 'Night' },
  );

  expect(createMonth({ pricedShifts }).holidays[0]).toMatchObject({
    status: 'earned',
    amountCents: 40_000,
  });
});

test('a holiday without a shift is estimated at the worker’s last base rate', () => {
  const pricedShifts = createPricedShifts({ baseRateCents: 4400 });

  expect(createMonth({ pricedShifts }).holidays[0]).toMatchObject({
    status: 'estimated',
    amountCents: 35_200,
  });
});

test('an empty timebook estimates a holiday at the basic rate', () => {
  expect(createMonth().holidays[0].amountCents).toBe(47_080);
});

test('a holiday has no amount when holiday pay is off', () => {
  expect(createMonth({ isHolidayPayEnabled: false }).holidays[0].amountCents).toBeNull();
});
