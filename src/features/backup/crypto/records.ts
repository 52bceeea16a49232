import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import * as z from 'zod/mini';

import type { EncryptedRecord } from 'src/api/generated';
import { type RecordType, SHIFT_TYPES } from 'src/features/records/types';

import type { GetRandomBytes, RecordVersion } from '../types';
import { decryptBytes, encryptBytes } from './aead';

/** Raise this when a field is added, or an older app would drop the field on its next edit. */
const FORMAT_VERSION = 1;
const PADDING_BLOCK_SIZE = 128;
/** A space, which `JSON.parse` ignores. */
const PADDING_BYTE = 0x20;

const contentSchemas = {
  shift: z.object({
    date: z.iso.date(),
    shiftType: z.enum(SHIFT_TYPES),
    jobCode: z.string(),
    terminalId: z.nullable(z.string()),
    vesselName: z.nullable(z.string()),
    minutes: z.number(),
    otMinutes: z.number(),
    baseRateCents: z.nullable(z.number()),
    notes: z.nullable(z.string()),
  }),
  payStub: z.object({ payday: z.iso.date(), grossCents: z.number() }),
} satisfies Record<RecordType, unknown>;

const tombstoneSchema = z.nullable(z.object({ copyUpdatedAt: z.number() }));

export interface RecordKey {
  userId: string;
  dataKey: Uint8Array;
}

export interface DecryptedRecords {
  versions: RecordVersion[];
  /** Records that were altered, or written in a newer format. */
  unreadableRecords: EncryptedRecord[];
}

export function encryptRecord(
  { userId, dataKey }: RecordKey,
  { id, recordType, updatedAt, content, copyUpdatedAt }: RecordVersion,
  getRandomBytes: GetRandomBytes,
): EncryptedRecord {
  const header = { formatVersion: FORMAT_VERSION, id, recordType, updatedAt, deleted: !content };
  const tombstoneFields = copyUpdatedAt ? { copyUpdatedAt } : null;
  const fields = content ? { ...content, id: undefined } : tombstoneFields;
  const plaintext = padBytes(utf8fromString(JSON.stringify(fields)));
  const associatedData = formatAssociatedData(userId, header);
  return {
    ...header,
    ciphertext: encryptBytes(dataKey, plaintext, associatedData, getRandomBytes),
  };
}

export function decryptRecords(
  key: RecordKey,
  records: readonly EncryptedRecord[],
): DecryptedRecords {
  const result: DecryptedRecords = { versions: [], unreadableRecords: [] };
  for (const record of records) {
    const { id, recordType, updatedAt } = record;
    try {
      result.versions.push({ id, recordType, updatedAt, ...decryptContent(key, record) });
    } catch {
      // The error is dropped because a parser's message can quote the plaintext.
      result.unreadableRecords.push(record);
    }
  }
  return result;
}

function decryptContent(
  { userId, dataKey }: RecordKey,
  record: EncryptedRecord,
): Pick<RecordVersion, 'content' | 'copyUpdatedAt'> {
  if (record.formatVersion !== FORMAT_VERSION) {
    throw new RangeError(`formatVersion must be ${FORMAT_VERSION}, got ${record.formatVersion}`);
  }
  const plaintext = decryptBytes(dataKey, record.ciphertext, formatAssociatedData(userId, record));
  const fields: unknown = JSON.parse(utf8toString(plaintext));
  if (record.deleted) return { content: null, ...tombstoneSchema.parse(fields) };
  return { content: { id: record.id, ...contentSchemas[record.recordType].parse(fields) } };
}

export function formatAssociatedData(
  userId: string,
  { formatVersion, id, recordType, updatedAt, deleted }: Omit<EncryptedRecord, 'ciphertext'>,
): string {
  return `tideflats-record|${formatVersion}|${userId}|${id}|${recordType}|${updatedAt}|${deleted}`;
}

function padBytes(bytes: Uint8Array): Uint8Array {
  const paddedLength = Math.ceil(bytes.length / PADDING_BLOCK_SIZE) * PADDING_BLOCK_SIZE;
  const padded = new Uint8Array(paddedLength).fill(PADDING_BYTE);
  padded.set(bytes);
  return padded;
}
