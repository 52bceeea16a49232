import { useEffect } from 'react';

import { addTagTypes, api } from 'src/api/generated';
import { connectionChanged, selectIsRealtimeConnected } from 'src/features/realtime/realtimeSlice';
import { connectRealtime } from 'src/services/realtime';
import { useAppDispatch, useAppSelector } from 'web/hooks/redux';
import type { AppThunk } from 'web/store/createStore';

import { selectIsSessionExpired, selectIsSignedIn } from './sessionSlice';

const POLL_INTERVAL_MS = 60_000;

const refetchAll = (): ReturnType<typeof api.util.invalidateTags> =>
  api.util.invalidateTags([...addTagTypes]);

/** Returns the function that closes the socket. */
function openSocket(): AppThunk<() => void> {
  return (dispatch, _getState, { httpClient }) =>
    connectRealtime(httpClient.baseUrl, httpClient.getToken() ?? '', {
      onResourceChange(changedTag) {
        dispatch(api.util.invalidateTags(addTagTypes.filter((tag) => tag === changedTag)));
      },
      onConnectionChange(isConnected) {
        dispatch(connectionChanged(isConnected));
        // The server disconnects a revoked session, and the profile request then gets its 401.
        dispatch(isConnected ? refetchAll() : api.util.invalidateTags(['Profile']));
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
    if (isConnected || isExpired) return;
    const timer = setInterval(() => dispatch(refetchAll()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isConnected, isExpired]);
}
