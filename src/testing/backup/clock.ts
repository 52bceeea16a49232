export const HOUR_MS = 3_600_000;
export const YEAR_MS = 365 * 24 * HOUR_MS;

const getRealTime = Date.now;

/** Runs `task` with `Date.now` off by `offsetMs`. The server keeps the real time. */
export async function runWithClockOffset<Result>(offsetMs: number, task: () => Promise<Result>) {
  const getOuterTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  try {
    return await task();
  } finally {
    Date.now = getOuterTime;
  }
}
