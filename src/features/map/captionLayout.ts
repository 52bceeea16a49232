import type { Point, Size } from './projection';

export type CaptionSide = 'left' | 'right';

export interface CaptionRequest {
  id: string;
  text: string;
  point: Point;
}

/** From the marker's centre to its caption. */
export const CAPTION_OFFSET = 13;
export const MAX_CAPTION_WIDTH = 140;
const CAPTION_HEIGHT = 18;
const CHARACTER_WIDTH = 6.6;
const CAPTION_PADDING = 10;
const MARKER_RADIUS = 7;

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function isOverlapping(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function getCaptionBox({ text, point }: CaptionRequest, side: CaptionSide): Box {
  const width = Math.min(text.length * CHARACTER_WIDTH + CAPTION_PADDING, MAX_CAPTION_WIDTH);
  const left = side === 'right' ? point.x + CAPTION_OFFSET : point.x - CAPTION_OFFSET - width;
  const top = point.y - CAPTION_HEIGHT / 2;
  return { left, right: left + width, top, bottom: top + CAPTION_HEIGHT };
}

/**
 * Gives each caption the side of its marker on which it fits the map and covers nothing.
 * Earlier requests have priority; one that fits on neither side is left out.
 */
export function layOutCaptions(requests: CaptionRequest[], size: Size): Map<string, CaptionSide> {
  const mapBox = { left: 0, right: size.width, top: 0, bottom: size.height };
  const occupiedBoxes = requests.map(({ point: { x, y } }) => ({
    left: x - MARKER_RADIUS,
    right: x + MARKER_RADIUS,
    top: y - MARKER_RADIUS,
    bottom: y + MARKER_RADIUS,
  }));
  const sidesById = new Map<string, CaptionSide>();

  for (const request of requests) {
    const side = (['right', 'left'] as const).find((candidate) => {
      const box = getCaptionBox(request, candidate);
      const isInside = box.left >= 0 && box.right <= size.width && isOverlapping(box, mapBox);
      return isInside && !occupiedBoxes.some((occupied) => isOverlapping(box, occupied));
    });
    if (!side) continue;
    sidesById.set(request.id, side);
    occupiedBoxes.push(getCaptionBox(request, side));
  }
  return sidesById;
}
