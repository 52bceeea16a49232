import { useState } from 'react';

import type { MapRegion } from 'src/services/mapView';

import type { ShipItem } from './mapItems';
import { getRegionAround, MAP_REGIONS, type MapArea } from './mapRegions';

interface MapTarget {
  /** Null while the map is centred on a linked ship. */
  area: MapArea | null;
  region: MapRegion;
  selectedId: string | null;
  showArea: (area: MapArea) => void;
  selectItem: (itemId: string | null) => void;
}

/** Where the map looks and what is selected. It goes to `linkedShip` once, when that is known. */
export function useMapTarget(linkedShip: ShipItem | undefined): MapTarget {
  const [view, setView] = useState<Pick<MapTarget, 'area' | 'region'>>({
    area: 'tacoma',
    region: MAP_REGIONS.tacoma,
  });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visitedShipId, setVisitedShipId] = useState<string>();

  if (linkedShip && linkedShip.id !== visitedShipId) {
    setVisitedShipId(linkedShip.id);
    setSelectedId(linkedShip.id);
    setView({ area: null, region: getRegionAround(linkedShip.coordinate) });
  }

  return {
    ...view,
    selectedId,
    selectItem: setSelectedId,
    // A copy, so that choosing the current area again moves a panned map back.
    showArea: (area) => setView({ area, region: { ...MAP_REGIONS[area] } }),
  };
}
