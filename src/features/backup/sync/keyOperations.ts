// What a worker does with a passphrase. Each leaves the records to the sync that follows it.

import type { CloudCopy } from 'src/api/generated';

import { createDeviceKey, type PassphraseInput, unwrapDataKey, wrapDataKey } from '../crypto/keys';
import { BackupError, hasErrorCode, WrongPassphraseError } from '../errors';
import type { DeviceKey } from '../types';
import type { BackupContext } from './context';
import { writeCloudCopy } from './syncState';
import { fetchOverview, getReference } from './synchronize';

export type KeyOperation = (context: BackupContext, input: PassphraseInput) => Promise<void>;

export const turnOnBackup: KeyOperation = async (context, input) => {
  const { cloudCopy } = await fetchOverview(context);
  if (cloudCopy) return joinExistingBackup(context, input);

  const deviceKey = await createDeviceKey(input, context.getRandomBytes);
  try {
    await context.api.createBackup({ userId: context.userId, key: deviceKey.backupKey });
  } catch (error) {
    if (!hasErrorCode(error, 'backup_changed')) throw error;
    return joinExistingBackup(context, input);
  }
  await adoptNewKey(context, deviceKey);
};

export const unlockBackup: KeyOperation = async (context, input) => {
  const cloudCopy = await fetchCloudCopy(context);
  await context.keyStore.writeKey(await unwrapDataKey(input, cloudCopy.key));
};

/** Needs the data key but not the old passphrase, so it also replaces a forgotten one. */
export const changePassphrase: KeyOperation = async (context, input) => {
  const cloudCopy = await fetchCloudCopy(context);
  const { dataKey, backupKey } = await readCurrentKey(context, cloudCopy);
  const revision = Math.max(backupKey.revision, cloudCopy.key.revision) + 1;
  const deviceKey = await wrapDataKey(
    input,
    { dataKey, keyId: backupKey.keyId, revision },
    context.getRandomBytes,
  );
  await context.api.replaceBackupKey({ ...getReference(cloudCopy), key: deviceKey.backupKey });
  await context.keyStore.writeKey(deviceKey);
};

/** Deletes the cloud copy and starts a new one. Every device keeps its records and uploads them. */
export const resetBackup: KeyOperation = async (context, input) => {
  const cloudCopy = await fetchCloudCopy(context);
  const deviceKey = await createDeviceKey(input, context.getRandomBytes);
  await context.api.resetBackup({ ...getReference(cloudCopy), key: deviceKey.backupKey });
  await adoptNewKey(context, deviceKey);
};

/** The backup was created by another phone, or by an attempt whose response was lost. */
async function joinExistingBackup(context: BackupContext, input: PassphraseInput): Promise<void> {
  try {
    await unlockBackup(context, input);
  } catch (error) {
    if (!(error instanceof WrongPassphraseError)) throw error;
    throw new BackupError(
      'Backup was already turned on from another phone. Use the passphrase chosen there.',
    );
  }
}

async function adoptNewKey(context: BackupContext, deviceKey: DeviceKey): Promise<void> {
  await context.keyStore.writeKey(deviceKey);
  // The remembered cloud copy predates this key, and would make the device read as locked.
  await context.database.runTransaction((transaction) => writeCloudCopy(transaction, null));
}

async function fetchCloudCopy(context: BackupContext): Promise<CloudCopy> {
  const { cloudCopy } = await fetchOverview(context);
  if (!cloudCopy) throw new BackupError('This account has no backup yet.');
  return cloudCopy;
}

async function readCurrentKey(context: BackupContext, cloudCopy: CloudCopy): Promise<DeviceKey> {
  const deviceKey = await context.keyStore.readKey();
  if (deviceKey?.backupKey.keyId !== cloudCopy.key.keyId) {
    throw new BackupError('Your backup was started again on another phone. Unlock it first.');
  }
  return deviceKey;
}
