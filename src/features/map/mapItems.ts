import type { MapFeature, MapFeatureKind, Terminal, Vessel } from 'src/api/generated';
import type { Coordinate } from 'src/services/mapView';
import { formatShipName } from 'src/utils/shipName';

interface BaseItem {
  id: string;
  name: string;
  coordinate: Coordinate;
}

export interface ShipItem extends BaseItem {
  kind: 'ship';
  vessel: Vessel;
}

export interface FeatureItem extends BaseItem {
  kind: MapFeatureKind;
  /** What is written on the map, where space is short. */
  shortName: string;
  isApproximate: boolean;
  color?: string;
}

export type MapItem = ShipItem | FeatureItem;

export const FEATURE_KINDS: MapFeatureKind[] = ['berth', 'anchorage', 'hall'];

export const FEATURE_LABELS: Record<MapFeatureKind, { singular: string; plural: string }> = {
  berth: { singular: 'Berth', plural: 'Berths' },
  anchorage: { singular: 'Anchorage', plural: 'Anchorages' },
  hall: { singular: 'Union hall', plural: 'Union halls' },
};

export function listShipItems(vessels: readonly Vessel[]): ShipItem[] {
  return vessels.flatMap((vessel) => {
    const { id, name, lat, lon } = vessel;
    if (lat === null || lon === null) return [];
    const coordinate = { latitude: lat, longitude: lon };
    return [{ kind: 'ship', id, name: formatShipName(name), coordinate, vessel }];
  });
}

/** Every terminal is a berth. */
export function listFeatureItems(
  terminals: readonly Terminal[],
  features: readonly MapFeature[],
): FeatureItem[] {
  return [
    ...terminals.map(({ id, name, shortName, color, lat, lon }): FeatureItem => {
      const coordinate = { latitude: lat, longitude: lon };
      return { kind: 'berth', id, name, shortName, color, coordinate, isApproximate: false };
    }),
    ...features.map(({ kind, id, name, isApproximate, lat, lon }): FeatureItem => {
      const coordinate = { latitude: lat, longitude: lon };
      return { kind, id, name, shortName: name, coordinate, isApproximate };
    }),
  ];
}

/** "Union hall · approximate location" */
export function describeFeature({ kind, isApproximate }: FeatureItem): string {
  return FEATURE_LABELS[kind].singular + (isApproximate ? ' · approximate location' : '');
}

export function getCaption(item: MapItem): string {
  return item.kind === 'ship' ? item.name : item.shortName;
}
