// Each function runs in the caller's transaction. Lists of rows are bound as one JSON parameter,
// because a call into the native module per row is too slow for an import or a restore.

import type { SqlExecutor } from 'src/services/database';

import { getNaturalKey } from './duplicates';
import { RecordsStorageError } from './errors';
import type { PayStub, RecordContent, RecordType, Shift } from './types';

const WRITE_CHUNK_SIZE = 500;

export interface RecordsSnapshot {
  shifts: Shift[];
  payStubs: PayStub[];
}

export interface PendingChanges {
  /** Records whose latest change the cloud copy lacks. */
  waitingChangeCount: number;
  /** Deleted shifts that can still be brought back. */
  pendingDeletionIds: string[];
}

export async function readRecords(transaction: SqlExecutor): Promise<RecordsSnapshot> {
  return {
    shifts: await readContents<Shift>(transaction, 'shift'),
    payStubs: await readContents<PayStub>(transaction, 'payStub'),
  };
}

async function readContents<Content>(
  transaction: SqlExecutor,
  recordType: RecordType,
): Promise<Content[]> {
  const [row] = await transaction.query<{ contents: string }>(
    'SELECT json_group_array(json(content)) AS contents FROM visible_records WHERE record_type = ?',
    [recordType],
  );
  return row ? JSON.parse(row.contents) : [];
}

/** Runs after every edit, so each query reads a partial index instead of the table. */
export async function readPendingChanges(transaction: SqlExecutor): Promise<PendingChanges> {
  const [row] = await transaction.query<{ count: number }>(
    'SELECT COUNT(*) AS count FROM records WHERE is_dirty',
  );
  const pendingRows = await transaction.query<{ id: string; isDirty: number }>(
    'SELECT id, is_dirty AS isDirty FROM records WHERE is_deletion_pending',
  );
  return {
    waitingChangeCount: (row?.count ?? 0) + pendingRows.filter(({ isDirty }) => !isDirty).length,
    pendingDeletionIds: pendingRows.map(({ id }) => id),
  };
}

/** Inserts or updates `contents` and marks them dirty. Rejects if an id has a tombstone. */
export async function writeRecords(
  transaction: SqlExecutor,
  recordType: RecordType,
  contents: readonly RecordContent[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < contents.length; startIndex += WRITE_CHUNK_SIZE) {
    const rows = contents
      .slice(startIndex, startIndex + WRITE_CHUNK_SIZE)
      .map((content) => [content.id, JSON.stringify(content), getNaturalKey(content)]);
    const writtenRows = await transaction.query(
      `INSERT INTO records (id, content, natural_key, record_type, edited_at, is_dirty)
       SELECT value ->> 0, value ->> 1, value ->> 2, ?, ?, TRUE FROM json_each(?) WHERE TRUE
       ON CONFLICT (id) DO UPDATE SET
         content = excluded.content, natural_key = excluded.natural_key,
         edited_at = excluded.edited_at, is_dirty = TRUE, is_deletion_pending = FALSE
       WHERE content IS NOT NULL
       RETURNING id`,
      [recordType, Date.now(), JSON.stringify(rows)],
    );
    if (writtenRows.length < rows.length) {
      throw new RecordsStorageError(
        'This entry was deleted on another phone. Add it as a new one.',
      );
    }
    onProgress?.((startIndex + rows.length) / contents.length);
  }
}

export async function writeTombstones(
  transaction: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  await transaction.query(
    `UPDATE records
     SET content = NULL, natural_key = NULL, edited_at = ?, is_dirty = TRUE,
       is_deletion_pending = FALSE
     WHERE id IN (SELECT value FROM json_each(?)) AND content IS NOT NULL`,
    [Date.now(), JSON.stringify(ids)],
  );
}

export async function markDeletionPending(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.query(
    'UPDATE records SET is_deletion_pending = TRUE WHERE id = ? AND content IS NOT NULL',
    [id],
  );
}

/** Returns the shift, or null if it has become a tombstone. */
export async function cancelPendingDeletion(
  transaction: SqlExecutor,
  id: string,
): Promise<Shift | null> {
  const [row] = await transaction.query<{ content: string }>(
    `UPDATE records SET is_deletion_pending = FALSE
     WHERE id = ? AND content IS NOT NULL RETURNING content`,
    [id],
  );
  return row ? JSON.parse(row.content) : null;
}

/** Turns those of `ids` whose deletion is still pending into tombstones. */
export async function commitPendingDeletions(
  transaction: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  const { pendingDeletionIds } = await readPendingChanges(transaction);
  await writeTombstones(
    transaction,
    pendingDeletionIds.filter((id) => ids.includes(id)),
  );
}

/**
 * Writes `chosen` to the lowest of `ids` that is still its duplicate and deletes the others.
 * Every device keeps the same id, so two devices that choose differently never delete both.
 */
export async function mergeDuplicates(
  transaction: SqlExecutor,
  recordType: RecordType,
  ids: readonly string[],
  chosen: RecordContent,
): Promise<void> {
  const rows = await transaction.query<{ id: string }>(
    'SELECT id FROM visible_records WHERE natural_key = ? ORDER BY id',
    [getNaturalKey(chosen)],
  );
  const [lowestId, ...otherIds] = rows.map(({ id }) => id).filter((id) => ids.includes(id));
  if (!lowestId) return;
  await writeRecords(transaction, recordType, [{ ...chosen, id: lowestId }]);
  await writeTombstones(transaction, otherIds);
}
