import { useEffect } from 'react';

import { useAppDispatch } from 'src/hooks/redux';
import { useRetryCount } from 'src/hooks/useRetryCount';

import { retryFailedQueries } from './refreshResources';

/** Recovers a guest's screens from a server outage. A guest has no socket whose return would. */
export function useQueryRetries(): void {
  const dispatch = useAppDispatch();
  const retryCount = useRetryCount(true);

  useEffect(() => dispatch(retryFailedQueries()), [dispatch, retryCount]);
}
