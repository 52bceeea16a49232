import type { PayPeriod } from 'src/api/generated';
import {
  addDays,
  formatMonthDay,
  getDayOfMonth,
  getWeekday,
  type PlainDate,
} from 'src/utils/plainDate';

import type { PayTables } from './payTables';

/**
 * The pay period that contains `date`: Saturday to Friday, paid on the next Friday.
 * An editor's period overrides it, and shortens a computed week that it overlaps.
 */
export function getPayPeriod(tables: PayTables, date: PlainDate): PayPeriod {
  const saturday = addDays(date, -((getWeekday(date) + 1) % 7));
  const period = { start: saturday, end: addDays(saturday, 6), payday: addDays(saturday, 13) };

  for (const override of tables.payPeriods) {
    if (override.end < date) {
      if (override.end >= period.start) period.start = addDays(override.end, 1);
    } else if (override.start > date) {
      if (override.start <= period.end) period.end = addDays(override.start, -1);
    } else {
      return override;
    }
  }
  return period;
}

export interface DateRange {
  start: PlainDate;
  end: PlainDate;
}

/** "Jan 9 – 15" or "Dec 26 – Jan 1". Years are named unless the range ends in the year of `today`. */
export function formatDateRange({ start, end }: DateRange, today: PlainDate): string {
  const [startYear, endYear] = [start.slice(0, 4), end.slice(0, 4)];
  const yearSuffix = endYear === today.slice(0, 4) ? '' : `, ${endYear}`;
  if (start === end) return formatMonthDay(start) + yearSuffix;
  if (start.slice(0, 7) === end.slice(0, 7)) {
    return `${formatMonthDay(start)} – ${getDayOfMonth(end)}${yearSuffix}`;
  }
  const isShortRange = addDays(start, 31) >= end;
  if (startYear === endYear || (isShortRange && !yearSuffix)) {
    return `${formatMonthDay(start)} – ${formatMonthDay(end)}${yearSuffix}`;
  }
  return `${formatMonthDay(start)}, ${startYear} – ${formatMonthDay(end)}, ${endYear}`;
}
