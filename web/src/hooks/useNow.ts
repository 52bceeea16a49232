import { useEffect, useState } from 'react';

import type { PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

/** The current time in milliseconds. The caller re-renders every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}

export function useToday(): PlainDate {
  return getPortDate(useNow());
}
