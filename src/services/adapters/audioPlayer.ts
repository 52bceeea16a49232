import {
  type AudioPlayer as NativePlayer,
  type AudioStatus as NativeStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { AudioPlayer, AudioStatus, AudioTrack } from '../audioPlayer';

const STATUS_INTERVAL_MS = 250;

function getState(player: NativePlayer, status: NativeStatus): AudioStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  // On iOS `playing` is false while the player waits for data.
  if (!status.playing && player.paused) return 'paused';
  return status.isBuffering ? 'buffering' : 'playing';
}

function seekExactly(player: NativePlayer, positionMs: number): Promise<void> {
  // iOS has an unlimited tolerance by default, which can land in the previous transcript line.
  return player.seekTo(positionMs / 1000, 0, 0);
}

function waitUntilLoaded(player: NativePlayer): Promise<void> {
  return new Promise((resolve) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      if (!isLoaded) return;
      subscription.remove();
      resolve();
    });
  });
}

export function createExpoAudioPlayer(): AudioPlayer {
  let activePlayer: NativePlayer | null = null;

  function stop(): void {
    const player = activePlayer;
    activePlayer = null;
    player?.pause();
    player?.clearLockScreenControls();
    player?.remove();
    player?.release();
  }

  /** Checks `activePlayer` after each wait, because a released player throws. */
  async function beginPlayback(player: NativePlayer, track: AudioTrack): Promise<void> {
    await Promise.all([
      // Lock screen controls need `doNotMix`. Without them Android stops after about 3 minutes.
      setAudioModeAsync({
        shouldPlayInBackground: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      }),
      track.startMs > 0 && waitUntilLoaded(player),
    ]);
    if (player === activePlayer && track.startMs > 0) await seekExactly(player, track.startMs);
    if (player !== activePlayer) return;

    player.setActiveForLockScreen(
      true,
      { title: track.title, artist: track.subtitle },
      { showSeekBackward: true, showSeekForward: true },
    );
    player.setPlaybackRate(track.rate, 'high');
    player.play();
  }

  return {
    start(track, onStatus) {
      stop();
      const player = createAudioPlayer(track.url, { updateInterval: STATUS_INTERVAL_MS });
      activePlayer = player;
      let hasBegun = false;

      player.addListener('playbackStatusUpdate', (status) => {
        if (player !== activePlayer || !(hasBegun || status.error)) return;
        const positionMs = Math.round(status.currentTime * 1000);
        onStatus({ state: getState(player, status), positionMs });
      });
      beginPlayback(player, track).then(
        () => (hasBegun = true),
        () => player === activePlayer && onStatus({ state: 'failed', positionMs: track.startMs }),
      );
    },
    resume: () => activePlayer?.play(),
    pause: () => activePlayer?.pause(),
    seek: (positionMs) => void (activePlayer && seekExactly(activePlayer, positionMs)),
    setRate: (rate) => activePlayer?.setPlaybackRate(rate, 'high'),
    stop,
  };
}
