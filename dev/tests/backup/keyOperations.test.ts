import { createBackupApi } from 'src/features/backup/backupApi';
import { eraseBackedUpTimebook } from 'src/features/backup/backupThunks';
import { WrongPassphraseError } from 'src/features/backup/errors';
import { readCloudTimebook } from 'src/features/backup/readCloudTimebook';
import {
  changePassphrase,
  resetBackup,
  turnOnBackup,
  unlockBackup,
} from 'src/features/backup/sync/keyOperations';
import { savePayStub } from 'src/features/records/recordsThunks';
import { createHttpClient } from 'src/services/httpClient';
import {
  createUnreachableError,
  isPush,
  type SimulatedPhone,
} from 'src/testing/backup/simulatedPhone';
import { createTestAccount, type TestAccount } from 'src/testing/backup/testAccount';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

import { setUpInspectableServer } from '../../testing/inspectableServer';

const PASSPHRASE = 'lashing rods at dawn';
const OTHER_PASSPHRASE = 'twist locks at dusk';

const server = setUpInspectableServer();
const [firstShift, secondShift] = createDailyShifts('2026-10-01', 2);
let account: TestAccount;
let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await account.createPhone();
  otherPhone = await account.createPhone();
});

async function readWithPassphrase(passphrase: string) {
  const httpClient = createHttpClient(server.getUrl());
  httpClient.setToken((await account.createSession()).token);
  const { getBackup, pullRecords } = createBackupApi(httpClient, account.userId, () => true);
  const { cloudCopy } = await getBackup();
  return readCloudTimebook({ userId: account.userId, passphrase, cloudCopy, pullRecords });
}

describe('turning on backup', () => {
  test('backs up the shifts and stubs logged before', async () => {
    const payStub = { id: createShift().id, payday: '2026-10-09', grossCents: 47_080 };
    await phone.saveShifts(firstShift);
    await phone.dispatch(savePayStub(payStub));

    await phone.runKeyOperation(turnOnBackup, PASSPHRASE);
    await phone.runSync();

    expect(await readWithPassphrase(PASSPHRASE)).toEqual({
      shifts: [firstShift],
      payStubs: [payStub],
      unreadableCount: 0,
    });
  });

  test('on two devices at once locks one, which merges in after an unlock', async () => {
    await phone.saveShifts(firstShift);
    await otherPhone.saveShifts(secondShift);
    otherPhone.interceptor = async (request, send) => {
      if (request.method === 'POST') await phone.runKeyOperation(turnOnBackup, PASSPHRASE);
      return send();
    };

    await expect(otherPhone.runKeyOperation(turnOnBackup, OTHER_PASSPHRASE)).rejects.toThrow(
      'Backup was already turned on from another phone. Use the passphrase chosen there.',
    );
    expect(otherPhone.state.backup.summary?.mode).toBe('locked');

    otherPhone.interceptor = null;
    await otherPhone.runKeyOperation(unlockBackup, PASSPHRASE);
    await otherPhone.runSync();
    await phone.runSync();
    expect(phone.shifts).toEqual([firstShift, secondShift]);
  });

  test('succeeds on a retry after a lost response', async () => {
    phone.interceptor = async (request, send) => {
      const response = await send();
      if (request.method === 'POST') throw createUnreachableError();
      return response;
    };
    await expect(phone.runKeyOperation(turnOnBackup, PASSPHRASE)).rejects.toThrow('No signal.');

    await phone.runKeyOperation(turnOnBackup, PASSPHRASE);

    expect(phone.state.backup.summary?.mode).toBe('on');
  });
});

describe('with a backup', () => {
  beforeEach(async () => {
    await phone.saveShifts(firstShift);
    await phone.runKeyOperation(turnOnBackup, PASSPHRASE);
    await phone.runSync();
  });

  test('a locked phone counts the cloud copy’s shifts, offline after a restart too', async () => {
    await otherPhone.runSync();
    otherPhone.interceptor = () => Promise.reject(createUnreachableError());

    await otherPhone.restart();
    await otherPhone.runSync();

    expect(otherPhone.state.backup.summary).toMatchObject({ mode: 'locked', lockedShiftCount: 1 });
  });

  test('a wrong passphrase leaves the phone locked', async () => {
    await expect(otherPhone.runKeyOperation(unlockBackup, OTHER_PASSPHRASE)).rejects.toThrow(
      WrongPassphraseError,
    );

    expect(otherPhone.state.backup.summary?.mode).toBe('locked');
  });

  test('a changed passphrase replaces the old one and keeps the records', async () => {
    await phone.runKeyOperation(changePassphrase, OTHER_PASSPHRASE);

    expect((await readWithPassphrase(OTHER_PASSPHRASE)).shifts).toEqual([firstShift]);
    await expect(readWithPassphrase(PASSPHRASE)).rejects.toThrow(WrongPassphraseError);
  });

  test('a changed passphrase survives a server restore', async () => {
    const snapshot = await account.takeSnapshot();
    await phone.runKeyOperation(changePassphrase, OTHER_PASSPHRASE);

    await snapshot.restoreRowsUnderNewEpoch();
    await phone.runSync();

    expect((await readWithPassphrase(OTHER_PASSPHRASE)).shifts).toEqual([firstShift]);
  });

  test('a reset cloud copy gets back all 400 shifts of an expired plan', async () => {
    const shifts = [firstShift, ...createDailyShifts('2025-01-01', 399)];
    await phone.saveShifts(...shifts);
    await phone.runSync();
    await server.runSql(`INSERT INTO entitlements (user_id, source, expires_at, has_used_trial)
       VALUES ('${account.userId}', 'trial', now() - INTERVAL '1 day', TRUE)`);

    await otherPhone.runKeyOperation(resetBackup, OTHER_PASSPHRASE);
    await phone.runSync();
    expect(phone.state.backup.summary?.mode).toBe('locked');

    await phone.runKeyOperation(unlockBackup, OTHER_PASSPHRASE);
    await phone.runSync();
    await otherPhone.runSync();
    expect(otherPhone.shifts).toEqual(shifts);
  });

  test('removal from the phone first backs up waiting changes', async () => {
    await phone.saveShifts(secondShift);

    await phone.dispatch(eraseBackedUpTimebook(PASSPHRASE));

    expect(phone.disk.listNames()).toEqual([]);
    expect((await readWithPassphrase(PASSPHRASE)).shifts).toEqual([firstShift, secondShift]);
  });

  test('removal from the phone deletes nothing if the sync fails', async () => {
    await phone.saveShifts(secondShift);
    phone.interceptor = (request, send) =>
      isPush(request) ? Promise.reject(createUnreachableError()) : send();

    await expect(phone.dispatch(eraseBackedUpTimebook(PASSPHRASE))).rejects.toThrow('No signal.');

    await phone.restart();
    expect(phone.shifts).toEqual([firstShift, secondShift]);
  });
});
