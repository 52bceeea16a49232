import { useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import { MS_PER_DAY } from 'src/utils/plainDate';

import { selectCachedResponse } from './responseCache';
import { useCachedQuery } from './useCachedQuery';

const AGE_CHECK_INTERVAL_MS = 3_600_000;

/** Stores an endpoint's response before its screen is first opened, and renews it once a day. */
export function useOfflineCopy<Data>(
  endpoint: Parameters<typeof useCachedQuery<void, Data>>[0],
): void {
  const nowMs = useNow(AGE_CHECK_INTERVAL_MS);
  const fetchedAtMs = useAppSelector(
    (state) => selectCachedResponse(state, endpoint, undefined)?.fetchedAtMs,
  );
  const isRecent = fetchedAtMs !== undefined && nowMs - fetchedAtMs < MS_PER_DAY;
  useCachedQuery(endpoint, undefined, { skip: isRecent });
}
