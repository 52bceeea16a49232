import { useEffect } from 'react';

import { addTagTypes, api } from 'src/api/generated';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useServices } from 'src/hooks/useServices';
import { isApiError } from 'src/services/apiError';
import type { AppThunk } from 'src/store/types';

import { connectionChanged, resourceChanged, selectIsRealtimeConnected } from './realtimeSlice';

const POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 15_000;

function refreshResources(tags: readonly string[]): AppThunk {
  return (dispatch) => {
    // A newer server can name a tag that this build does not have.
    const knownTags = addTagTypes.filter((tag) => tags.includes(tag));
    dispatch(api.util.invalidateTags(knownTags));
    for (const tag of knownTags) dispatch(resourceChanged({ tag }));
  };
}

/** Refetches the tags of the queries that got no answer or a 5xx. */
function retryFailedQueries(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const failedTags = addTagTypes.filter((tag) =>
      api.util.selectInvalidatedBy(state, [tag]).some(({ queryCacheKey }) => {
        const { status, error } = state.api.queries[queryCacheKey] ?? {};
        const isTransient = isApiError(error) && (error.status === null || error.status >= 500);
        return status === 'rejected' && isTransient;
      }),
    );
    dispatch(refreshResources(failedTags));
  };
}

/** Owns the socket: open in the foreground only, with a poll in its place while it is down. */
export function useRealtime(): void {
  const dispatch = useAppDispatch();
  const { connectRealtime, httpClient } = useServices();
  const hasValidSession = useAppSelector(selectHasValidSession);
  const isConnected = useAppSelector(selectIsRealtimeConnected);
  const isOnline = useIsOnline();
  const isActive = useIsForeground() && hasValidSession;

  useEffect(() => {
    const token = httpClient.getToken();
    if (!isActive || token === null) return;
    if (!isOnline) {
      // The requests fail at once, and their screens show the "as of" banner.
      dispatch(refreshResources(addTagTypes));
      return;
    }

    return connectRealtime(httpClient.baseUrl, token, {
      onResourceChange: (tag) => dispatch(refreshResources([tag])),
      onConnectionChange(isNowConnected) {
        dispatch(connectionChanged(isNowConnected));
        // An event sent between the last fetch and this connect never arrives.
        if (isNowConnected) dispatch(refreshResources(addTagTypes));
      },
    });
  }, [isActive, isOnline, connectRealtime, httpClient, dispatch]);

  useEffect(() => {
    if (!isActive) return;
    // The server sends each event once, so nothing else would repeat a refetch that failed.
    const timer = isConnected
      ? setInterval(() => dispatch(retryFailedQueries()), RETRY_INTERVAL_MS)
      : setInterval(() => dispatch(refreshResources(addTagTypes)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isConnected, dispatch]);
}
