import type { UnknownAction } from '@reduxjs/toolkit';

import { isStorageFullError, STORAGE_FULL_MESSAGE } from 'src/features/records/errors';
import { readPendingChanges } from 'src/features/records/recordRepository';
import { selectPendingDeletionIds, waitingChangesCounted } from 'src/features/records/recordsSlice';
import { commitDeletions, loadRecords } from 'src/features/records/recordsThunks';
import {
  deleteTimebookDatabase,
  openTimebookDatabase,
} from 'src/features/records/timebookDatabase';
import { getErrorMessage, isApiError, UserFacingError } from 'src/services/apiError';
import type { DatabaseProvider } from 'src/services/database';
import type { AppThunk } from 'src/store/types';
import { createTaskQueue, type EnqueueTask } from 'src/utils/taskQueue';

import { createBackupApi } from './backupApi';
import {
  backupSummaryLoaded,
  selectIsBackupOn,
  selectWaitingChangeCount,
  syncFinished,
  syncProgressed,
  syncRequested,
  syncStarted,
} from './backupSlice';
import { AccountChangedError, BackupError } from './errors';
import { createKeyStore } from './keyStore';
import type { BackupContext } from './sync/context';
import { type KeyOperation, unlockBackup } from './sync/keyOperations';
import { readBackupSummary, synchronize } from './sync/synchronize';
import type { ReportProgress, SyncFailure } from './types';

const TRANSIENT_STATUSES = [408, 409, 429];

// Syncs and key operations on one device run one at a time.
const queuesByProvider = new WeakMap<DatabaseProvider, EnqueueTask>();

/** Dispatches unless the account has changed since the task was queued. */
type Publish = (action: UnknownAction) => void;

function enqueueBackupTask(
  task: (context: BackupContext, publish: Publish) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { databases, httpClient, secureStorage, getRandomBytes }) => {
    const { userId } = getState().auth;
    if (!userId) throw new AccountChangedError();
    const isSignedIn = (): boolean => getState().auth.userId === userId;
    const enqueueTask = queuesByProvider.get(databases) ?? createTaskQueue();
    queuesByProvider.set(databases, enqueueTask);

    return enqueueTask(async () => {
      if (!isSignedIn()) throw new AccountChangedError();
      const context: BackupContext = {
        userId,
        api: createBackupApi(httpClient, userId, isSignedIn),
        database: await openTimebookDatabase(databases, userId),
        keyStore: createKeyStore(secureStorage, userId),
        getRandomBytes,
      };
      await task(context, (action) => isSignedIn() && dispatch(action));
    });
  };
}

async function publishSummary(context: BackupContext, publish: Publish): Promise<void> {
  publish(backupSummaryLoaded(await readBackupSummary(context)));
  const { waitingChangeCount } = await context.database.runTransaction(readPendingChanges);
  publish(waitingChangesCounted(waitingChangeCount));
}

function toSyncFailure(error: unknown): SyncFailure {
  if (isStorageFullError(error)) return { isTransient: false, message: STORAGE_FULL_MESSAGE };
  const isTransient =
    isApiError(error) &&
    (error.status === null || error.status >= 500 || TRANSIENT_STATUSES.includes(error.status));
  return { isTransient, message: getErrorMessage(error) };
}

/** Runs one sync. Resolves to its failure, or to null after a success. */
export function syncTimebook(): AppThunk<Promise<SyncFailure | null>> {
  return async (dispatch, getState, { crashReporter }) => {
    const { userId } = getState().auth;
    let failure: SyncFailure | null = null;
    try {
      await dispatch(
        enqueueBackupTask(async (context, publish) => {
          let haveRecordsChanged = false;
          publish(syncStarted());
          await publishSummary(context, publish);
          try {
            await synchronize(context, {
              onProgress: (progress) => publish(syncProgressed(progress)),
              onRecordsChanged: () => (haveRecordsChanged = true),
            });
          } finally {
            // One reload for the whole sync: one per page would make a restore quadratic.
            if (haveRecordsChanged) await dispatch(loadRecords());
            await publishSummary(context, publish);
          }
        }),
      );
    } catch (error) {
      const isExpected = error instanceof UserFacingError || isStorageFullError(error);
      if (!isExpected) crashReporter.captureException(error);
      failure = toSyncFailure(error);
    }
    if (getState().auth.userId === userId) dispatch(syncFinished(failure));
    return failure;
  };
}

/** Runs an operation of `keyOperations.ts`, then requests a sync. */
export function runKeyOperation(
  operation: KeyOperation,
  passphrase: string,
  onProgress?: ReportProgress,
): AppThunk<Promise<void>> {
  return enqueueBackupTask(async (context, publish) => {
    try {
      await operation(context, { userId: context.userId, passphrase, onProgress });
    } finally {
      await publishSummary(context, publish);
    }
    publish(syncRequested());
  });
}

/** Deletes the signed-in account's keys, database and CSV exports from this device. */
export function eraseLocalTimebook(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { databases, files }) =>
    dispatch(
      enqueueBackupTask(async ({ keyStore, userId }) => {
        files.deleteSharedFiles();
        await keyStore.deleteKey();
        await deleteTimebookDatabase(databases, userId);
      }),
    );
}

/** Erases the local timebook only if the passphrase is right and the cloud copy lacks nothing. */
export function eraseBackedUpTimebook(
  passphrase: string,
  onProgress?: ReportProgress,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(runKeyOperation(unlockBackup, passphrase, onProgress));
    await dispatch(commitDeletions(selectPendingDeletionIds(getState())));
    const failure = await dispatch(syncTimebook());
    if (failure) throw new BackupError(failure.message);
    if (!selectIsBackupOn(getState()) || selectWaitingChangeCount(getState()) > 0) {
      throw new BackupError('Some changes could not be backed up, so nothing was removed.');
    }
    await dispatch(eraseLocalTimebook());
  };
}
