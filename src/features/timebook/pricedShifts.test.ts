import { createShift, tables } from 'src/testing/timebookFixtures';

import { createShiftPricer } from './pricedShifts';

const VETERANS_DAY = '2026-11-11';

test('an edited shift is priced again', () => {
  const priceShifts = createShiftPricer(tables, true);
  const shift = createShift({ jobCode: 'LASH', date: '2026-11-10' });
  priceShifts([shift]);

  const [edited] = priceShifts([{ ...shift, minutes: 240 }]);

  expect(edited.pay.grossCents).toBe(23_540);
});

test('holiday pay moves to an already priced shift when the first one is deleted', () => {
  const priceShifts = createShiftPricer(tables, true);
  const dayShift = createShift({ jobCode: 'LASH', date: VETERANS_DAY, shiftType: 'Day' });
  const nightShift = createShift({ jobCode: 'LASH', date: VETERANS_DAY, shiftType: 'Night' });
  priceShifts([dayShift, nightShift]);

  const [remaining] = priceShifts([nightShift]);

  expect(remaining.pay.holidayPayCents).toBe(47_080);
});
