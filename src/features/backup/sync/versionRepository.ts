// Versions of records, as sync reads and writes them. Each function runs in the caller's transaction.

import type { EncryptedRecord } from 'src/api/generated';
import { getNaturalKey } from 'src/features/records/duplicates';
import { writeTombstones } from 'src/features/records/recordRepository';
import type { RecordContent } from 'src/features/records/types';
import type { SqlExecutor } from 'src/services/database';

import type { DecryptedRecords } from '../crypto/records';
import type { RecordVersion } from '../types';

export type LiveVersion = RecordVersion & { content: RecordContent };

type VersionRow = Omit<RecordVersion, 'content'> & { content: string | null };

const VERSION_COLUMNS = `id, record_type AS recordType, updated_at AS updatedAt, content,
  copy_updated_at AS copyUpdatedAt`;

export function isLiveVersion(version: RecordVersion): version is LiveVersion {
  return version.content !== null;
}

function parseVersionRow(row: VersionRow): RecordVersion {
  return { ...row, content: row.content === null ? null : JSON.parse(row.content) };
}

/**
 * Gives each new edit its `updated_at`: the time of the edit on the server's clock, never in the
 * server's future, and always after the version that it replaces. The value is stored, so that a
 * retried push cannot beat an edit made since the first attempt.
 */
export async function timestampEdits(transaction: SqlExecutor, serverTime: number): Promise<void> {
  await transaction.query(
    `UPDATE records SET updated_at = MAX(updated_at + 1, MIN(edited_at + ?, ?)), edited_at = NULL
     WHERE edited_at IS NOT NULL`,
    [serverTime - Date.now(), serverTime],
  );
}

/** The stored versions of `ids`, without shifts whose deletion is pending. */
export async function readVersions(
  transaction: SqlExecutor,
  ids: readonly string[],
): Promise<RecordVersion[]> {
  const rows = await transaction.query<VersionRow>(
    `SELECT ${VERSION_COLUMNS} FROM records
     WHERE id IN (SELECT value FROM json_each(?)) AND NOT is_deletion_pending`,
    [JSON.stringify(ids)],
  );
  return rows.map(parseVersionRow);
}

/** Dirty records with an id above `afterId`, by id. Call `timestampEdits` first. */
export async function readDirtyVersions(
  transaction: SqlExecutor,
  { afterId, limit, tombstonesOnly }: { afterId: string; limit: number; tombstonesOnly: boolean },
): Promise<RecordVersion[]> {
  const rows = await transaction.query<VersionRow>(
    `SELECT ${VERSION_COLUMNS} FROM records
     WHERE is_dirty AND id > ? AND (content IS NULL OR NOT ?) ORDER BY id LIMIT ?`,
    [afterId, Number(tombstonesOnly), limit],
  );
  return rows.map(parseVersionRow);
}

/** Clears the dirty flag of the records that have not changed since they were read as `versions`. */
export async function markVersionsPushed(
  transaction: SqlExecutor,
  versions: readonly RecordVersion[],
): Promise<void> {
  await transaction.query(
    `UPDATE records SET is_dirty = FALSE
     WHERE edited_at IS NULL
       AND (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
  await deleteUnreadableRecords(transaction, versions);
}

/**
 * Stores the server's versions that win their conflict: a deletion beats any edit, then the latest
 * `updated_at` wins, and a tie goes to the server. Call `timestampEdits` first.
 */
export async function mergeServerRecords(
  transaction: SqlExecutor,
  { versions, unreadableRecords }: DecryptedRecords,
): Promise<void> {
  const rows = versions.map(({ id, recordType, updatedAt, content, copyUpdatedAt }) => [
    id,
    recordType,
    updatedAt,
    content,
    content && getNaturalKey(content),
    copyUpdatedAt,
  ]);
  await transaction.query(
    `INSERT INTO records (id, record_type, updated_at, content, natural_key, copy_updated_at, is_dirty)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, FALSE
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       updated_at = excluded.updated_at, content = excluded.content,
       natural_key = excluded.natural_key, copy_updated_at = excluded.copy_updated_at,
       is_dirty = FALSE,
       is_deletion_pending = is_deletion_pending AND excluded.content IS NOT NULL
     WHERE (excluded.content IS NULL, excluded.updated_at) >= (content IS NULL, updated_at)`,
    [JSON.stringify(rows)],
  );
  await deleteUnreadableRecords(transaction, versions);
  await transaction.query(
    `INSERT OR REPLACE INTO unreadable_records (id, encrypted_record)
     SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(unreadableRecords)],
  );
}

export async function readUnreadableRecords(transaction: SqlExecutor): Promise<EncryptedRecord[]> {
  const rows = await transaction.query<{ json: string }>(
    'SELECT encrypted_record AS json FROM unreadable_records',
  );
  return rows.map(({ json }) => JSON.parse(json));
}

/** Visible records that share their natural key with another, by id. */
export async function readDuplicateVersions(transaction: SqlExecutor): Promise<RecordVersion[]> {
  const rows = await transaction.query<VersionRow>(
    `SELECT ${VERSION_COLUMNS} FROM visible_records
     WHERE natural_key IN (SELECT natural_key FROM records GROUP BY natural_key HAVING COUNT(*) > 1)
     ORDER BY id`,
  );
  return rows.map(parseVersionRow);
}

/** Deletes `ids` as exact copies of other records. Call `timestampEdits` first. */
export async function deleteCopies(
  transaction: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  await transaction.query(
    'UPDATE records SET copy_updated_at = updated_at WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  await writeTombstones(transaction, ids);
}

async function deleteUnreadableRecords(
  transaction: SqlExecutor,
  replacements: readonly RecordVersion[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM unreadable_records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(replacements.map(({ id }) => id))],
  );
}
