import type { Cue } from 'src/api/generated';

/** Players report a position slightly before the one that they were sent to. */
const SEEK_TOLERANCE_MS = 50;

/** The index of the line being spoken at `positionMs`, or -1 before the first. */
export function findCurrentCueIndex(cues: readonly Cue[], positionMs: number): number {
  return cues.findLastIndex((cue) => cue.startMs <= positionMs + SEEK_TOLERANCE_MS);
}
