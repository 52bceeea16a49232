import type { AudioPlayer, AudioStatus, AudioTrack } from 'src/services/audioPlayer';

export interface TestAudioPlayer extends AudioPlayer {
  /** The loaded track, with the position and rate of the latest commands. */
  track: AudioTrack | null;
  reportStatus(state: AudioStatus['state'], positionMs?: number): void;
}

export function createTestAudioPlayer(): TestAudioPlayer {
  let statusListener: ((status: AudioStatus) => void) | null = null;

  const player: TestAudioPlayer = {
    track: null,
    reportStatus: (state, positionMs = player.track?.startMs ?? 0) =>
      statusListener?.({ state, positionMs }),
    start(track, onStatus) {
      player.track = track;
      statusListener = onStatus;
      player.reportStatus('playing');
    },
    resume: () => player.reportStatus('playing'),
    pause: () => player.reportStatus('paused'),
    seek: (startMs) => void (player.track &&= { ...player.track, startMs }),
    setRate: (rate) => void (player.track &&= { ...player.track, rate }),
    stop() {
      player.track = null;
      statusListener = null;
    },
  };
  return player;
}
