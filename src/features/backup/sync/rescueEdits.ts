// A deletion by a worker beats any edit. A deletion by sync, of an exact copy, must not: another
// device may have edited that copy in the meantime.

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { getNaturalKey } from 'src/features/records/duplicates';
import type { SqlExecutor } from 'src/services/database';

import type { RecordVersion } from '../types';
import { isLiveVersion, type LiveVersion, readVersions } from './versionRepository';

/** The same on every device, so that two devices that rescue one edit create one record. */
export function deriveRescuedId(id: string): string {
  const digest = bytesToHex(sha256(utf8ToBytes(id)));
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, '$1-$2-$3-$4-$5');
}

/**
 * Saves each edit that is newer than the copy which a tombstone deletes under a derived id, where it
 * is an ordinary duplicate. Returns true if a record changed. Call this before `serverVersions` are
 * merged.
 */
export async function rescueEditedCopies(
  transaction: SqlExecutor,
  serverVersions: readonly RecordVersion[],
): Promise<boolean> {
  const serverIds = serverVersions.map(({ id }) => id);
  const localVersions = await readVersions(transaction, serverIds);
  const edits = [
    ...findEditedCopies(localVersions, serverVersions),
    ...findEditedCopies(serverVersions, localVersions),
  ];
  if (edits.length === 0) return false;

  const rows = edits.map(({ id, recordType, updatedAt, content }) => {
    const rescuedId = deriveRescuedId(id);
    return [
      rescuedId,
      recordType,
      updatedAt,
      { ...content, id: rescuedId },
      getNaturalKey(content),
    ];
  });
  const writtenRows = await transaction.query(
    `INSERT INTO records (id, record_type, updated_at, content, natural_key, is_dirty)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, TRUE
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       updated_at = excluded.updated_at, content = excluded.content,
       natural_key = excluded.natural_key, is_dirty = TRUE
     WHERE content IS NOT NULL AND excluded.updated_at > updated_at
     RETURNING id`,
    [JSON.stringify(rows)],
  );
  return writtenRows.length > 0;
}

/** The live `versions` that are newer than the copy which one of `otherVersions` deletes. */
function findEditedCopies(
  versions: readonly RecordVersion[],
  otherVersions: readonly RecordVersion[],
): LiveVersion[] {
  const copyTimesById = new Map(otherVersions.map(({ id, copyUpdatedAt }) => [id, copyUpdatedAt]));
  return versions
    .filter(isLiveVersion)
    .filter(({ id, updatedAt }) => updatedAt > (copyTimesById.get(id) ?? Infinity));
}
