import { calculatePay, type Pay } from 'src/features/pay/calculatePay';
import type { DateRange } from 'src/features/pay/payPeriods';
import type { PayTables } from 'src/features/pay/payTables';
import type { Shift, ShiftType } from 'src/features/records/types';
import { groupBy } from 'src/utils/collections';

export interface PricedShift {
  shift: Shift;
  /** Null when the job code has no rate on the shift's date. */
  pay: Pay | null;
}

export interface ShiftTotals {
  shiftCount: number;
  minutes: number;
  otMinutes: number;
  grossCents: number;
  /** Shifts whose hours are counted but whose pay is unknown. */
  unratedShiftCount: number;
}

const SHIFT_TYPE_ORDER: Record<ShiftType, number> = { Day: 0, Night: 1, Hoot: 2 };

function compareWithinDate(a: Shift, b: Shift): number {
  return SHIFT_TYPE_ORDER[a.shiftType] - SHIFT_TYPE_ORDER[b.shiftType] || (a.id < b.id ? -1 : 1);
}

/** Oldest first: by date, then Day, Night, Hoot, then by id. */
export function sortShifts(shifts: readonly Shift[]): Shift[] {
  // Sorting the distinct dates natively is several times faster than a comparator over all shifts.
  const shiftsByDate = groupBy(shifts, (shift) => shift.date);
  return [...shiftsByDate.keys()]
    .sort()
    .flatMap((date) => shiftsByDate.get(date)?.sort(compareWithinDate) ?? []);
}

/**
 * Returns a function that gives the shifts that count in totals, newest first, with their pay.
 * It remembers each shift object's pay, so after a save it prices only what changed.
 *
 * Two offline phones can save the same type on the same date: only the lowest id counts.
 * Holiday pay goes to the first shift of a date.
 */
export function createShiftPricer(
  tables: PayTables,
  isHolidayPayEnabled: boolean,
): (shifts: readonly Shift[]) => PricedShift[] {
  // Two caches, because a save can make another shift the first of its date.
  const firstShiftCache = new WeakMap<Shift, PricedShift>();
  const laterShiftCache = new WeakMap<Shift, PricedShift>();

  function priceShift(shift: Shift, isFirstOfDate: boolean): PricedShift {
    const cache = isFirstOfDate ? firstShiftCache : laterShiftCache;
    let pricedShift = cache.get(shift);
    if (!pricedShift) {
      const pay = calculatePay(tables, shift, isHolidayPayEnabled && isFirstOfDate);
      pricedShift = { shift, pay };
      cache.set(shift, pricedShift);
    }
    return pricedShift;
  }

  return (shifts) => {
    const pricedShifts: PricedShift[] = [];
    let previousShift: Shift | undefined;
    for (const shift of sortShifts(shifts)) {
      const isFirstOfDate = previousShift?.date !== shift.date;
      if (isFirstOfDate || previousShift?.shiftType !== shift.shiftType) {
        pricedShifts.push(priceShift(shift, isFirstOfDate));
      }
      previousShift = shift;
    }
    return pricedShifts.reverse();
  };
}

export function priceShifts(
  shifts: readonly Shift[],
  tables: PayTables,
  isHolidayPayEnabled: boolean,
): PricedShift[] {
  return createShiftPricer(tables, isHolidayPayEnabled)(shifts);
}

/** Whether no shift in `otherShifts` precedes a shift of this type on its date. */
export function isFirstShiftOfDate(
  { date, shiftType }: Pick<Shift, 'date' | 'shiftType'>,
  otherShifts: readonly Shift[],
): boolean {
  return !otherShifts.some(
    (other) =>
      other.date === date && SHIFT_TYPE_ORDER[other.shiftType] < SHIFT_TYPE_ORDER[shiftType],
  );
}

export function sumShifts(pricedShifts: readonly PricedShift[]): ShiftTotals {
  let [minutes, otMinutes, grossCents, unratedShiftCount] = [0, 0, 0, 0];
  for (const { shift, pay } of pricedShifts) {
    minutes += shift.minutes;
    otMinutes += shift.otMinutes;
    if (pay) grossCents += pay.grossCents;
    else unratedShiftCount += 1;
  }
  return { shiftCount: pricedShifts.length, minutes, otMinutes, grossCents, unratedShiftCount };
}

export function filterByDateRange(
  pricedShifts: readonly PricedShift[],
  { start, end }: DateRange,
): PricedShift[] {
  return pricedShifts.filter(({ shift }) => shift.date >= start && shift.date <= end);
}
