import { useEffect, useState } from 'react';

import { RETRY_INTERVAL_MS } from 'src/services/httpClient';

import { useIsForeground } from './useIsForeground';

/**
 * Increases every 15 s while `isPending` and in the foreground. As a dependency, it repeats an
 * effect whose request failed in a server outage, which no network or app state change follows.
 */
export function useRetryCount(isPending: boolean): number {
  const [retryCount, setRetryCount] = useState(0);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isPending || !isForeground) return;
    const timer = setInterval(() => setRetryCount((count) => count + 1), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending, isForeground]);

  return retryCount;
}
