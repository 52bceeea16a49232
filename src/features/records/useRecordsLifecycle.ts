import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from 'src/hooks/redux';

import { selectPendingDeletionIds } from './recordsSlice';
import { commitDeletions, loadRecords, UNDO_TIMEOUT_MS } from './recordsThunks';

/** Loads the signed-in account's timebook, and makes deletions final when their undo lapses. */
export function useRecordsLifecycle(): void {
  const dispatch = useAppDispatch();
  const pendingDeletionIds = useAppSelector(selectPendingDeletionIds);

  useEffect(() => {
    void dispatch(loadRecords());
  }, [dispatch]);

  useEffect(() => {
    if (pendingDeletionIds.length === 0) return;
    const timer = setTimeout(() => {
      // After a failure the shifts stay hidden and pending, and the next edit or start retries.
      dispatch(commitDeletions(pendingDeletionIds)).catch(() => undefined);
    }, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, pendingDeletionIds]);
}
