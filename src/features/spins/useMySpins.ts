import { api, type WorkerSpins } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { selectProfile } from 'src/features/profile/profileState';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppSelector } from 'src/hooks/redux';

// The answer depends on the work number in the profile.
const { getMySpins } = api.enhanceEndpoints({
  endpoints: { getMySpins: { providesTags: ['Spins', 'Profile'] } },
}).endpoints;

/** The spins of the saved work number. A response for an earlier number is never given. */
export function useMySpins(): QueryState<WorkerSpins> {
  const workNumber = useAppSelector(selectProfile)?.workNumber;
  const query = useCachedQuery(getMySpins, undefined, { skip: !workNumber });
  const spins = query.currentData;
  return { ...query, currentData: spins && spins.workNumber === workNumber ? spins : undefined };
}
