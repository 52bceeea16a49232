import { encryptRecord } from 'src/features/backup/crypto/records';
import { openTimebookDatabase } from 'src/features/records/timebookDatabase';
import { HttpError } from 'src/services/apiError';
import {
  createUnreachableError,
  isPush,
  type SimulatedPhone,
} from 'src/testing/backup/simulatedPhone';
import { createTestAccount, type TestAccount } from 'src/testing/backup/testAccount';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

import { setUpInspectableServer } from '../../testing/inspectableServer';

const server = setUpInspectableServer();
let account: TestAccount;
let phone: SimulatedPhone;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await account.createUnlockedPhone();
});

describe('a record that the server altered', () => {
  const [altered, intact] = createDailyShifts('2026-10-01', 2);
  const swappedId = 'ffffffff-0000-4000-8000-000000000000';

  beforeEach(async () => {
    await phone.saveShifts(altered, intact);
    await phone.runSync();
  });

  function alterRecord(assignment: string) {
    return server.runSql(
      `UPDATE timebook_records SET ${assignment}
       WHERE user_id = '${account.userId}' AND id = '${altered.id}'`,
    );
  }

  test.each([
    ['a swapped id', `id = '${swappedId}'`],
    ['altered bytes', 'ciphertext = set_byte(ciphertext, 40, get_byte(ciphertext, 40) # 1)'],
    ['a newer format', 'format_version = 2'],
  ])('with %s is reported and does not stop the rest', async (_name, assignment) => {
    await alterRecord(assignment);

    const newPhone = await account.createUnlockedPhone();

    expect(newPhone.shifts).toEqual([intact]);
    expect(newPhone.state.backup.summary?.unreadableCount).toBe(1);
  });

  test('with a forged deletion does not delete the shift from a phone', async () => {
    await alterRecord('deleted = TRUE, sequence = 3');
    await server.runSql(
      `UPDATE timebook_backups SET sequence = 3 WHERE user_id = '${account.userId}'`,
    );

    await phone.runSync();

    expect(phone.shifts).toEqual([altered, intact]);
    expect(phone.state.backup.summary?.unreadableCount).toBe(1);
  });

  test('is repaired by saving the shift on a phone that has it', async () => {
    await alterRecord("ciphertext = 'damaged'");
    const newPhone = await account.createUnlockedPhone();

    await phone.saveShifts(altered);
    await phone.runSync();
    await newPhone.runSync();

    expect(newPhone.shifts).toEqual([altered, intact]);
    expect(newPhone.state.backup.summary?.unreadableCount).toBe(0);
  });
});

test('a record that an earlier app version could not read is retried', async () => {
  const shift = createShift();
  const record = encryptRecord(
    { userId: account.userId, dataKey: account.deviceKey.dataKey },
    { id: shift.id, recordType: 'shift', updatedAt: 1, content: shift },
    (byteCount) => new Uint8Array(byteCount),
  );
  const database = await openTimebookDatabase(phone.disk, account.userId);
  await database.runTransaction((transaction) =>
    transaction.query('INSERT INTO unreadable_records VALUES (?, ?)', [
      shift.id,
      JSON.stringify(record),
    ]),
  );

  await phone.runSync();

  expect(phone.shifts).toEqual([shift]);
});

describe('a restored server backup', () => {
  test('loses nothing when another phone pushes to it first', async () => {
    const [kept, deleted, unsaved, ...pushedFirst] = createDailyShifts('2026-10-01', 8);
    await phone.saveShifts(kept, deleted);
    await phone.runSync();
    const otherPhone = await account.createUnlockedPhone();
    const snapshot = await account.takeSnapshot();
    await phone.saveShifts(unsaved);
    await phone.deleteShift(deleted.id);
    await phone.runSync();

    await snapshot.restoreRows();
    await server.runCommand('finish-restore');
    await otherPhone.saveShifts(...pushedFirst);
    for (const syncingPhone of [otherPhone, phone, otherPhone]) await syncingPhone.runSync();

    const expectedShifts = [kept, unsaved, ...pushedFirst];
    expect([phone.shifts, otherPhone.shifts]).toEqual([expectedShifts, expectedShifts]);
  });

  test('that predates the key gets the key and the shifts from a phone', async () => {
    const shift = createShift();
    await phone.saveShifts(shift);
    await phone.runSync();

    await server.runSql(`DELETE FROM timebook_backups WHERE user_id = '${account.userId}'`);
    await phone.runSync();

    expect((await account.createUnlockedPhone()).shifts).toEqual([shift]);
  });

  test('without a new epoch is noticed by a phone whose cursor is past the end', async () => {
    const shift = createShift();
    const snapshot = await account.takeSnapshot();
    await phone.saveShifts(shift);
    await phone.runSync();

    await snapshot.restoreRows();
    await phone.runSync();

    expect((await account.createUnlockedPhone()).shifts).toEqual([shift]);
  });
});

test('an interrupted restore resumes after its last page', async () => {
  const newPhone = await account.createUnlockedPhone();
  await phone.saveShifts(...createDailyShifts('2025-01-01', 450));
  await phone.runSync();
  newPhone.interceptor = (request, send) =>
    request.params?.cursor === 400 ? Promise.reject(createUnreachableError()) : send();
  await newPhone.runSync();

  newPhone.interceptor = null;
  await newPhone.restart();
  await newPhone.runSync();

  const cursors = newPhone.requests.flatMap(({ params }) => params?.cursor ?? []);
  expect(cursors).toEqual([0, 200, 400, 400]);
  expect(newPhone.shifts).toHaveLength(450);
});

test('a phone does not download what it has just pushed', async () => {
  await phone.saveShifts(createShift());
  await phone.runSync();
  phone.requests.length = 0;

  await phone.runSync();

  expect(phone.requests).toEqual([{ url: '/timebook/backup' }]);
});

test('deletions are pushed when the cloud copy refuses new shifts as full', async () => {
  const [deleted, refused] = createDailyShifts('2026-10-01', 2);
  await phone.saveShifts(deleted);
  await phone.runSync();
  await phone.deleteShift(deleted.id);
  await phone.saveShifts(refused);
  const refusal = new HttpError({ status: 422, code: 'record_limit', message: 'Full.' });
  phone.interceptor = (request, send) =>
    isPush(request) && request.body.records.some((record) => !record.deleted)
      ? Promise.reject(refusal)
      : send();

  const failure = await phone.runSync();

  expect(failure).toEqual({ isTransient: false, message: 'Full.' });
  expect((await account.createUnlockedPhone()).shifts).toEqual([]);
});

test('a full disk is reported in the worker’s words', async () => {
  phone.disk.setIsStorageFull(true);

  expect(await phone.runSync()).toEqual({
    isTransient: false,
    message: 'Your phone’s storage is full. Free some space and try again.',
  });
});
