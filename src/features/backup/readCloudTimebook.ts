import type { CloudCopy } from 'src/api/generated';
import type { RecordsSnapshot } from 'src/features/records/recordRepository';

import { type PassphraseInput, unwrapDataKey } from './crypto/keys';
import { decryptRecords } from './crypto/records';
import type { BackupApi, RecordVersion } from './types';

/** The part of the progress that key derivation accounts for. */
const DERIVATION_FRACTION = 0.5;

interface CloudTimebookSource extends PassphraseInput, Pick<BackupApi, 'pullRecords'> {
  cloudCopy: CloudCopy;
}

export interface CloudTimebook extends RecordsSnapshot {
  unreadableCount: number;
}

/**
 * Downloads and decrypts a whole cloud copy without storing the key or the records. Duplicates are
 * included. Rejects with `WrongPassphraseError`, or with whatever `pullRecords` rejects with.
 */
export async function readCloudTimebook(source: CloudTimebookSource): Promise<CloudTimebook> {
  const { userId, passphrase, cloudCopy, pullRecords, onProgress } = source;
  const { dataKey } = await unwrapDataKey(
    { userId, passphrase, onProgress: (fraction) => onProgress?.(fraction * DERIVATION_FRACTION) },
    cloudCopy.key,
  );

  // A record that changes during the download appears again on a later page.
  const versionsById = new Map<string, RecordVersion | 'unreadable'>();
  const reference = { keyId: cloudCopy.key.keyId, epoch: cloudCopy.epoch };
  let cursor = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await pullRecords({ ...reference, cursor });
    const { versions, unreadableRecords } = decryptRecords({ userId, dataKey }, page.records);
    for (const version of versions) versionsById.set(version.id, version);
    for (const { id } of unreadableRecords) versionsById.set(id, 'unreadable');
    ({ cursor, hasMore } = page);
    const pulledFraction = cursor < cloudCopy.sequence ? cursor / cloudCopy.sequence : 1;
    onProgress?.(DERIVATION_FRACTION + (1 - DERIVATION_FRACTION) * pulledFraction);
  }

  const timebook: CloudTimebook = { shifts: [], payStubs: [], unreadableCount: 0 };
  for (const version of versionsById.values()) {
    if (version === 'unreadable') timebook.unreadableCount += 1;
    else if (version.content && 'payday' in version.content)
      timebook.payStubs.push(version.content);
    else if (version.content && 'date' in version.content) timebook.shifts.push(version.content);
  }
  return timebook;
}
