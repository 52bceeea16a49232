import type { BackupOverview } from 'src/api/generated';
import type { HttpClient, HttpRequest } from 'src/services/httpClient';

import { AccountChangedError } from './errors';
import type { BackupApi } from './types';

export const TIMEBOOK_TAG = 'Timebook';

/**
 * The timebook routes for one account. They bypass RTK Query, whose cache would keep a second copy
 * of every page. Once `isSignedIn` is false every call rejects, which cancels a running sync.
 */
export function createBackupApi(
  httpClient: HttpClient,
  userId: string,
  isSignedIn: () => boolean,
): BackupApi {
  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    if (!isSignedIn()) throw new AccountChangedError();
    return httpClient.sendRequest<Body>(request);
  }

  return {
    async getBackup() {
      const overview = await sendRequest<BackupOverview>({ url: '/timebook/backup' });
      if (overview.userId !== userId) throw new AccountChangedError();
      return overview;
    },
    createBackup: (body) => sendRequest({ url: '/timebook/backup', method: 'POST', body }),
    replaceBackupKey: (body) => sendRequest({ url: '/timebook/backup/key', method: 'PUT', body }),
    resetBackup: (body) => sendRequest({ url: '/timebook/backup/reset', method: 'POST', body }),
    pullRecords: (params) => sendRequest({ url: '/timebook/records', params }),
    pushRecords: (body) => sendRequest({ url: '/timebook/records', method: 'POST', body }),
  };
}
