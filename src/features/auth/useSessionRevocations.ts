import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useRetryCount } from 'src/hooks/useRetryCount';
import { useServices } from 'src/hooks/useServices';

import { selectUserId } from './authSlice';
import { sendSessionRevocations } from './sessionRevocation';

/** Tells the server of each sign-out, and retries until it has answered, also after a restart. */
export function useSessionRevocations(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const userId = useAppSelector(selectUserId);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [isQueueEmpty, setIsQueueEmpty] = useState(true);
  const retryCount = useRetryCount(!isQueueEmpty);

  useEffect(() => {
    if (!isOnline) return;
    dispatch(sendSessionRevocations()).then(setIsQueueEmpty, crashReporter.captureException);
  }, [dispatch, crashReporter, userId, isForeground, isOnline, retryCount]);
}
