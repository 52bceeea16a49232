import type { Coordinate, MapRegion } from 'src/services/mapView';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What a map shows: the projected point at its centre, and pixels per projected unit. */
export interface Camera {
  center: Point;
  scale: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, in degrees of longitude, with y growing southward as on a screen. */
export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  const y = -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { x: longitude, y };
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The closest camera that shows all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const top = projectCoordinate({ latitude: latitude + latitudeDelta / 2, longitude }).y;
  const bottom = projectCoordinate({ latitude: latitude - latitudeDelta / 2, longitude }).y;
  return {
    center: { x: longitude, y: (top + bottom) / 2 },
    scale: Math.min(size.width / longitudeDelta, size.height / (bottom - top)),
  };
}

export function getVisibleRegion({ center, scale }: Camera, size: Size): MapRegion {
  const north = unprojectLatitude(center.y - size.height / 2 / scale);
  const south = unprojectLatitude(center.y + size.height / 2 / scale);
  return {
    latitude: (north + south) / 2,
    longitude: center.x,
    latitudeDelta: north - south,
    longitudeDelta: size.width / scale,
  };
}

export function toScreenPoint(coordinate: Coordinate, camera: Camera, size: Size): Point {
  const { x, y } = projectCoordinate(coordinate);
  return {
    x: (x - camera.center.x) * camera.scale + size.width / 2,
    y: (y - camera.center.y) * camera.scale + size.height / 2,
  };
}
