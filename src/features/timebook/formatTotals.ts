import { formatHoursWithUnit } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatCount, joinDetails } from 'src/utils/text';

import type { ShiftTotals } from './pricedShifts';

export function formatPayAmount(amountCents: number | null | undefined): string {
  return typeof amountCents === 'number' ? formatMoney(amountCents) : 'No rate';
}

/** "26 h · $1,748.53". It says so when a shift's pay is missing from the amount. */
export function formatTotals(totals: ShiftTotals): string {
  const { shiftCount, unratedShiftCount } = totals;
  const hours = formatHoursWithUnit(totals.minutes + totals.otMinutes);
  if (shiftCount > 0 && unratedShiftCount === shiftCount) return joinDetails(hours, 'no rate');
  return joinDetails(
    hours,
    formatMoney(totals.grossCents),
    unratedShiftCount > 0 && `${unratedShiftCount} with no rate`,
  );
}

/** "3 shifts · 26 h" */
export function formatWorkload(totals: ShiftTotals): string {
  const hours = formatHoursWithUnit(totals.minutes + totals.otMinutes);
  return joinDetails(formatCount(totals.shiftCount, 'shift'), hours);
}
