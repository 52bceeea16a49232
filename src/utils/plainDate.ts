// Calendar dates without a time zone. These functions run in loops over the whole timebook,
// so they use day arithmetic instead of moment.

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type PlainDate = string;

export const MS_PER_DAY = 86_400_000;

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** Days since 1970-01-01. */
export function toDayNumber(date: PlainDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromDayNumber(dayNumber: number): PlainDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isPlainDate(text: string): boolean {
  const dayNumber = toDayNumber(text);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** 0 is Sunday. */
export function getWeekday(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: PlainDate): number {
  return Number(date.slice(8));
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: PlainDate, monthOffset = 0): PlainDate {
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthOffset;
  return fromDayNumber(Date.UTC(Number(date.slice(0, 4)), monthIndex, 1) / MS_PER_DAY);
}

export function getMonthEnd(date: PlainDate): PlainDate {
  return addDays(getMonthStart(date, 1), -1);
}

/** The month of `date` as Sunday-first weeks, with null for the days of other months. */
export function listMonthWeeks(date: PlainDate): (PlainDate | null)[][] {
  const monthStart = getMonthStart(date);
  const leadingDayCount = getWeekday(monthStart);
  const dayCount = getDayOfMonth(getMonthEnd(date));

  return Array.from({ length: Math.ceil((leadingDayCount + dayCount) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const dayOffset = weekIndex * 7 + weekday - leadingDayCount;
      return dayOffset >= 0 && dayOffset < dayCount ? addDays(monthStart, dayOffset) : null;
    }),
  );
}

/** "Tuesday" */
export function formatWeekday(date: PlainDate): string {
  return WEEKDAY_NAMES[getWeekday(date)] ?? '';
}

/** "Tue" */
export function formatShortWeekday(date: PlainDate): string {
  return formatWeekday(date).slice(0, 3);
}

/** "January" */
export function formatMonth(date: PlainDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "January 2027" */
export function formatMonthYear(date: PlainDate): string {
  return `${formatMonth(date)} ${date.slice(0, 4)}`;
}

/** "Jan 12" */
export function formatMonthDay(date: PlainDate): string {
  return `${formatMonth(date).slice(0, 3)} ${getDayOfMonth(date)}`;
}

/** "Tue 12" */
export function formatWeekdayDay(date: PlainDate): string {
  return `${formatShortWeekday(date)} ${getDayOfMonth(date)}`;
}

/** "Tue, Jan 12" */
export function formatDate(date: PlainDate): string {
  return `${formatShortWeekday(date)}, ${formatMonthDay(date)}`;
}

/** "Tuesday, Jan 12" */
export function formatLongDate(date: PlainDate): string {
  return `${formatWeekday(date)}, ${formatMonthDay(date)}`;
}

/** "Jan 12, 2027" */
export function formatDateWithYear(date: PlainDate): string {
  return `${formatMonthDay(date)}, ${date.slice(0, 4)}`;
}

/** "Yesterday", "Today", "Tomorrow", or else "Tue, Jan 12". */
export function formatRelativeDate(date: PlainDate, today: PlainDate): string {
  const dayOffset = toDayNumber(date) - toDayNumber(today);
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(date);
}
