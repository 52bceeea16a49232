import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

/** Calls `onTick` on each multiple of `intervalMs` and on return to the foreground. */
function subscribeToClock(intervalMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      intervalMs - (Date.now() % intervalMs),
    );
  };
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The current time in milliseconds. The caller re-renders every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => subscribeToClock(intervalMs, () => setNowMs(Date.now())), [intervalMs]);
  return nowMs;
}

/** Today's date at the port. The caller re-renders only when the date changes. */
export function useToday(): PlainDate {
  const [today, setToday] = useState(() => getPortDate(Date.now()));
  useEffect(() => subscribeToClock(60_000, () => setToday(getPortDate(Date.now()))), []);
  return today;
}
