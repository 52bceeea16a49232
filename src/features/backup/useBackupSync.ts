import { useEffect, useRef } from 'react';

import { selectHasValidSession } from 'src/features/auth/authSlice';
import { selectEditCount } from 'src/features/records/recordsSlice';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';

import { selectSyncRequestCount } from './backupSlice';
import { syncTimebook } from './backupThunks';
import { createSyncScheduler, type SyncScheduler } from './sync/scheduler';

/**
 * Syncs at start, after an edit, when another device has pushed, and when the session, the network
 * or the foreground state changes. Leaving the foreground counts: it is the last chance to push.
 */
export function useBackupSync(): void {
  const dispatch = useAppDispatch();
  const editCount = useAppSelector(selectEditCount);
  const syncRequestCount = useAppSelector(selectSyncRequestCount);
  const hasValidSession = useAppSelector(selectHasValidSession);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const schedulerRef = useRef<SyncScheduler>(null);

  useEffect(() => {
    const scheduler = createSyncScheduler(async () => (await dispatch(syncTimebook())) === null);
    schedulerRef.current = scheduler;
    return scheduler.stop;
  }, [dispatch]);

  useEffect(() => {
    schedulerRef.current?.requestSync();
  }, [editCount, syncRequestCount, hasValidSession, isOnline, isForeground]);
}
