const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncScheduler {
  /** Syncs now, or once more after the sync that is running. */
  requestSync(): void;
  stop(): void;
}

/** `runSync` resolves to false on a failure, which is retried with exponential backoff and jitter. */
export function createSyncScheduler(runSync: () => Promise<boolean>): SyncScheduler {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRequestedSyncs(): Promise<void> {
    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      failureCount = (await runSync()) ? 0 : failureCount + 1;
    }
    isRunning = false;

    if (failureCount === 0 || isStopped) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(requestSync, delayMs * (0.5 + Math.random() / 2));
  }

  function requestSync(): void {
    clearTimeout(retryTimer);
    isRequested = true;
    if (!isRunning) void runRequestedSyncs();
  }

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
