import { type DOMAttributes, useRef, useState } from 'react';

import { type Camera, fitCamera, type Point, type Size } from 'src/features/map/projection';
import type { MapRegion } from 'src/services/mapView';

const MIN_SCALE = 14;
const MAX_SCALE = 30_000;
// The centre stays near the coast, so that the edges of the coastline data stay out of view.
const CENTER_BOUNDS = { minX: -130, maxX: -115, minY: -57, maxY: -34 };
const MAX_TAP_DISTANCE_PIXELS = 6;

interface MapCamera {
  camera: Camera;
  zoomBy: (factor: number) => void;
  gestureHandlers: DOMAttributes<HTMLDivElement>;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Drag to pan; pinch or scroll to zoom. */
export function useMapCamera(targetRegion: MapRegion, size: Size): MapCamera {
  const [moved, setMoved] = useState<{ targetRegion: MapRegion; camera: Camera }>();
  const [initialSize] = useState(size);
  const pointers = useRef(new Map<number, Point>());
  const dragDistance = useRef(0);
  const getCamera = (state: typeof moved): Camera =>
    state?.targetRegion === targetRegion ? state.camera : fitCamera(targetRegion, initialSize);

  /** Moves what is under `from` to `to`. Both are pixels from the map's centre. */
  function moveCamera(from: Point, to: Point, zoomFactor: number): void {
    setMoved((state) => {
      const { center, scale: oldScale } = getCamera(state);
      const scale = clamp(oldScale * zoomFactor, MIN_SCALE, MAX_SCALE);
      const { minX, maxX, minY, maxY } = CENTER_BOUNDS;
      const x = clamp(center.x + from.x / oldScale - to.x / scale, minX, maxX);
      const y = clamp(center.y + from.y / oldScale - to.y / scale, minY, maxY);
      return { targetRegion, camera: { center: { x, y }, scale } };
    });
  }

  function getPoint(event: { clientX: number; clientY: number; currentTarget: Element }): Point {
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
  }

  const measureDistance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
  const releasePointer = ({ pointerId }: { pointerId: number }): void =>
    void pointers.current.delete(pointerId);

  return {
    camera: getCamera(moved),
    zoomBy: (factor) => moveCamera({ x: 0, y: 0 }, { x: 0, y: 0 }, factor),
    gestureHandlers: {
      onPointerDown(event) {
        pointers.current.set(event.pointerId, getPoint(event));
        dragDistance.current = 0;
      },
      onPointerMove(event) {
        const previous = pointers.current.get(event.pointerId);
        if (!previous) return;
        const current = getPoint(event);
        const other = [...pointers.current.values()].find((point) => point !== previous);
        pointers.current.set(event.pointerId, current);
        dragDistance.current += measureDistance(previous, current);
        const zoomFactor = other
          ? measureDistance(current, other) / Math.max(measureDistance(previous, other), 1)
          : 1;
        moveCamera(previous, current, zoomFactor);
      },
      onPointerUp: releasePointer,
      onPointerLeave: releasePointer,
      onWheel: (event) => moveCamera(getPoint(event), getPoint(event), 2 ** (-event.deltaY / 300)),
      onClickCapture(event) {
        if (dragDistance.current > MAX_TAP_DISTANCE_PIXELS) event.stopPropagation();
        dragDistance.current = 0;
      },
    },
  };
}
