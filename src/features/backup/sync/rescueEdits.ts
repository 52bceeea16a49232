// A deletion by a worker beats any edit. A deletion by sync, of an exact copy, must not: another
// device may have edited that copy in the meantime.

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SqlExecutor } from 'src/services/database';

import type { RecordVersion } from '../types';

/** The same on every device, so that two devices that rescue one edit create one record. */
export function deriveRescuedId(id: string): string {
  const digest = bytesToHex(sha256(utf8ToBytes(id)));
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, '$1-$2-$3-$4-$5');
}

/**
 * Gives a new id to each local record that is newer than the copy which one of `serverVersions`
 * deletes. It is then an ordinary duplicate. Call this before `serverVersions` are merged.
 */
export async function rescueEditedCopies(
  transaction: SqlExecutor,
  serverVersions: readonly RecordVersion[],
): Promise<void> {
  const rows = serverVersions.flatMap(({ id, copyUpdatedAt }) =>
    copyUpdatedAt ? [[id, copyUpdatedAt, deriveRescuedId(id)]] : [],
  );
  if (rows.length === 0) return;
  await transaction.query(
    `INSERT INTO records (id, record_type, updated_at, content, natural_key, is_dirty)
     SELECT value ->> 2, record_type, updated_at, json_set(content, '$.id', value ->> 2),
       natural_key, TRUE
     FROM json_each(?) JOIN visible_records ON visible_records.id = value ->> 0
     WHERE updated_at > value ->> 1
     ON CONFLICT (id) DO UPDATE SET
       updated_at = excluded.updated_at, content = excluded.content,
       natural_key = excluded.natural_key, is_dirty = TRUE
     WHERE content IS NOT NULL AND excluded.updated_at > updated_at`,
    [JSON.stringify(rows)],
  );
}
