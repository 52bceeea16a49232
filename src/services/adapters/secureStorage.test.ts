import { SESSION_STORAGE_KEY } from '../storageKeys';
import { createSecureStorage } from './secureStorage';

const mockKeychain = new Map();
const mockFileNames = new Set();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_directory, name) => ({
    exists: mockFileNames.has(name),
    create: () => mockFileNames.add(name),
  })),
}));

const uninstallApp = () => mockFileNames.clear();

beforeEach(async () => {
  const storage = createSecureStorage();
  await storage.setItem(SESSION_STORAGE_KEY, 'token');
  await storage.setItem('timebookKey.wren', 'key');
});

test('the session survives a restart', async () => {
  expect(await createSecureStorage().getItem(SESSION_STORAGE_KEY)).toBe('token');
});

test('a reinstall starts signed out', async () => {
  uninstallApp();

  expect(await createSecureStorage().getItem(SESSION_STORAGE_KEY)).toBeNull();
});

test('a reinstall keeps the data key, as a sign-out does', async () => {
  uninstallApp();

  expect(await createSecureStorage().getItem('timebookKey.wren')).toBe('key');
});
