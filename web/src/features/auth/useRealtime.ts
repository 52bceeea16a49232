import { useEffect } from 'react';

import { addTagTypes } from 'src/api/generated';
import { connectionChanged, selectIsRealtimeConnected } from 'src/features/realtime/realtimeSlice';
import { refreshResources, startRefreshTimer } from 'src/features/realtime/refreshResources';
import { connectRealtime } from 'src/services/realtime';
import { useAppDispatch, useAppSelector } from 'web/hooks/redux';
import type { AppThunk } from 'web/store/createStore';

import { selectIsSessionExpired, selectIsSignedIn } from './sessionSlice';

/** Returns the function that closes the socket. */
function openSocket(): AppThunk<() => void> {
  return (dispatch, _getState, { httpClient }) =>
    connectRealtime(httpClient.baseUrl, httpClient.getToken() ?? '', {
      onResourceChange: (tag) => dispatch(refreshResources([tag])),
      onConnectionChange(isConnected) {
        dispatch(connectionChanged(isConnected));
        if (isConnected) dispatch(refreshResources(addTagTypes));
      },
    });
}

/** Keeps every open query fresh: by socket when signed in, otherwise by polling. */
export function useRealtime(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const isConnected = useAppSelector(selectIsRealtimeConnected);

  useEffect(() => {
    if (isSignedIn && !isExpired) return dispatch(openSocket());
  }, [dispatch, isSignedIn, isExpired]);

  useEffect(() => {
    if (!isExpired) return dispatch(startRefreshTimer(isConnected));
  }, [dispatch, isConnected, isExpired]);
}
