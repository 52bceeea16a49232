import { useEffect } from 'react';

import { addTagTypes } from 'src/api/generated';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useServices } from 'src/hooks/useServices';

import { connectionChanged, selectIsRealtimeConnected } from './realtimeSlice';
import { refreshResources, startRefreshTimer } from './refreshResources';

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
    return dispatch(startRefreshTimer(isConnected));
  }, [isActive, isConnected, dispatch]);
}
