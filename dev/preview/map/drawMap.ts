import {
  type Camera,
  projectCoordinate,
  type Size,
  toScreenPoint,
} from 'src/features/map/projection';
import type { MapViewProps } from 'src/services/mapView';
import type { MapColors } from 'src/theme/mapColors';

import coastline from './coastline.generated.json';

export const COASTLINE_CREDIT = coastline.credit;

const LAND_RINGS = coastline.rings.map((ring) =>
  ring.map(([longitude = 0, latitude = 0]) => projectCoordinate({ latitude, longitude })),
);

/** Name, latitude, longitude, and the scale from which it is shown. It goes at 8 times that. */
const LOCATION_NAMES: [string, number, number, number][] = [
  ['Pacific Ocean', 39.5, -128, 8],
  ['Oregon', 43.8, -120, 8],
  ['California', 37.2, -118.6, 8],
  ['Vancouver Island', 48.75, -124.1, 70],
  ['Olympic Peninsula', 47.7, -123.7, 70],
  ['Seattle', 47.66, -122.05, 70],
  ['Tacoma', 47.245, -122.446, 1200],
  ['Browns Point', 47.306, -122.425, 1200],
  ['Tideflats', 47.253, -122.408, 1200],
];

interface Scene {
  camera: Camera;
  size: Size;
  colors: MapColors & { text: string };
  track: MapViewProps['track'];
}

export function drawMap(canvas: HTMLCanvasElement, { camera, size, colors, track }: Scene): void {
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';
  context.lineCap = 'round';

  context.fillStyle = colors.water;
  context.fillRect(0, 0, size.width, size.height);

  const { center, scale } = camera;
  for (const ring of LAND_RINGS) {
    ring.forEach(({ x, y }, index) =>
      context[index === 0 ? 'moveTo' : 'lineTo'](
        (x - center.x) * scale + size.width / 2,
        (y - center.y) * scale + size.height / 2,
      ),
    );
    context.closePath();
  }
  context.fillStyle = colors.land;
  context.strokeStyle = colors.shoreline;
  context.fill('evenodd');
  context.stroke();

  context.font = 'italic 12px system-ui, sans-serif';
  context.textAlign = 'center';
  context.fillStyle = colors.text;
  for (const [name, latitude, longitude, minScale] of LOCATION_NAMES) {
    const { x, y } = toScreenPoint({ latitude, longitude }, camera, size);
    if (scale >= minScale && scale < minScale * 8) context.fillText(name, x, y);
  }

  if (!track) return;
  context.beginPath();
  for (const coordinate of track.coordinates) {
    const { x, y } = toScreenPoint(coordinate, camera, size);
    context.lineTo(x, y);
  }
  context.strokeStyle = track.color;
  context.lineWidth = 3;
  context.stroke();
}
