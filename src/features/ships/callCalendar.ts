import type { VesselCall } from 'src/api/generated';
import { groupBy } from 'src/utils/collections';
import { getMonthEnd, getMonthStart, type PlainDate } from 'src/utils/plainDate';
import { formatPortTime, getPortDate } from 'src/utils/portTime';

import { formatShipTime } from './vesselText';

/** The arguments of `listVesselCalls` for the month of `date`. */
export function getMonthRange(date: PlainDate): { firstDate: PlainDate; lastDate: PlainDate } {
  return { firstDate: getMonthStart(date), lastDate: getMonthEnd(date) };
}

/** Groups calls by the port date of their arrival, so that each call is one dot. */
export function groupCallsByDate(calls: readonly VesselCall[]): Map<PlainDate, VesselCall[]> {
  return groupBy(calls, ({ arrive }) => getPortDate(arrive));
}

/** A ship that sails at midnight is not in port on the day that starts then. */
function getLastDate({ arrive, depart }: VesselCall): PlainDate {
  return getPortDate(Math.max(Date.parse(arrive), Date.parse(depart ?? arrive) - 1));
}

export function isInPortOn(call: VesselCall, date: PlainDate): boolean {
  return getPortDate(call.arrive) <= date && date <= getLastDate(call);
}

/** The calls that arrived before `date` and are still in port on it. */
export function listContinuingCalls(calls: readonly VesselCall[], date: PlainDate): VesselCall[] {
  return calls.filter((call) => getPortDate(call.arrive) < date && isInPortOn(call, date));
}

/** As seen from `date`: "1:00 AM – 11:00 PM", "from 5:00 PM" or "until Thu 6:00 PM". */
export function formatCallTime({ arrive, depart }: VesselCall, date: PlainDate): string {
  if (depart && getPortDate(arrive) < date) return `until ${formatShipTime(depart, date)}`;
  if (depart && getPortDate(depart) === date) {
    return `${formatPortTime(arrive)} – ${formatPortTime(depart)}`;
  }
  return `from ${formatShipTime(arrive, date)}`;
}
