import type { DateRange } from 'src/features/pay/payPeriods';
import type { PayWeek } from 'src/features/timebook/payWeeks';
import type { PricedShift } from 'src/features/timebook/pricedShifts';
import { addDays, type PlainDate, toDayNumber } from 'src/utils/plainDate';

export interface BestPay extends DateRange {
  grossCents: number;
}

export interface Streak extends DateRange {
  dayCount: number;
}

export interface PersonalRecords {
  bestDay: BestPay | null;
  bestWeek: BestPay | null;
  longestStreak: Streak | null;
  /** The streak that includes today or yesterday, since today's shift may not be logged yet. */
  currentStreak: Streak | null;
}

/** The first item with the largest positive value. */
function findMaximum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | null {
  let maximumItem: Item | null = null;
  let maximumValue = 0;
  for (const item of items) {
    const value = getValue(item);
    if (value > maximumValue) [maximumItem, maximumValue] = [item, value];
  }
  return maximumItem;
}

function sumGrossByDate(pricedShifts: readonly PricedShift[]): Map<PlainDate, number> {
  const grossByDate = new Map<PlainDate, number>();
  for (const { shift, pay } of pricedShifts) {
    grossByDate.set(shift.date, (grossByDate.get(shift.date) ?? 0) + (pay?.grossCents ?? 0));
  }
  return grossByDate;
}

/** `dates` must be distinct and newest first. */
function findStreaks(dates: readonly PlainDate[]): Streak[] {
  const streaks: Streak[] = [];
  let previousDayNumber = NaN;
  for (const date of dates) {
    const dayNumber = toDayNumber(date);
    const streak = streaks.at(-1);
    if (streak && dayNumber === previousDayNumber - 1) {
      streak.start = date;
      streak.dayCount += 1;
    } else {
      streaks.push({ start: date, end: date, dayCount: 1 });
    }
    previousDayNumber = dayNumber;
  }
  return streaks;
}

/** `payWeeks` must be newest first. The newest record wins a tie. */
export function findPersonalRecords(
  payWeeks: readonly PayWeek[],
  today: PlainDate,
): PersonalRecords {
  const grossByDate = sumGrossByDate(payWeeks.flatMap((week) => week.pricedShifts));
  const bestDay = findMaximum([...grossByDate], (entry) => entry[1]);
  const bestWeek = findMaximum(payWeeks, (week) => week.totals.grossCents);
  const streaks = findStreaks([...grossByDate.keys()].filter((date) => date <= today));
  const [newestStreak] = streaks;

  return {
    bestDay: bestDay && { start: bestDay[0], end: bestDay[0], grossCents: bestDay[1] },
    bestWeek: bestWeek && {
      start: bestWeek.period.start,
      end: bestWeek.period.end,
      grossCents: bestWeek.totals.grossCents,
    },
    longestStreak: findMaximum(streaks, (streak) => streak.dayCount),
    currentStreak: newestStreak && newestStreak.end >= addDays(today, -1) ? newestStreak : null,
  };
}
