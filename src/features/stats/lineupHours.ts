import { filterByDateRange, type PricedShift, sumShifts } from 'src/features/timebook/pricedShifts';
import { MINUTES_PER_HOUR } from 'src/utils/hours';
import { addDays, type PlainDate, toDayNumber } from 'src/utils/plainDate';

export const QUALIFYING_HOURS = [800, 1300] as const;

export interface QualifyingTarget {
  hours: number;
  /** Zero once the target is reached. */
  remainingMinutes: number;
  /** When this year's pace reaches the target. Null if it is reached, or out of reach this year. */
  projectedDate: PlainDate | null;
}

export interface LineupHours {
  year: number;
  /** Hours and overtime from January 1 to today. */
  minutes: number;
  /** The total on December 31 at this year's pace. */
  projectedMinutes: number;
  targets: QualifyingTarget[];
}

export function calculateLineupHours(
  pricedShifts: readonly PricedShift[],
  today: PlainDate,
): LineupHours {
  const year = Number(today.slice(0, 4));
  const start = `${year}-01-01`;
  const totals = sumShifts(filterByDateRange(pricedShifts, { start, end: today }));
  const minutes = totals.minutes + totals.otMinutes;
  const elapsedDayCount = toDayNumber(today) - toDayNumber(start) + 1;
  const remainingDayCount = toDayNumber(`${year}-12-31`) - toDayNumber(today);

  const targets = QUALIFYING_HOURS.map((hours) => {
    const remainingMinutes = Math.max(0, hours * MINUTES_PER_HOUR - minutes);
    const neededDayCount = Math.ceil((remainingMinutes * elapsedDayCount) / minutes);
    const isProjected = remainingMinutes > 0 && neededDayCount <= remainingDayCount;
    return {
      hours,
      remainingMinutes,
      projectedDate: isProjected ? addDays(today, neededDayCount) : null,
    };
  });
  const projectedMinutes = minutes + Math.round((minutes * remainingDayCount) / elapsedDayCount);
  return { year, minutes, projectedMinutes, targets };
}
