import { findCurrentCueIndex } from './cues';

const CUES = [1000, 4000, 9000].map((startMs) => ({ startMs, text: 'Line' }));

test.each([
  [0, -1],
  [1000, 0],
  [3900, 0],
  [3990, 1],
  [60_000, 2],
])('at %i ms the current cue has index %i', (positionMs, expectedIndex) => {
  expect(findCurrentCueIndex(CUES, positionMs)).toBe(expectedIndex);
});
