import type { DateRange } from 'src/features/pay/payPeriods';
import { addDays, formatMonthYear, getMonthStart, type PlainDate } from 'src/utils/plainDate';

export type CalendarUnit = 'month' | 'quarter' | 'year';

const MONTH_COUNTS: Record<CalendarUnit, number> = { month: 1, quarter: 3, year: 12 };

/** 52 weeks, so that weekdays line up. */
const COMPARISON_OFFSET_DAYS = 364;

function getMonthIndex(date: PlainDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/**
 * The month, quarter or year that is `offset` units after the one of `today`. The current one ends
 * today, so that it is compared with an equally long range.
 */
export function getCalendarRange(unit: CalendarUnit, offset: number, today: PlainDate): DateRange {
  const monthCount = MONTH_COUNTS[unit];
  const start = getMonthStart(today, offset * monthCount - (getMonthIndex(today) % monthCount));
  const end = addDays(getMonthStart(start, monthCount), -1);
  return { start, end: end < today ? end : today };
}

export function getEarlierRange({ start, end }: DateRange): DateRange {
  return {
    start: addDays(start, -COMPARISON_OFFSET_DAYS),
    end: addDays(end, -COMPARISON_OFFSET_DAYS),
  };
}

/** "January 2027", "Q1 2027" or "2027". */
export function formatCalendarPeriod(unit: CalendarUnit, start: PlainDate): string {
  if (unit === 'month') return formatMonthYear(start);
  const year = start.slice(0, 4);
  return unit === 'year' ? year : `Q${getMonthIndex(start) / 3 + 1} ${year}`;
}

export type StatsPeriod =
  { unit: CalendarUnit; offset: number } | { unit: 'custom'; range: DateRange };

export function getPeriodRange(period: StatsPeriod, today: PlainDate): DateRange {
  return period.unit === 'custom'
    ? period.range
    : getCalendarRange(period.unit, period.offset, today);
}
