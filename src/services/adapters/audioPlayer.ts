import {
  type AudioPlayer as NativePlayer,
  type AudioStatus as NativeStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { AudioPlayer, AudioStatus, AudioTrack } from '../audioPlayer';

const STATUS_INTERVAL_MS = 250;

type PlayRequest = 'play' | 'pause';

/** `playRequest` is the app's last command, until the player reports that it is not buffering. */
function getState(
  player: NativePlayer,
  status: NativeStatus,
  playRequest: PlayRequest | null,
): AudioStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  // While Android buffers, `playing` and `paused` ignore a `play` or `pause` made in the meantime.
  if (status.isBuffering && playRequest) return playRequest === 'play' ? 'buffering' : 'paused';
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
  let playRequest: PlayRequest | null = null;
  let reportFailure: (() => void) | undefined;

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
    playRequest = 'play';
    player.play();
  }

  return {
    start(track, onStatus) {
      stop();
      const player = createAudioPlayer(track.url, { updateInterval: STATUS_INTERVAL_MS });
      activePlayer = player;
      reportFailure = () => onStatus({ state: 'failed', positionMs: track.startMs });
      let hasBegun = false;

      player.addListener('playbackStatusUpdate', (status) => {
        if (player !== activePlayer || !(hasBegun || status.error)) return;
        const positionMs = Math.round(status.currentTime * 1000);
        if (!status.isBuffering) playRequest = null;
        onStatus({ state: getState(player, status, playRequest), positionMs });
      });
      beginPlayback(player, track).then(
        () => (hasBegun = true),
        () => player === activePlayer && reportFailure?.(),
      );
    },
    resume() {
      playRequest = 'play';
      try {
        activePlayer?.play();
      } catch {
        // iOS throws if it cannot activate the audio session, as during a phone call.
        reportFailure?.();
      }
    },
    pause() {
      playRequest = 'pause';
      activePlayer?.pause();
    },
    seek: (positionMs) => void (activePlayer && seekExactly(activePlayer, positionMs)),
    setRate: (rate) => activePlayer?.setPlaybackRate(rate, 'high'),
    stop,
  };
}
