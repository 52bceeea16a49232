import type {
  BackupCreation,
  BackupKey,
  BackupKeyUpdate,
  BackupOverview,
  RecordBatch,
  RecordBatchResult,
  RecordPage,
} from 'src/api/generated';
import type { RecordContent, RecordType } from 'src/features/records/types';

/** Must be a cryptographically secure source. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

export type ReportProgress = (fraction: number) => void;

/** What a device keeps in secure storage. */
export interface DeviceKey {
  dataKey: Uint8Array;
  backupKey: BackupKey;
}

/** One version of a record, decrypted. */
export interface RecordVersion {
  id: string;
  recordType: RecordType;
  updatedAt: number;
  /** Null in a tombstone. */
  content: RecordContent | null;
  /** In the tombstone of an exact copy: the `updatedAt` of the version that was that copy. */
  copyUpdatedAt?: number | null;
}

export type CloudCopyReference = Pick<RecordBatch, 'keyId' | 'epoch'>;

/** The server's timebook routes. A failed call rejects with `HttpError`. */
export interface BackupApi {
  getBackup(): Promise<BackupOverview>;
  createBackup(creation: BackupCreation): Promise<void>;
  replaceBackupKey(update: BackupKeyUpdate): Promise<void>;
  resetBackup(update: BackupKeyUpdate): Promise<void>;
  pullRecords(query: CloudCopyReference & { cursor: number }): Promise<RecordPage>;
  pushRecords(batch: RecordBatch): Promise<RecordBatchResult>;
}

/** `locked`: a cloud copy exists, and this device does not hold its key. */
export type BackupMode = 'off' | 'locked' | 'on';

/** What the device knows of the backup without the network. */
export interface BackupSummary {
  mode: BackupMode;
  lastSyncedAt: number | null;
  cloudShiftCount: number;
  /** Shifts of the cloud copy that an unlock and a first sync will add to this device. */
  lockedShiftCount: number;
  unreadableCount: number;
}

export interface SyncFailure {
  /** True if the server could not be reached, so that a retry alone can succeed. */
  isTransient: boolean;
  message: string;
}

export interface SyncProgress {
  direction: 'restore' | 'upload';
  fraction: number;
}
