import { useEffect } from 'react';

import { api } from 'src/api/generated';
import { useAppDispatch } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';

const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

/** Feeds the phone's state to RTK Query's `refetchOnFocus` and `refetchOnReconnect`. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    dispatch(isForeground ? onFocus() : onFocusLost());
  }, [dispatch, isForeground]);

  useEffect(() => {
    dispatch(isOnline ? onOnline() : onOffline());
  }, [dispatch, isOnline]);
}
