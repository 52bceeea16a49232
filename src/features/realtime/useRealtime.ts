import { useEffect } from 'react';

import { addTagTypes, api } from 'src/api/generated';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useServices } from 'src/hooks/useServices';
import type { AppThunk } from 'src/store/types';

import { connectionChanged, resourceChanged, selectIsRealtimeConnected } from './realtimeSlice';

const POLL_INTERVAL_MS = 60_000;

function refreshResources(tags: readonly string[]): AppThunk {
  return (dispatch) => {
    // A newer server can name a tag that this build does not have.
    const knownTags = addTagTypes.filter((tag) => tags.includes(tag));
    dispatch(api.util.invalidateTags(knownTags));
    for (const tag of knownTags) dispatch(resourceChanged({ tag }));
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
        if (isNowConnected) dispatch(refreshResources(addTagTypes));
      },
    });
  }, [isActive, isOnline, connectRealtime, httpClient, dispatch]);

  useEffect(() => {
    if (!isActive || isConnected) return;
    const timer = setInterval(() => dispatch(refreshResources(addTagTypes)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isConnected, dispatch]);
}
