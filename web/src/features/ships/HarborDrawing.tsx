import type { ReactNode } from 'react';

const CONTAINER_WIDTH = 24;
const CONTAINER_HEIGHT = 11;
const DECK_Y = 128;
const FIRST_BAY_X = 222;
const STACK_HEIGHTS = [3, 4, 2, 1, 3, 4, 3, 2];

const CRANE_PATH =
  'M0 150V58M34 150V58M0 104H34M0 104L34 66M0 66H34M-30 58H150V52H-30Z' +
  'M0 52L34 14V52M34 14L138 52M34 14L92 52M34 14L-26 52M-24 52V42H-4V52';
const WAVE_PATH = `M-10 0q10-7 20 0${'t20 0'.repeat(28)}`;

/** A gantry crane working a container ship, in the logo's line style. */
export function HarborDrawing(): ReactNode {
  return (
    <svg className="harbor-drawing" viewBox="0 0 520 180" aria-hidden>
      <circle cx={462} cy={42} r={16} className="filled" stroke="none" />
      <path d="M330 128L392 66L404 74L416 64L490 128" opacity={0.3} />
      <path d={CRANE_PATH} transform="translate(44 37.5) scale(0.75)" opacity={0.4} />
      <path d={CRANE_PATH} transform="translate(146)" />
      <path d="M275 58V74M289 58V74" />
      <rect x={270} y={74} width={CONTAINER_WIDTH} height={CONTAINER_HEIGHT} className="filled" />
      {STACK_HEIGHTS.flatMap((height, bayIndex) =>
        Array.from({ length: height }, (_, tierIndex) => (
          <rect
            key={`${bayIndex} ${tierIndex}`}
            x={FIRST_BAY_X + bayIndex * CONTAINER_WIDTH}
            y={DECK_Y - (tierIndex + 1) * CONTAINER_HEIGHT}
            width={CONTAINER_WIDTH}
            height={CONTAINER_HEIGHT}
            className={(bayIndex * 2 + tierIndex) % 3 === 0 ? 'filled' : 'hull'}
          />
        )),
      )}
      <path
        d="M424 128V86H450V128M420 86V78H454V86ZM437 78V68M430 96H444M430 104H444"
        className="hull"
      />
      <path d="M198 120H216L222 128H476L468 156H216Z" className="hull" />
      <path d="M0 150H192V160" />
      <path d={WAVE_PATH} transform="translate(0 162)" />
      <path d={WAVE_PATH} transform="translate(-10 172)" opacity={0.4} />
    </svg>
  );
}
