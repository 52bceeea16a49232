import type { Terminal, Vessel, VesselStatus } from 'src/api/generated';
import { groupBy } from 'src/utils/collections';
import type { PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import { normalizeSearchText } from 'src/utils/text';

import { STATUS_LABELS } from './vesselText';

export type VesselFilter = 'all' | VesselStatus | 'cruise';

export const VESSEL_STATUSES: VesselStatus[] = ['inbound', 'at_berth', 'outbound', 'scheduled'];

export const VESSEL_FILTERS: { value: VesselFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...VESSEL_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
  { value: 'cruise', label: 'Cruise' },
];

export function filterVessels(vessels: readonly Vessel[], filter: VesselFilter): Vessel[] {
  return vessels.filter(
    ({ status, type }) => filter === 'all' || filter === status || filter === type,
  );
}

/** Keeps the ships whose name, cargo, numbers or terminal contain every word of `searchText`. */
export function searchVessels(
  vessels: readonly Vessel[],
  searchText: string,
  terminalsById: ReadonlyMap<string | null, Terminal>,
): Vessel[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return vessels.filter(({ name, cargo, imo, mmsi, terminalId }) => {
    const terminal = terminalsById.get(terminalId);
    const terminalNames = terminal ? [terminal.name, terminal.shortName, ...terminal.aliases] : [];
    const text = normalizeSearchText([name, cargo, imo, mmsi, ...terminalNames].join(' '));
    return words.every((word) => text.includes(word));
  });
}

export interface VesselDay {
  date: PlainDate;
  vessels: Vessel[];
}

/** A ship stands under the day it is due; one that is here, late or leaving, under `today`. */
export function groupVesselsByDay(vessels: readonly Vessel[], today: PlainDate): VesselDay[] {
  const getRank = ({ status }: Vessel): number => VESSEL_STATUSES.indexOf(status);
  const groups = groupBy(vessels, ({ eta }) => {
    const date = eta === null ? today : getPortDate(eta);
    return date > today ? date : today;
  });
  return [...groups]
    .map(([date, group]) => ({ date, vessels: group.sort((a, b) => getRank(a) - getRank(b)) }))
    .sort((a, b) => a.date.localeCompare(b.date));
}
