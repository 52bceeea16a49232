import moment from 'moment-timezone/moment-timezone';

import { formatMonthDay, type PlainDate } from './plainDate';
import portTimeZone from './portTimeZone.json';

const PORT_TIME_ZONE = 'America/Los_Angeles';

// The full zone database would add 750 KB to the bundle, so only the port's zone is loaded.
moment.tz.add(portTimeZone.packedZone);
const portZone = moment.tz.zone(PORT_TIME_ZONE)!;

/** Milliseconds since the epoch, or an ISO 8601 timestamp with an offset. */
export type Instant = number | string;

/** A time of day at the port as `HH:mm`. String order is time order. */
export type ClockTime = string;

/** The port's wall clock as `YYYY-MM-DDTHH:mm…`. Formatting with moment takes 20 times as long. */
function toPortIsoString(instant: Instant): string {
  const instantMs = new Date(instant).getTime();
  return new Date(instantMs - portZone.utcOffset(instantMs) * 60_000).toISOString();
}

export function getPortDate(instant: Instant): PlainDate {
  return toPortIsoString(instant).slice(0, 10);
}

export function getPortClockTime(instant: Instant): ClockTime {
  return toPortIsoString(instant).slice(11, 16);
}

/** The instant, in milliseconds, at which the port's clocks show `time` on `date`. */
export function toInstantMs(date: PlainDate, time: ClockTime): number {
  return moment.tz(`${date}T${time}`, PORT_TIME_ZONE).valueOf();
}

/** "18:00" gives "6:00 PM". */
export function formatClockTime(time: ClockTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "5:42 AM" */
export function formatPortTime(instant: Instant): string {
  return formatClockTime(getPortClockTime(instant));
}

/** "5:42 AM" on the port date of `nowMs`, otherwise "Jan 9, 5:42 AM". */
export function formatPortDateTime(instant: Instant, nowMs: number = Date.now()): string {
  const date = getPortDate(instant);
  const time = formatPortTime(instant);
  return date === getPortDate(nowMs) ? time : `${formatMonthDay(date)}, ${time}`;
}

/** "just now", "5 min ago", "3 h ago", or after a day "Jan 9". */
export function formatTimeAgo(instant: Instant, nowMs: number = Date.now()): string {
  const minuteCount = Math.floor((nowMs - new Date(instant).getTime()) / 60_000);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatMonthDay(getPortDate(instant));
}
