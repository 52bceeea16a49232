import { createSyncScheduler } from './scheduler';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** A scheduler whose syncs give `results` in turn and then succeed. */
function startScheduler(results: boolean[]) {
  const startSeconds: number[] = [];
  const scheduler = createSyncScheduler(async () => {
    startSeconds.push(Date.now() / 1000);
    return results.shift() ?? true;
  });
  scheduler.requestSync();
  return { scheduler, startSeconds };
}

test('requests during a sync lead to one more sync', async () => {
  const { scheduler, startSeconds } = startScheduler([]);

  scheduler.requestSync();
  scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(startSeconds).toEqual([0, 0]);
});

test('the retry delay doubles up to five minutes', async () => {
  const { startSeconds } = startScheduler(Array(10).fill(false));

  await jest.runAllTimersAsync();

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('a request replaces the pending retry', async () => {
  const { scheduler, startSeconds } = startScheduler([false]);
  await jest.advanceTimersByTimeAsync(1000);

  scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(startSeconds).toEqual([0, 1]);
});

test('a stopped scheduler does not retry', async () => {
  const { scheduler, startSeconds } = startScheduler([false]);

  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(startSeconds).toEqual([0]);
});
