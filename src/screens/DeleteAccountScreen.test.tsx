import { screen } from '@testing-library/react-native';

import { openTimebookDatabase } from 'src/features/records/timebookDatabase';
import { TEST_PROFILE } from 'src/testing/renderApp';
import { pressControl, renderTimebook } from 'src/testing/renderTimebook';
import { createTestFiles } from 'src/testing/testFiles';
import { createShift } from 'src/testing/timebookFixtures';

const path = 'delete-account';
const shifts = [createShift({ date: '2026-11-16' })];
const responses = { 'DELETE /account': null };

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

async function readStoredRecords(phone) {
  const database = await openTimebookDatabase(phone.databases, TEST_PROFILE.id);
  return database.runTransaction((transaction) => transaction.query('SELECT id FROM records'));
}

test('the timebook can be exported first', async () => {
  const files = createTestFiles();
  await renderTimebook({ path, shifts, services: { files } });
  await screen.findByText(/Save your 1 shift/);

  await pressControl('Export CSV');

  expect(files.text).toContain('2026-11-16');
});

test("deletion erases the phone's timebook", async () => {
  const phone = await renderTimebook({ path, shifts, responses });

  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  expect(await readStoredRecords(phone)).toEqual([]);
});

test('deletion leaves no stored session, key or response of the account', async () => {
  const phone = await renderTimebook({ path, shifts, responses });
  const { secureStorage, keyValueStorage } = phone.services;
  await secureStorage.setItem(`timebookKey.${TEST_PROFILE.id}`, '{}');

  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  const storageKeys = await keyValueStorage.getAllKeys();
  expect(storageKeys.filter((key) => key.includes(TEST_PROFILE.id))).toEqual([]);
  expect(await secureStorage.getItem(`timebookKey.${TEST_PROFILE.id}`)).toBeNull();
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('a deletion that does not reach the server keeps the timebook', async () => {
  const phone = await renderTimebook({ path, shifts });

  await confirmDeletion();

  await screen.findByText(/reach/);
  expect(await readStoredRecords(phone)).toHaveLength(1);
});
