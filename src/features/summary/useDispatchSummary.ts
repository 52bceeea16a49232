import { api, type DispatchSummary, type GetDispatchSummaryApiArg } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';

// A new or withdrawn board changes the totals.
const { getDispatchSummary } = api.enhanceEndpoints({
  endpoints: { getDispatchSummary: { providesTags: ['Summary', 'Boards'] } },
}).endpoints;

export function useDispatchSummary(
  dispatch: GetDispatchSummaryApiArg,
): QueryState<DispatchSummary> {
  return useCachedQuery(getDispatchSummary, dispatch);
}
