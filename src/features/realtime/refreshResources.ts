import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { baseApi } from 'src/api/baseApi';
import { addTagTypes, api } from 'src/api/generated';
import { isApiError } from 'src/services/apiError';
import { RETRY_INTERVAL_MS } from 'src/services/httpClient';

import { resourceChanged } from './realtimeSlice';

/** Runs in the app's store and in the website's. */
type ApiThunk<Result = void> = ThunkAction<
  Result,
  { api: ReturnType<typeof baseApi.reducer> },
  unknown,
  UnknownAction
>;

const POLL_INTERVAL_MS = 60_000;

export function refreshResources(tags: readonly string[]): ApiThunk {
  return (dispatch) => {
    // A newer server can name a tag that this build does not have.
    const knownTags = addTagTypes.filter((tag) => tags.includes(tag));
    dispatch(api.util.invalidateTags(knownTags));
    for (const tag of knownTags) dispatch(resourceChanged({ tag }));
  };
}

/** Refetches the tags of the queries that got no answer or a 5xx. */
export function retryFailedQueries(): ApiThunk {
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

/** Polls while the socket is down, and retries failures while it is up. Returns the stop function. */
export function startRefreshTimer(isConnected: boolean): ApiThunk<() => void> {
  return (dispatch) => {
    // The server sends each event once, so nothing else would repeat a refetch that failed.
    const timer = isConnected
      ? setInterval(() => dispatch(retryFailedQueries()), RETRY_INTERVAL_MS)
      : setInterval(() => dispatch(refreshResources(addTagTypes)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  };
}
