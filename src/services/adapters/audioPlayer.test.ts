import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAudioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const TRACK = {
  url: 'http://localhost/media/tapes/1.mp3',
  title: 'Final tape',
  subtitle: 'Tuesday, Jan 12 · day dispatch',
  startMs: 0,
  rate: 1,
};

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function startTrack(track = {}) {
  const listeners = new Set();
  const nativePlayer = {
    paused: true,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer);
  const player = createExpoAudioPlayer();
  const onStatus = jest.fn();
  player.start({ ...TRACK, ...track }, onStatus);

  async function emitStatus(status) {
    listeners.forEach((listener) => listener({ currentTime: 2.5, ...status }));
    await flushPromises();
  }
  return { player, nativePlayer, onStatus, emitStatus };
}

test('acceptance check 12: the audio mode allows playback with the screen locked', () => {
  startTrack();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

test('acceptance check 12: the tape takes over the lock screen controls', async () => {
  const { nativePlayer } = startTrack();
  await flushPromises();

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Final tape', artist: 'Tuesday, Jan 12 · day dispatch' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

test('a start position is sought exactly, once the audio has loaded', async () => {
  const { nativePlayer, emitStatus } = startTrack({ startMs: 4200 });
  await emitStatus({ isLoaded: false });
  expect(nativePlayer.play).not.toHaveBeenCalled();

  await emitStatus({ isLoaded: true });

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(4.2, 0, 0);
  expect(nativePlayer.play).toHaveBeenCalled();
});

test('a track stopped while it loads never plays', async () => {
  const { player, nativePlayer } = startTrack();

  player.stop();
  await flushPromises();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('stopping removes the lock screen controls', () => {
  const { player, nativePlayer } = startTrack();

  player.stop();

  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalled();
});

test.each([
  ['playing', { playing: true }, false],
  ['buffering', { playing: false, isBuffering: true }, false],
  ['paused', { playing: false }, true],
  ['finished', { didJustFinish: true }, true],
  ['failed', { error: 'Source error' }, true],
])('the native status is reported as %s', async (state, status, isPaused) => {
  const { nativePlayer, onStatus, emitStatus } = startTrack();
  await flushPromises();
  nativePlayer.paused = isPaused;

  await emitStatus(status);

  expect(onStatus).toHaveBeenLastCalledWith({ state, positionMs: 2500 });
});

test("Android's first buffering is not reported as a pause", async () => {
  const { onStatus, emitStatus } = startTrack();
  await flushPromises();

  await emitStatus({ playing: false, isBuffering: true });

  expect(onStatus).toHaveBeenLastCalledWith({ state: 'buffering', positionMs: 2500 });
});

test('a pause while Android buffers is reported as a pause', async () => {
  const { player, onStatus, emitStatus } = startTrack();
  await flushPromises();
  player.pause();

  await emitStatus({ playing: true, isBuffering: true });

  expect(onStatus).toHaveBeenLastCalledWith({ state: 'paused', positionMs: 2500 });
});

test('a resume that iOS refuses is reported as a failure', async () => {
  const { player, nativePlayer, onStatus } = startTrack();
  await flushPromises();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  player.resume();

  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ state: 'failed' }));
});
