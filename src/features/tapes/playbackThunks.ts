import { api, type TapeSummary } from 'src/api/generated';
import type { AudioStatus } from 'src/services/audioPlayer';
import type { AppThunk } from 'src/store/types';

import {
  isActivePhase,
  playbackChanged,
  type PlaybackPhase,
  selectTapePhase,
  selectTapePosition,
} from './playbackSlice';
import { formatTapeDispatch, formatTapeTitle } from './tapeText';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];
/** A signed audio URL lasts at least an hour. */
const MAX_AUDIO_URL_AGE_SECONDS = 15 * 60;

function isLoadedPhase(phase: PlaybackPhase): boolean {
  return phase === 'playing' || phase === 'buffering' || phase === 'paused';
}

function applyAudioStatus(tape: TapeSummary, { state, positionMs }: AudioStatus): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    if (state === 'failed') {
      audioPlayer.stop();
      // The last good position stays, so that a retry continues from it.
      dispatch(playbackChanged({ phase: state }));
    } else if (state === 'finished') {
      audioPlayer.stop();
      dispatch(playbackChanged({ phase: state, positionMs: tape.durationMs }));
    } else {
      dispatch(playbackChanged({ phase: state, positionMs }));
    }
  };
}

function loadTape(tape: TapeSummary, positionMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { audioPlayer, httpClient }) => {
    const isRetry = selectTapePhase(getState(), tape.id) === 'failed';
    audioPlayer.stop();
    dispatch(playbackChanged({ tape, phase: 'loading', positionMs }));

    const { data, error } = await dispatch(
      api.endpoints.getTape.initiate(
        { tapeId: tape.id },
        { subscribe: false, forceRefetch: isRetry || MAX_AUDIO_URL_AGE_SECONDS },
      ),
    );
    if (selectTapePhase(getState(), tape.id) !== 'loading') return;
    if (error || !data) return void dispatch(playbackChanged({ phase: 'failed' }));

    const { positionMs: startMs, rate } = getState().playback;
    const url = httpClient.baseUrl + data.audioUrl;
    audioPlayer.start(
      { url, title: formatTapeTitle(data), subtitle: formatTapeDispatch(data), startMs, rate },
      (status) => dispatch(applyAudioStatus(data, status)),
    );
  };
}

/** Continues `tape` if it is in the player, and otherwise starts it at `startMs`. */
export function playTape(tape: TapeSummary, startMs = 0): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const phase = selectTapePhase(getState(), tape.id);
    if (isActivePhase(phase)) return;
    if (phase === 'paused') {
      dispatch(playbackChanged({ phase: 'playing' }));
      audioPlayer.resume();
      return;
    }
    const positionMs = selectTapePosition(getState(), tape.id) ?? startMs;
    void dispatch(loadTape(tape, positionMs < tape.durationMs ? positionMs : 0));
  };
}

export function pausePlayback(): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const isLoaded = isLoadedPhase(getState().playback.phase);
    dispatch(playbackChanged({ phase: isLoaded ? 'paused' : 'stopped' }));
    if (isLoaded) audioPlayer.pause();
    else audioPlayer.stop();
  };
}

/** Moves to `targetMs` without starting or pausing the audio. */
export function seekTape(tape: TapeSummary, targetMs: number): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const positionMs = Math.round(Math.min(Math.max(targetMs, 0), tape.durationMs));
    const phase = selectTapePhase(getState(), tape.id);
    if (isLoadedPhase(phase)) {
      dispatch(playbackChanged({ positionMs }));
      audioPlayer.seek(positionMs);
    } else if (phase === 'loading') {
      void dispatch(loadTape(tape, positionMs));
    } else {
      audioPlayer.stop();
      dispatch(playbackChanged({ tape, phase: 'stopped', positionMs }));
    }
  };
}

export function cyclePlaybackRate(): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const { tape, phase, positionMs, rate: previousRate } = getState().playback;
    const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(previousRate) + 1] ?? 1;
    dispatch(playbackChanged({ rate }));
    if (tape && phase === 'loading') void dispatch(loadTape(tape, positionMs));
    else audioPlayer.setRate(rate);
  };
}

export function stopPlayback(): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    audioPlayer.stop();
    dispatch(playbackChanged({ tape: null, phase: 'stopped', positionMs: 0 }));
  };
}
