import type { PayPeriod } from 'src/api/generated';
import { getPayPeriod } from 'src/features/pay/payPeriods';
import type { PayTables } from 'src/features/pay/payTables';

import { type PricedShift, type ShiftTotals, sumShifts } from './pricedShifts';

export interface PayWeek {
  period: PayPeriod;
  pricedShifts: PricedShift[];
  totals: ShiftTotals;
}

/** `pricedShifts` must be newest first, as `priceShifts` returns them. The weeks are too. */
export function groupIntoPayWeeks(
  pricedShifts: readonly PricedShift[],
  tables: PayTables,
): PayWeek[] {
  const weeks: Omit<PayWeek, 'totals'>[] = [];
  let currentWeek: (typeof weeks)[number] | undefined;
  for (const pricedShift of pricedShifts) {
    const { date } = pricedShift.shift;
    if (!currentWeek || date < currentWeek.period.start) {
      currentWeek = { period: getPayPeriod(tables, date), pricedShifts: [] };
      weeks.push(currentWeek);
    }
    currentWeek.pricedShifts.push(pricedShift);
  }
  return weeks.map((week) => ({ ...week, totals: sumShifts(week.pricedShifts) }));
}
