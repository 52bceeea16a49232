// The device's position in the cloud copy. Each function runs in the caller's transaction.

import type { CloudCopy } from 'src/api/generated';
import type { SqlExecutor } from 'src/services/database';

import type { CloudCopyReference } from '../types';

export interface SyncState {
  cloudKeyId: string | null;
  cloudShiftCount: number;
  keyId: string | null;
  epoch: string | null;
  cursor: number;
  lastSyncedAt: number | null;
  unreadableCount: number;
}

export async function readSyncState(transaction: SqlExecutor): Promise<SyncState> {
  const [state] = await transaction.query<SyncState>(
    `SELECT cloud_key_id AS cloudKeyId, cloud_shift_count AS cloudShiftCount, key_id AS keyId,
       epoch, cursor, last_synced_at AS lastSyncedAt,
       (SELECT COUNT(*) FROM unreadable_records) AS unreadableCount
     FROM sync_state`,
  );
  if (!state) throw new Error('sync_state must have 1 row, got 0');
  return state;
}

/** Counts the shifts on this device that have been through a sync. It scans the whole table. */
export async function countSyncedShifts(transaction: SqlExecutor): Promise<number> {
  const [row] = await transaction.query<{ count: number }>(
    "SELECT COUNT(*) AS count FROM visible_records WHERE record_type = 'shift' AND updated_at > 0",
  );
  return row?.count ?? 0;
}

export async function writeCloudCopy(
  transaction: SqlExecutor,
  cloudCopy: CloudCopy | null,
): Promise<void> {
  await transaction.query('UPDATE sync_state SET cloud_key_id = ?, cloud_shift_count = ?', [
    cloudCopy?.key.keyId ?? null,
    cloudCopy?.shiftCount ?? 0,
  ]);
}

/** Forgets what the server was known to hold, so that everything is pulled and pushed again. */
export async function startEpoch(
  transaction: SqlExecutor,
  { keyId, epoch }: CloudCopyReference,
): Promise<void> {
  // No app update can decrypt a record of a discarded key.
  await transaction.query(
    'DELETE FROM unreadable_records WHERE (SELECT key_id FROM sync_state) IS NOT ?',
    [keyId],
  );
  await transaction.query('UPDATE records SET is_dirty = TRUE');
  await transaction.query(
    'UPDATE sync_state SET key_id = ?, epoch = ?, cursor = 0, last_synced_at = NULL',
    [keyId, epoch],
  );
}

/** Moves the cursor to `toCursor` if it is at `fromCursor`. */
export async function advanceCursor(
  transaction: SqlExecutor,
  fromCursor: number,
  toCursor: number,
): Promise<void> {
  await transaction.query('UPDATE sync_state SET cursor = ? WHERE cursor = ?', [
    toCursor,
    fromCursor,
  ]);
}

export async function writeLastSyncedAt(transaction: SqlExecutor): Promise<void> {
  await transaction.query('UPDATE sync_state SET last_synced_at = ?', [Date.now()]);
}
