import type { EncryptedRecord } from 'src/api/generated';
import { readPendingChanges } from 'src/features/records/recordRepository';
import type { SqlExecutor } from 'src/services/database';

import { decryptRecords, encryptRecord } from '../crypto/records';
import { hasErrorCode } from '../errors';
import type { CloudCopyReference, SyncProgress } from '../types';
import type { BackupContext } from './context';
import { rescueEditedCopies } from './rescueEdits';
import { advanceCursor } from './syncState';
import {
  markVersionsPushed,
  mergeServerRecords,
  readDirtyVersions,
  timestampEdits,
} from './versionRepository';

const PUSH_BATCH_SIZE = 100;

export interface SyncListener {
  /** Called only for a transfer that spans several requests. */
  onProgress(progress: SyncProgress): void;
  /** Called when sync has changed, or may have changed, the contents of the database. */
  onRecordsChanged(): void;
}

/** What one sync knows once the key and the epoch agree with the server's. */
export interface SyncRun extends BackupContext, SyncListener {
  dataKey: Uint8Array;
  reference: CloudCopyReference;
  getServerTime(): number;
}

/** Decrypts and merges `records`, in one transaction with `updateSyncState`. */
export async function storeServerRecords(
  run: SyncRun,
  records: readonly EncryptedRecord[],
  updateSyncState?: (transaction: SqlExecutor) => Promise<void>,
): Promise<{ hasRescuedEdits: boolean }> {
  const decrypted = decryptRecords(run, records);
  const result = await run.database.runTransaction(async (transaction) => {
    await updateSyncState?.(transaction);
    await timestampEdits(transaction, run.getServerTime());
    const hasRescuedEdits = await rescueEditedCopies(transaction, decrypted.versions);
    await mergeServerRecords(transaction, decrypted);
    return { hasRescuedEdits };
  });
  if (decrypted.versions.length > 0) run.onRecordsChanged();
  return result;
}

/** Pulls page by page. Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullRecords(
  run: SyncRun,
  startCursor: number,
  expectedEndCursor: number,
): Promise<void> {
  let cursor = startCursor;
  let hasMore = startCursor < expectedEndCursor;
  while (hasMore) {
    const page = await run.api.pullRecords({ ...run.reference, cursor });
    await storeServerRecords(run, page.records, (transaction) =>
      advanceCursor(transaction, cursor, page.cursor),
    );
    ({ cursor, hasMore } = page);
    if (hasMore) {
      const fraction = (cursor - startCursor) / (expectedEndCursor - startCursor);
      run.onProgress({ direction: 'restore', fraction: Math.min(fraction, 1) });
    }
  }
}

export async function pushRecords(run: SyncRun): Promise<void> {
  try {
    await pushDirtyRecords(run, { tombstonesOnly: false });
  } catch (error) {
    // Deletions make room in a full cloud copy, so a refused batch must not hold them back.
    if (hasErrorCode(error, 'record_limit')) await pushDirtyRecords(run, { tombstonesOnly: true });
    throw error;
  }
}

async function pushDirtyRecords(
  run: SyncRun,
  { tombstonesOnly }: { tombstonesOnly: boolean },
): Promise<void> {
  const { waitingChangeCount } = await run.database.runTransaction(readPendingChanges);
  let pushedCount = 0;
  // Paging by id ends even if a record stays dirty, as one does that loses to an unreadable record.
  let afterId = '';

  for (;;) {
    const versions = await run.database.runTransaction(async (transaction) => {
      await timestampEdits(transaction, run.getServerTime());
      return readDirtyVersions(transaction, { afterId, limit: PUSH_BATCH_SIZE, tombstonesOnly });
    });
    const lastVersion = versions.at(-1);
    if (!lastVersion) return;

    const records = versions.map((version) => encryptRecord(run, version, run.getRandomBytes));
    const result = await run.api.pushRecords({ ...run.reference, records });
    const rejectedIds = new Set(result.winners.map(({ id }) => id));
    const acceptedVersions = versions.filter(({ id }) => !rejectedIds.has(id));
    const { hasRescuedEdits } = await storeServerRecords(
      run,
      result.winners,
      async (transaction) => {
        await markVersionsPushed(transaction, acceptedVersions);
        await advanceCursor(transaction, result.previousSequence, result.sequence);
      },
    );

    // A rescued edit has a new id, which can sort before this batch.
    afterId = hasRescuedEdits ? '' : lastVersion.id;
    pushedCount += versions.length;
    if (pushedCount < waitingChangeCount && versions.length === PUSH_BATCH_SIZE) {
      run.onProgress({ direction: 'upload', fraction: pushedCount / waitingChangeCount });
    }
  }
}
