import { useEffect, useState } from 'react';

import { api } from 'src/api/generated';
import { showErrorToast } from 'src/components/Toast';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { createTaskQueue } from 'src/utils/taskQueue';

import { selectPendingProfileChanges, sendProfileChanges } from './profileState';

/** Keeps the cached profile fresh, and sends unsent changes whenever the server has answered. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const { fulfilledTimeStamp } = useCachedQuery(api.endpoints.getProfile, undefined);
  const pendingChanges = useAppSelector(selectPendingProfileChanges);
  // One request at a time, so that an older change cannot arrive after a newer one.
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    if (pendingChanges) enqueueTask(() => dispatch(sendProfileChanges())).catch(showErrorToast);
  }, [dispatch, enqueueTask, pendingChanges, fulfilledTimeStamp]);
}
