/** A gantry crane with a container over the tide, as strokes in a 64 × 64 box. */
export const LOGO_PATHS = [
  'M11 22H53',
  'M18 42V22L25 11V42',
  'M25 11L48 22',
  'M18 33H25',
  'M42 22V29',
  'M35 29H49V37H35Z',
  'M11 50q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0',
];

export const LOGO_STROKE_WIDTH = 3.4;
