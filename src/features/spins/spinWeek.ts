import type { Spin, SpinDay, SpinList, SpinStatus, VesselCall } from 'src/api/generated';
import { addDays, type PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

export const SPIN_LISTS: readonly SpinList[] = ['A', 'B', 'C'];
export const SPIN_WEEK_DAY_COUNT = 7;

const SPIN_STATUS_LABELS: Record<Exclude<SpinStatus, 'ranked'>, string> = {
  blank: 'No spin',
  notOnSheet: 'Not on the sheet',
  notPosted: 'Not posted yet',
};

export interface SpinWeekDay {
  date: PlainDate;
  /** Undefined if a cached response is too old to reach `date`. */
  day: SpinDay | undefined;
}

export interface DatedSpin extends Spin {
  date: PlainDate;
}

/** Today and the next six days, whichever day `days` was fetched on. */
export function getSpinWeek(days: readonly SpinDay[], today: PlainDate): SpinWeekDay[] {
  return Array.from({ length: SPIN_WEEK_DAY_COUNT }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    return { date, day: days.find((day) => day.date === date) };
  });
}

export function getPosition(day: SpinDay | undefined, spinList: SpinList): number | undefined {
  return day?.spins.find((spin) => spin.spinList === spinList)?.position;
}

/** The lowest position, and the earliest of equals. Null unless two days can be compared. */
export function findBestSpin(week: readonly SpinWeekDay[]): DatedSpin | null {
  const spins = week.flatMap(
    ({ date, day }) => day?.spins.map((spin) => ({ ...spin, date })) ?? [],
  );
  if (new Set(spins.map((spin) => spin.date)).size < 2) return null;
  return spins.reduce((best, spin) => (spin.position < best.position ? spin : best));
}

/** "96 on B", or why the day has no position. */
export function formatSpinDay(day: SpinDay | undefined): string {
  if (!day) return 'Needs a connection';
  if (day.status !== 'ranked') return SPIN_STATUS_LABELS[day.status];
  return day.spins.map(({ position, spinList }) => `${position} on ${spinList}`).join(', ');
}

/** Arrivals by port date. Cruise ships dock in Seattle, so they bring this hall no work. */
export function countShipsDue(
  calls: readonly Pick<VesselCall, 'arrive' | 'vesselType'>[],
): Map<PlainDate, number> {
  const counts = new Map<PlainDate, number>();
  for (const call of calls.filter(({ vesselType }) => vesselType !== 'cruise')) {
    const date = getPortDate(call.arrive);
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}
