import type { Database } from 'src/services/database';

import type { KeyStore } from '../keyStore';
import type { BackupApi, GetRandomBytes } from '../types';

/** One account on one device. Its operations must run one at a time. */
export interface BackupContext {
  userId: string;
  api: BackupApi;
  database: Database;
  keyStore: KeyStore;
  getRandomBytes: GetRandomBytes;
}
