import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../services';
import { SESSION_STORAGE_KEY } from '../storageKeys';

// Readable while the screen is locked, and never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app, so whoever installed it again would start signed in. */
async function deleteSessionOfEarlierInstall(): Promise<void> {
  const installMarker = new File(Paths.document, 'installed');
  if (installMarker.exists) return;
  await SecureStore.deleteItemAsync(SESSION_STORAGE_KEY, options);
  installMarker.create();
}

export function createSecureStorage(): SecureStorage {
  // After a failure the marker is still missing, so the next start tries again.
  const cleanup = deleteSessionOfEarlierInstall().catch(() => undefined);

  return {
    getItem: (key) => cleanup.then(() => SecureStore.getItemAsync(key, options)),
    setItem: (key, value) => cleanup.then(() => SecureStore.setItemAsync(key, value, options)),
    removeItem: (key) => cleanup.then(() => SecureStore.deleteItemAsync(key, options)),
  };
}
