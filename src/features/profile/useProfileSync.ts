import { useEffect, useState } from 'react';

import { api } from 'src/api/generated';
import { showErrorToast } from 'src/components/Toast';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useRetryCount } from 'src/hooks/useRetryCount';
import { createTaskQueue } from 'src/utils/taskQueue';

import { selectPendingProfileChanges, sendProfileChanges } from './profileState';

/** Keeps the cached profile fresh, and sends unsent changes until the server has answered. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  useCachedQuery(api.endpoints.getProfile, undefined);
  const pendingChanges = useAppSelector(selectPendingProfileChanges);
  const hasValidSession = useAppSelector(selectHasValidSession);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldSend = pendingChanges !== null && hasValidSession;
  const retryCount = useRetryCount(shouldSend);
  // One request at a time, so that an older change cannot arrive after a newer one.
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    if (shouldSend) enqueueTask(() => dispatch(sendProfileChanges())).catch(showErrorToast);
  }, [dispatch, enqueueTask, shouldSend, pendingChanges, isOnline, isForeground, retryCount]);
}
