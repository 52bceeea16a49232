import { api, type WatchItem } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';

export const MAX_WATCH_ITEM_COUNT = 20;

export function useWatchList(): QueryState<WatchItem[]> {
  return useCachedQuery(api.endpoints.getWatchList, undefined);
}
