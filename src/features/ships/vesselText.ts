import type { Vessel, VesselStatus } from 'src/api/generated';
import type { Tone } from 'src/theme/tokens';
import {
  formatMonthDay,
  formatShortWeekday,
  type PlainDate,
  toDayNumber,
} from 'src/utils/plainDate';
import { formatPortTime, formatTimeAgo, getPortDate } from 'src/utils/portTime';
import { formatInteger, joinDetails } from 'src/utils/text';

export const STATUS_LABELS: Record<VesselStatus, string> = {
  inbound: 'Inbound',
  at_berth: 'At berth',
  outbound: 'Outbound',
  scheduled: 'Scheduled',
};

export const STATUS_TONES: Record<VesselStatus, Tone> = {
  inbound: 'accent',
  at_berth: 'success',
  outbound: 'warning',
  scheduled: 'neutral',
};

export const NO_TERMINAL_LABEL = 'No terminal yet';

/** A moored ship reports every 3 minutes, so this long a silence means it is out of range. */
const MAX_CURRENT_POSITION_AGE_MS = 20 * 60_000;
const MAX_STOPPED_KNOTS = 0.5;

/** "4:00 AM" on `referenceDate`, "Thu 4:00 AM" within a week of it, or else "Jan 21, 4:00 AM". */
export function formatShipTime(instant: string, referenceDate: PlainDate): string {
  const date = getPortDate(instant);
  const time = formatPortTime(instant);
  if (date === referenceDate) return time;
  const dayCount = Math.abs(toDayNumber(date) - toDayNumber(referenceDate));
  return dayCount < 7 ? `${formatShortWeekday(date)} ${time}` : `${formatMonthDay(date)}, ${time}`;
}

/** "ETA 2:00 PM", "ETD Thu 4:00 AM" or "Left 3:10 AM". `referenceDate` needs no day name. */
export function formatVesselTime(
  vessel: Vessel,
  nowMs: number,
  referenceDate: PlainDate = getPortDate(nowMs),
): string {
  const { status, eta, etd } = vessel;
  if (status === 'inbound' || status === 'scheduled') {
    if (eta === null) return vessel.isAtAnchor ? 'Waiting' : 'No ETA yet';
    return `ETA ${vessel.isEtaEstimated ? 'about ' : ''}${formatShipTime(eta, referenceDate)}`;
  }
  if (etd === null) return 'No ETD yet';
  const time = formatShipTime(etd, referenceDate);
  if (status === 'outbound' && vessel.isConfirmed) return `Left ${time}`;
  return Date.parse(etd) < nowMs ? `ETD was ${time}` : `ETD ${time}`;
}

export function hasCurrentPosition({ positionAt }: Vessel, nowMs: number): boolean {
  return positionAt !== null && nowMs - Date.parse(positionAt) < MAX_CURRENT_POSITION_AGE_MS;
}

export function formatSpeed(speedKnots: number): string {
  return speedKnots <= MAX_STOPPED_KNOTS ? 'Stopped' : `${Math.round(speedKnots)} kn`;
}

export function formatDistance(nauticalMiles: number): string {
  return `${nauticalMiles < 10 ? nauticalMiles : formatInteger(Math.round(nauticalMiles))} nm`;
}

/** "PCT · 14 kn · 31 nm out", "Husky · Containers" */
export function formatVesselDetail(
  vessel: Vessel,
  terminalName: string | undefined,
  nowMs: number = Date.now(),
): string {
  const { status, positionAt, speedKnots, distanceNauticalMiles } = vessel;
  const terminal = terminalName ?? NO_TERMINAL_LABEL;
  const isUnderWay = status === 'inbound' || status === 'outbound';
  if (!isUnderWay || positionAt === null) {
    return joinDetails(terminal, vessel.cargo ?? (vessel.type === 'cruise' && 'Cruise'));
  }
  if (!hasCurrentPosition(vessel, nowMs)) {
    return joinDetails(terminal, `seen ${formatTimeAgo(positionAt, nowMs)}`);
  }
  if (vessel.isAtAnchor) {
    return joinDetails(terminalName, 'At anchor', !terminalName && vessel.anchorageName);
  }
  return joinDetails(
    terminal,
    speedKnots !== null && formatSpeed(speedKnots),
    distanceNauticalMiles !== null && `${formatDistance(distanceNauticalMiles)} out`,
  );
}
