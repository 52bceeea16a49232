import type { BackupOverview, CloudCopy } from 'src/api/generated';

import { hasErrorCode } from '../errors';
import type { BackupSummary, CloudCopyReference, DeviceKey } from '../types';
import type { BackupContext } from './context';
import { resolveTrivialDuplicates } from './resolveDuplicates';
import {
  countSyncedShifts,
  readSyncState,
  startEpoch,
  writeCloudCopy,
  writeLastSyncedAt,
} from './syncState';
import {
  pullRecords,
  pushRecords,
  storeServerRecords,
  type SyncListener,
  type SyncRun,
} from './transferRecords';
import { readUnreadableRecords, timestampEdits } from './versionRepository';

export function getReference({ key, epoch }: CloudCopy): CloudCopyReference {
  return { keyId: key.keyId, epoch };
}

/** Asks the server for its cloud copy, and remembers the answer for `readBackupSummary`. */
export async function fetchOverview({ api, database }: BackupContext): Promise<BackupOverview> {
  const overview = await api.getBackup();
  await database.runTransaction((transaction) => writeCloudCopy(transaction, overview.cloudCopy));
  return overview;
}

export async function readBackupSummary(context: BackupContext): Promise<BackupSummary> {
  const deviceKeyId = (await context.keyStore.readKey())?.backupKey.keyId ?? null;
  const state = await context.database.runTransaction(readSyncState);
  const isLocked = state.cloudKeyId !== null && state.cloudKeyId !== deviceKeyId;
  const isRestorePending = state.cloudShiftCount > 0 && (isLocked || state.lastSyncedAt === null);
  const missingShiftCount = isRestorePending
    ? state.cloudShiftCount - (await context.database.runTransaction(countSyncedShifts))
    : 0;

  return {
    mode: isLocked ? 'locked' : deviceKeyId ? 'on' : 'off',
    lastSyncedAt: state.keyId === deviceKeyId ? state.lastSyncedAt : null,
    cloudShiftCount: state.cloudShiftCount,
    lockedShiftCount: Math.max(0, missingShiftCount),
    unreadableCount: state.unreadableCount,
  };
}

/** Pulls, then pushes. While backup is off or locked it only refreshes the summary. */
export async function synchronize(context: BackupContext, listener: SyncListener): Promise<void> {
  try {
    await attemptSync(context, listener);
  } catch (error) {
    if (!hasErrorCode(error, 'backup_changed')) throw error;
    await attemptSync(context, listener);
  }
}

async function attemptSync(context: BackupContext, listener: SyncListener): Promise<void> {
  const { api, database, userId } = context;
  const deviceKey = await context.keyStore.readKey();
  let overview = await fetchOverview(context);
  if (!deviceKey) return;
  if (!overview.cloudCopy) {
    // The server was restored to a time before backup was turned on.
    await api.createBackup({ userId, key: deviceKey.backupKey });
    overview = await fetchOverview(context);
  }
  const { cloudCopy, serverTime } = overview;
  if (cloudCopy?.key.keyId !== deviceKey.backupKey.keyId) return;

  const run: SyncRun = {
    ...context,
    ...listener,
    dataKey: deviceKey.dataKey,
    reference: getReference(cloudCopy),
    getServerTime: createServerClock(serverTime),
  };
  await reconcileWrappedKey(context, deviceKey, cloudCopy);
  const cursor = await reconcileEpoch(context, cloudCopy);

  // An app update can make these readable.
  await storeServerRecords(run, await database.runTransaction(readUnreadableRecords));
  await pullRecords(run, cursor, cloudCopy.sequence);
  const hasResolvedDuplicates = await database.runTransaction(async (transaction) => {
    await timestampEdits(transaction, run.getServerTime());
    return resolveTrivialDuplicates(transaction);
  });
  if (hasResolvedDuplicates) listener.onRecordsChanged();
  await pushRecords(run);
  await database.runTransaction(writeLastSyncedAt);
}

/** Counts from `serverTime` on the monotonic clock, which a change of the phone's time leaves alone. */
function createServerClock(serverTime: number): () => number {
  const startedAt = performance.now();
  return () => serverTime + Math.round(performance.now() - startedAt);
}

/** The later passphrase stands, also after the server was restored to an earlier one. */
async function reconcileWrappedKey(
  { api, keyStore }: BackupContext,
  { dataKey, backupKey }: DeviceKey,
  cloudCopy: CloudCopy,
): Promise<void> {
  if (backupKey.revision > cloudCopy.key.revision) {
    await api.replaceBackupKey({ ...getReference(cloudCopy), key: backupKey });
  } else if (backupKey.wrappedKey !== cloudCopy.key.wrappedKey) {
    await keyStore.writeKey({ dataKey, backupKey: cloudCopy.key });
  }
}

/** Returns the cursor to pull from. */
function reconcileEpoch({ database }: BackupContext, cloudCopy: CloudCopy): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const { epoch, cursor } = await readSyncState(transaction);
    // A cursor past the end reveals a restore that was not followed by a new epoch.
    if (epoch === cloudCopy.epoch && cursor <= cloudCopy.sequence) return cursor;
    await startEpoch(transaction, getReference(cloudCopy));
    return 0;
  });
}
