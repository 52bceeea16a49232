import type { SqlExecutor } from 'src/services/database';
import type { AppThunk } from 'src/store/types';

import { isStorageFullError, RecordsStorageError, STORAGE_FULL_MESSAGE } from './errors';
import {
  cancelPendingDeletion,
  commitPendingDeletions,
  markDeletionPending,
  mergeDuplicates,
  readPendingChanges,
  readRecords,
  writeRecords,
  writeTombstones,
} from './recordRepository';
import {
  type RecordsChange,
  recordsEdited,
  recordsLoaded,
  recordsLoadFailed,
  recordsLoadStarted,
} from './recordsSlice';
import { openTimebookDatabase } from './timebookDatabase';
import type { PayStub, Shift } from './types';

export const UNDO_TIMEOUT_MS = 8_000;

/** Resolves once the change is committed and in the store. Rejects with `RecordsStorageError`. */
type RecordsEdit = AppThunk<Promise<RecordsChange>>;

/** Copies the account's database into the store. A failure sets the load status. */
export function loadRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { databases, crashReporter }) => {
    const { userId } = getState().auth;
    if (!userId) return;

    dispatch(recordsLoadStarted());
    try {
      const database = await openTimebookDatabase(databases, userId);
      const snapshot = await database.runTransaction(async (transaction) => ({
        ...(await readRecords(transaction)),
        ...(await readPendingChanges(transaction)),
      }));
      if (getState().auth.userId === userId) dispatch(recordsLoaded(snapshot));
    } catch (error) {
      crashReporter.captureException(error);
      if (getState().auth.userId === userId) dispatch(recordsLoadFailed());
    }
  };
}

function editRecords(edit: (transaction: SqlExecutor) => Promise<RecordsChange>): RecordsEdit {
  return async (dispatch, getState, { databases, crashReporter }) => {
    const { userId } = getState().auth;
    if (!userId) throw new RecordsStorageError('Sign in again to change your timebook.');

    let change;
    try {
      const database = await openTimebookDatabase(databases, userId);
      change = await database.runTransaction(async (transaction) => ({
        ...(await edit(transaction)),
        ...(await readPendingChanges(transaction)),
      }));
    } catch (error) {
      if (error instanceof RecordsStorageError) throw error;
      if (isStorageFullError(error)) throw new RecordsStorageError(STORAGE_FULL_MESSAGE);
      crashReporter.captureException(error);
      throw new RecordsStorageError('That could not be saved on this phone. Try again.');
    }
    if (getState().auth.userId === userId) dispatch(recordsEdited(change));
    return change;
  };
}

/**
 * Also commits the pending deletions. Otherwise another phone could get a deleted shift beside its
 * identical replacement and delete the replacement as a copy, which would leave neither.
 */
export function saveShifts(
  shifts: readonly Shift[],
  onProgress?: (fraction: number) => void,
): RecordsEdit {
  return editRecords(async (transaction) => {
    await writeRecords(transaction, 'shift', shifts, onProgress);
    const { pendingDeletionIds } = await readPendingChanges(transaction);
    await writeTombstones(transaction, pendingDeletionIds);
    return { shifts };
  });
}

export function saveShift(shift: Shift): RecordsEdit {
  return saveShifts([shift]);
}

export function savePayStub(payStub: PayStub): RecordsEdit {
  return editRecords(async (transaction) => {
    await writeRecords(transaction, 'payStub', [payStub]);
    return { payStubs: [payStub] };
  });
}

export function deletePayStub(id: string): RecordsEdit {
  return editRecords(async (transaction) => {
    await writeTombstones(transaction, [id]);
    return { removedIds: [id] };
  });
}

/** Hides the shift. `useRecordsLifecycle` makes it a tombstone after `UNDO_TIMEOUT_MS`. */
export function deleteShift(id: string): RecordsEdit {
  return editRecords(async (transaction) => {
    await markDeletionPending(transaction, id);
    return { removedIds: [id] };
  });
}

/** Resolves to false if the shift has become a tombstone. */
export function undoDeleteShift(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { shifts } = await dispatch(
      editRecords(async (transaction) => {
        const shift = await cancelPendingDeletion(transaction, id);
        return shift ? { shifts: [shift] } : {};
      }),
    );
    return shifts !== undefined;
  };
}

export function commitDeletions(ids: readonly string[]): RecordsEdit {
  return editRecords(async (transaction) => {
    await commitPendingDeletions(transaction, ids);
    return {};
  });
}

export function resolveDuplicateShifts(duplicates: readonly Shift[], chosen: Shift): RecordsEdit {
  const ids = duplicates.map(({ id }) => id);
  return editRecords(async (transaction) => {
    await mergeDuplicates(transaction, 'shift', ids, chosen);
    const { shifts } = await readRecords(transaction);
    return { removedIds: ids, shifts: shifts.filter(({ id }) => ids.includes(id)) };
  });
}
