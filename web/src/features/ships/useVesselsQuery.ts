import { useListVesselsQuery, type VesselList } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';

/** Polls, because no event announces a new position. */
export function useVesselsQuery(): QueryState<VesselList> {
  return useListVesselsQuery(undefined, { pollingInterval: 60_000 });
}
