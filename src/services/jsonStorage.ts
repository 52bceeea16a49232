import type { SecureStorage } from './services';

/** Resolves to null if the entry is missing, unreadable or corrupt, so the app always starts. */
export async function readJson<Value>(storage: SecureStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
