import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { argon2idAsync } from '@noble/hashes/argon2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { BackupKey } from 'src/api/generated';

import { BackupError, WrongPassphraseError } from '../errors';
import type { DeviceKey, GetRandomBytes, ReportProgress } from '../types';
import { decryptBytes, encryptBytes } from './aead';

export const MIN_PASSPHRASE_LENGTH = 10;

const KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 16;
const SALT_BYTE_COUNT = 16;
const MIN_MEMORY_KIB = 19 * 1024;
const MIN_PASS_COUNT = 2;
const MAX_COST_FACTOR = 8;
/** How long key derivation may hold the JavaScript thread before it yields. */
const TIME_SLICE_MS = 50;

type DerivationParameters = Pick<BackupKey, 'salt' | 'memoryKib' | 'passCount'>;

export interface PassphraseInput {
  userId: string;
  passphrase: string;
  onProgress?: ReportProgress;
}

export function isPassphraseLongEnough(passphrase: string): boolean {
  return [...passphrase.normalize('NFKC')].length >= MIN_PASSPHRASE_LENGTH;
}

/** Creates a random data key and wraps it under the passphrase. */
export function createDeviceKey(
  input: PassphraseInput,
  getRandomBytes: GetRandomBytes,
): Promise<DeviceKey> {
  const dataKey = getRandomBytes(KEY_BYTE_COUNT);
  const keyId = bytesToHex(getRandomBytes(KEY_ID_BYTE_COUNT));
  return wrapDataKey(input, { dataKey, keyId, revision: 1 }, getRandomBytes);
}

export async function wrapDataKey(
  input: PassphraseInput,
  { dataKey, keyId, revision }: { dataKey: Uint8Array; keyId: string; revision: number },
  getRandomBytes: GetRandomBytes,
): Promise<DeviceKey> {
  if (!isPassphraseLongEnough(input.passphrase)) {
    throw new RangeError(`passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`);
  }
  const parameters = {
    salt: toBase64(getRandomBytes(SALT_BYTE_COUNT)),
    memoryKib: MIN_MEMORY_KIB,
    passCount: MIN_PASS_COUNT,
  };
  const wrappingKey = await deriveWrappingKey(input, parameters);
  const associatedData = formatAssociatedData(input.userId, keyId);
  const wrappedKey = encryptBytes(wrappingKey, dataKey, associatedData, getRandomBytes);
  return { dataKey, backupKey: { keyId, revision, ...parameters, wrappedKey } };
}

/** Rejects with `WrongPassphraseError` if the passphrase does not decrypt `backupKey`. */
export async function unwrapDataKey(
  input: PassphraseInput,
  backupKey: BackupKey,
): Promise<DeviceKey> {
  if (!hasAcceptableCost(backupKey)) {
    throw new BackupError('This backup’s security settings aren’t supported. Update Tideflats.');
  }
  const wrappingKey = await deriveWrappingKey(input, backupKey);
  const associatedData = formatAssociatedData(input.userId, backupKey.keyId);
  try {
    return { dataKey: decryptBytes(wrappingKey, backupKey.wrappedKey, associatedData), backupKey };
  } catch {
    throw new WrongPassphraseError();
  }
}

// The parameters come from the server, which must not be able to weaken or stall the derivation.
function hasAcceptableCost({ memoryKib, passCount }: DerivationParameters): boolean {
  const costFactors = [memoryKib / MIN_MEMORY_KIB, passCount / MIN_PASS_COUNT];
  return costFactors.every((factor) => factor >= 1 && factor <= MAX_COST_FACTOR);
}

function formatAssociatedData(userId: string, keyId: string): string {
  return `tideflats-key|${userId}|${keyId}`;
}

function deriveWrappingKey(
  { passphrase, onProgress }: PassphraseInput,
  { salt, memoryKib, passCount }: DerivationParameters,
): Promise<Uint8Array> {
  let reportedPercent = 0;
  return argon2idAsync(passphrase.normalize('NFKC'), fromBase64(salt), {
    m: memoryKib,
    t: passCount,
    p: 1,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: TIME_SLICE_MS,
    // The library reports about 10,000 times.
    onProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (percent > reportedPercent) onProgress?.(percent / 100);
      reportedPercent = percent;
    },
  });
}
