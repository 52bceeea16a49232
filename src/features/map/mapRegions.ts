import type { Coordinate, MapRegion } from 'src/services/mapView';

export type MapArea = 'tacoma' | 'sound' | 'coast';

export const MAP_AREAS: { value: MapArea; label: string }[] = [
  { value: 'tacoma', label: 'Tacoma' },
  { value: 'sound', label: 'Sound' },
  { value: 'coast', label: 'West Coast' },
];

export const MAP_REGIONS: Record<MapArea, MapRegion> = {
  tacoma: { latitude: 47.274, longitude: -122.408, latitudeDelta: 0.07, longitudeDelta: 0.098 },
  sound: { latitude: 47.9, longitude: -123.25, latitudeDelta: 1.7, longitudeDelta: 3 },
  coast: { latitude: 41.8, longitude: -123.6, latitudeDelta: 20, longitudeDelta: 16 },
};

function isInRegion({ latitude, longitude }: Coordinate, region: MapRegion): boolean {
  return (
    Math.abs(latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(longitude - region.longitude) <= region.longitudeDelta / 2
  );
}

/** A view centred on a ship: close up in the harbor, and wider the farther out it is. */
export function getRegionAround(coordinate: Coordinate): MapRegion {
  let delta = 6;
  if (isInRegion(coordinate, MAP_REGIONS.sound)) delta = 1.2;
  if (isInRegion(coordinate, MAP_REGIONS.tacoma)) delta = 0.05;
  return { ...coordinate, latitudeDelta: delta, longitudeDelta: delta };
}
