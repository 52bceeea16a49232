import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeRecords } from 'src/features/records/recordRepository';
import { openTimebookDatabase } from 'src/features/records/timebookDatabase';
import type { Shift } from 'src/features/records/types';
import { setAppState } from 'src/testing/appState';
import { createRandomDeviceKey } from 'src/testing/backup/testAccount';
import { createInMemoryDatabases } from 'src/testing/inMemoryDatabases';
import { createInMemoryStorage } from 'src/testing/inMemoryStorage';
import { renderApp, TEST_PROFILE } from 'src/testing/renderApp';
import { ErrorResponse, type TestPhone } from 'src/testing/testServices';
import { createShift } from 'src/testing/timebookFixtures';

import { createKeyStore } from './keyStore';
import type { BackupMode } from './types';

const userId = TEST_PROFILE.id;
const deviceKey = createRandomDeviceKey();
const cloudCopy = { key: deviceKey.backupKey, epoch: 'epoch', sequence: 0, shiftCount: 0 };

async function renderWithBackup(mode: BackupMode, path: string, shifts: Shift[] = []) {
  const databases = createInMemoryDatabases();
  const database = await openTimebookDatabase(databases, userId);
  await database.runTransaction((transaction) => writeRecords(transaction, 'shift', shifts));
  const secureStorage = createInMemoryStorage();
  if (mode === 'on') await createKeyStore(secureStorage, userId).writeKey(deviceKey);

  const cloudCopies = { off: null, locked: { ...cloudCopy, shiftCount: 412 }, on: cloudCopy };
  const phone = await renderApp({
    path,
    services: { databases, secureStorage },
    responses: {
      'GET /timebook/backup': { userId, serverTime: Date.now(), cloudCopy: cloudCopies[mode] },
      'POST /timebook/records': { winners: [], previousSequence: 0, sequence: 0 },
    },
  });
  return { phone, databases };
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

afterEach(() => jest.restoreAllMocks());

describe('choosing a passphrase', () => {
  test('a short one is refused beside its field', async () => {
    await renderWithBackup('off', 'backup/turn-on');

    typeText('New passphrase', 'too short');
    typeText('Type it again', 'too short');
    pressButton('Back up my timebook');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  test('it has to be typed the same twice', async () => {
    await renderWithBackup('off', 'backup/turn-on');

    typeText('New passphrase', 'lashing rods at dawn');
    typeText('Type it again', 'lashing rods at down');
    pressButton('Back up my timebook');

    expect(await screen.findByText('The two passphrases don’t match.')).toBeOnTheScreen();
  });

  test('without a signal the form says so and keeps what was typed', async () => {
    const { phone } = await renderWithBackup('off', 'backup/turn-on');
    act(() => phone.setIsOnline(false));

    typeText('New passphrase', 'lashing rods at dawn');
    typeText('Type it again', 'lashing rods at dawn');
    pressButton('Back up my timebook');

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New passphrase')).toHaveDisplayValue('lashing rods at dawn');
  });

  test('a reset needs the typed word', async () => {
    await renderWithBackup('locked', 'backup/reset');

    typeText('New passphrase', 'lashing rods at dawn');
    typeText('Type it again', 'lashing rods at dawn');
    pressButton('Delete and start again');

    expect(await screen.findByText('Type RESET to go on.')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('an empty timebook offers to unlock the backup', async () => {
    await renderWithBackup('locked', 'timebook');

    expect(await screen.findByText('Your backup has 412 shifts for this phone.')).toBeOnTheScreen();
  });

  test('Settings shows that the timebook is not backed up', async () => {
    await renderWithBackup('off', 'settings');

    expect(await screen.findByText('Not backed up')).toBeOnTheScreen();
  });

  test('a refusal needs attention and shows the server’s message', async () => {
    const { phone } = await renderWithBackup('on', 'backup');
    await screen.findByText(/^Backed up/);
    phone.responses['GET /timebook/backup'] = new ErrorResponse(422, 'The backup is full.');

    pressButton('Sync now');

    expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
    expect(screen.getByText('The backup is full.')).toBeOnTheScreen();
  });
});

describe('a sync starts', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    ({ phone } = await renderWithBackup('on', 'backup'));
    await screen.findByText(/^Backed up/);
  });

  async function expectSyncAfter(trigger: () => void) {
    await waitFor(() => expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled());
    phone.requests.length = 0;
    act(trigger);
    await waitFor(() =>
      expect(phone.requests.map(({ route }) => route)).toContain('GET /timebook/backup'),
    );
  }

  test('when another device has pushed', () =>
    expectSyncAfter(() => phone.socket?.onResourceChange('Timebook')));

  test('on reconnect', async () => {
    await act(async () => phone.setIsOnline(false));

    await expectSyncAfter(() => phone.setIsOnline(true));
  });

  test('on return to the foreground', async () => {
    await act(async () => setAppState('background'));

    await expectSyncAfter(() => setAppState('active'));
  });
});

test('choosing between duplicates keeps the chosen shift only', async () => {
  const shifts = [
    createShift({ vesselName: 'North Star' }),
    createShift({ vesselName: 'ONE Grus' }),
  ];
  await renderWithBackup('off', 'timebook', shifts);
  fireEvent.press(await screen.findByRole('button', { name: 'Choose' }));

  fireEvent.press(screen.getAllByRole('button', { name: 'Keep this one' })[1]);

  await waitFor(() => expect(screen.queryByText('Choose')).not.toBeOnTheScreen());
  expect(screen.getByText(/ONE Grus/)).toBeOnTheScreen();
  expect(screen.queryByText(/North Star/)).toBeNull();
});

describe('removing a timebook that has no backup', () => {
  test('says what is lost and waits for the typed word', async () => {
    await renderWithBackup('off', 'backup/remove', [createShift()]);

    expect(await screen.findByText(/1 shift will be gone for good/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove and sign out' })).toBeDisabled();
  });

  test('deletes the CSV export that the phone has cached', async () => {
    const { phone } = await renderWithBackup('off', 'backup/remove', [createShift()]);
    await phone.services.files.shareCsv('timebook.csv', 'date,shift');

    typeText('Type REMOVE to confirm', 'REMOVE');
    pressButton('Remove and sign out');

    await waitFor(() => expect(phone.services.files.text).toBeNull());
  });

  test('deletes the database and signs out', async () => {
    const { phone, databases } = await renderWithBackup('off', 'backup/remove', [createShift()]);

    typeText('Type REMOVE to confirm', 'remove ');
    pressButton('Remove and sign out');

    await waitFor(() => expect(phone.services.httpClient.getToken()).toBeNull());
    expect(databases.listNames()).toEqual([]);
  });
});
