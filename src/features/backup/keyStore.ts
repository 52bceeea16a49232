import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Services } from 'src/services/services';

import type { DeviceKey } from './types';

export interface KeyStore {
  readKey(): Promise<DeviceKey | null>;
  writeKey(deviceKey: DeviceKey): Promise<void>;
  deleteKey(): Promise<void>;
}

export function createKeyStore(secureStorage: Services['secureStorage'], userId: string): KeyStore {
  const itemName = `timebookKey.${userId}`;

  return {
    async readKey() {
      const json = await secureStorage.getItem(itemName);
      if (json === null) return null;
      const { dataKey, backupKey } = JSON.parse(json);
      return { dataKey: fromBase64(dataKey), backupKey };
    },
    writeKey: ({ dataKey, backupKey }) =>
      secureStorage.setItem(itemName, JSON.stringify({ dataKey: toBase64(dataKey), backupKey })),
    deleteKey: () => secureStorage.removeItem(itemName),
  };
}
