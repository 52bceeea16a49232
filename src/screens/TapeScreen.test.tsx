import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import { renderApp, restartApp } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

const TAPE = {
  id: 'tape-1',
  date: '2027-01-12',
  session: 'Day',
  kind: 'final',
  publishedAt: '2027-01-12T13:40:00Z',
  durationMs: 40_000,
  audioUrl: '/media/tapes/1.mp3?signature=first',
  cues: [
    { startMs: 0, text: 'This is the final tape.' },
    { startMs: 6000, text: 'Five ships working.' },
  ],
};

beforeEach(() => setClock('2027-01-12T06:00:00-08:00'));

async function renderTapes(path = 'tapes', responses = {}) {
  const phone = await renderApp({
    path,
    responses: {
      'GET /tapes': { items: [TAPE], nextCursor: null },
      'GET /tapes/tape-1': TAPE,
      ...responses,
    },
  });
  return { phone, player: phone.services.audioPlayer };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderPlayingTape() {
  const { phone, player } = await renderTapes();
  await pressButton(/^Play Day final tape/);
  await waitFor(() => expect(player.track).not.toBeNull());
  await screen.findByText('Five ships working.');
  return { phone, player };
}

test('the current line follows the audio', async () => {
  const { player } = await renderPlayingTape();

  act(() => player.reportStatus('playing', 6500));

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Five ships/);
});

test('reading a tape starts no audio', async () => {
  const { player } = await renderTapes();

  await pressButton(/^Read Day final tape/);

  expect(await screen.findByText('Five ships working.')).toBeOnTheScreen();
  expect(player.track).toBeNull();
});

test('an opened transcript is readable offline', async () => {
  const { phone } = await renderTapes('tapes/tape-1');
  await screen.findByText('Five ships working.');
  phone.setIsOnline(false);

  await restartApp(phone, 'tapes/tape-1');

  expect(await screen.findByText('Five ships working.')).toBeOnTheScreen();
});

test('pressing a line seeks to it', async () => {
  const { player } = await renderPlayingTape();

  await pressButton(/Five ships/);

  expect(player.track.startMs).toBe(6000);
});

test.each([
  ['Forward 15 seconds', 5000, 20_000],
  ['Forward 15 seconds', 30_000, 40_000],
  ['Back 15 seconds', 20_000, 5000],
  ['Back 15 seconds', 5000, 0],
])('"%s" moves from %i ms to %i ms', async (name, positionMs, expectedMs) => {
  const { player } = await renderPlayingTape();
  act(() => player.reportStatus('playing', positionMs));

  await pressButton(name);

  expect(player.track.startMs).toBe(expectedMs);
});

test('the speed button raises the rate', async () => {
  const { player } = await renderPlayingTape();

  await pressButton('Speed: 1 times');

  expect(player.track.rate).toBe(1.25);
});

test('a tape opened at a search match plays from that line', async () => {
  const { player } = await renderTapes('tapes/tape-1?startMs=6000');

  await pressButton('Play');

  await waitFor(() => expect(player.track?.startMs).toBe(6000));
});

test('a retry continues from the same position with a new URL', async () => {
  const { phone, player } = await renderPlayingTape();
  act(() => player.reportStatus('playing', 9000));
  act(() => player.reportStatus('failed', 0));
  phone.responses['GET /tapes/tape-1'] = { ...TAPE, audioUrl: '/media/tapes/1.mp3?signature=new' };

  await pressButton('Retry');

  await waitFor(() =>
    expect(player.track).toMatchObject({
      url: 'http://localhost/media/tapes/1.mp3?signature=new',
      startMs: 9000,
    }),
  );
});

test('a finished tape plays again from the start', async () => {
  const { player } = await renderPlayingTape();
  act(() => player.reportStatus('finished', 40_000));

  await pressButton('Play');

  await waitFor(() => expect(player.track?.startMs).toBe(0));
});

test('closing the small player stops the audio', async () => {
  const { player } = await renderPlayingTape();
  await pressButton('Back');

  await pressButton('Close player');

  expect(player.track).toBeNull();
});

test('a removed tape says so', async () => {
  await renderTapes('tapes/tape-1', { 'GET /tapes/tape-1': new ErrorResponse(404) });

  expect(await screen.findByText('This tape was removed')).toBeOnTheScreen();
});

test('releasing the scrubber seeks to its position', async () => {
  const { player } = await renderPlayingTape();
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingStart', 0);

  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 25_000);

  expect(player.track.startMs).toBe(25_000);
});

test('playback does not move the time shown during a drag of the scrubber', async () => {
  const { player } = await renderPlayingTape();
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingStart', 0);
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 25_000);

  act(() => player.reportStatus('playing', 2000));

  expect(screen.getByText('0:25')).toBeOnTheScreen();
});

test.each([
  ['increment', 25_000],
  ['decrement', 15_000],
])("a screen reader's %s of the scrubber seeks to %i ms", async (actionName, expectedMs) => {
  const { player } = await renderPlayingTape();
  act(() => player.reportStatus('playing', 20_000));

  fireEvent(screen.getByRole('adjustable', { name: 'Position' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(player.track.startMs).toBe(expectedMs);
});
