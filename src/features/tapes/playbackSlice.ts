import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TapeSummary } from 'src/api/generated';
import type { AudioStatus } from 'src/services/audioPlayer';

/** `loading` lasts until the first audio; `stopped` means that nothing is loaded. */
export type PlaybackPhase = AudioStatus['state'] | 'loading' | 'stopped';

export interface PlaybackState {
  tape: TapeSummary | null;
  phase: PlaybackPhase;
  positionMs: number;
  rate: number;
}

const initialState: PlaybackState = { tape: null, phase: 'stopped', positionMs: 0, rate: 1 };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackChanged(state, action: PayloadAction<Partial<PlaybackState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectPlaybackTape: (state) => state.tape,
    selectPlaybackRate: (state) => state.rate,
    selectTapePhase: (state, tapeId: string): PlaybackPhase =>
      state.tape?.id === tapeId ? state.phase : 'stopped',
    /** Null unless the tape is the one in the player. */
    selectTapePosition: (state, tapeId: string) =>
      state.tape?.id === tapeId ? state.positionMs : null,
  },
});

export const { playbackChanged } = playbackSlice.actions;
export const { selectPlaybackTape, selectPlaybackRate, selectTapePhase, selectTapePosition } =
  playbackSlice.selectors;

/** True while the tape plays or is about to. */
export function isActivePhase(phase: PlaybackPhase): boolean {
  return phase === 'loading' || phase === 'buffering' || phase === 'playing';
}
