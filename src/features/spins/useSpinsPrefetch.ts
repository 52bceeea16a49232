import { useWatchList } from 'src/features/watchList/useWatchList';

import { useMySpins } from './useMySpins';

/** Keeps spins on the phone for offline use, even if their tab is never opened while online. */
export function useSpinsPrefetch(): void {
  useMySpins();
  useWatchList();
}
