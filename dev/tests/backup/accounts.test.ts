import { signOut } from 'src/features/auth/authThunks';
import { eraseLocalTimebook } from 'src/features/backup/backupThunks';
import { isPush, rejectRequests, type SimulatedPhone } from 'src/testing/backup/simulatedPhone';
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

test('a 401 with a full queue drops nothing', async () => {
  const shifts = createDailyShifts('2025-01-01', 250);
  await phone.saveShifts(...shifts);
  phone.interceptor = async (request, send) => {
    const response = await send();
    if (isPush(request)) {
      await server.runSql(`DELETE FROM user_sessions WHERE user_id = '${account.userId}'`);
    }
    return response;
  };

  await phone.runSync();
  expect(phone.state.auth.isSessionExpired).toBe(true);
  expect(phone.state.records.waitingChangeCount).toBe(150);

  phone.interceptor = null;
  await phone.signIn(await account.createSession());
  await phone.runSync();
  expect((await account.createUnlockedPhone()).shifts).toEqual(shifts);
});

test('changes waiting at sign-out are backed up after the next sign-in', async () => {
  const shift = createShift();
  phone.interceptor = rejectRequests;
  await phone.saveShifts(shift);
  await phone.dispatch(signOut());
  phone.interceptor = null;
  await phone.restart();

  await phone.signIn(await account.createSession());
  await phone.runSync();

  expect((await account.createUnlockedPhone()).shifts).toEqual([shift]);
});

test('another account on the same phone gets neither the shifts nor the key', async () => {
  await phone.saveShifts(createShift());
  await phone.dispatch(signOut());

  await phone.signIn(await (await createTestAccount(server)).createSession());
  await phone.runSync();

  expect(phone.shifts).toEqual([]);
  expect(phone.state.backup.summary).toMatchObject({ mode: 'off', cloudShiftCount: 0 });
});

test('a change of account cancels a running restore', async () => {
  const otherPhone = await account.createUnlockedPhone();
  await otherPhone.saveShifts(...createDailyShifts('2025-01-01', 250));
  await otherPhone.runSync();
  const otherSession = await (await createTestAccount(server)).createSession();
  phone.interceptor = async (request, send) => {
    const response = await send();
    if (request.url === '/timebook/records') await phone.signIn(otherSession);
    return response;
  };

  await phone.runSync();

  expect(phone.requests.filter(({ url }) => url === '/timebook/records')).toHaveLength(1);
  expect(phone.shifts).toEqual([]);
  expect(phone.state.backup).toMatchObject({ summary: null, progress: null, failure: null });
});

test('erasing removes the database and the key of the signed-in account only', async () => {
  const otherAccount = await createTestAccount(server);
  await phone.signIn(await otherAccount.createSession());
  await phone.installKey(otherAccount.deviceKey);

  await phone.dispatch(eraseLocalTimebook());

  expect(phone.disk.listNames()).toEqual([`timebook-${account.userId}.db`]);
  expect(await phone.secureStorage.getAllKeys()).toEqual([
    'session',
    `timebookKey.${account.userId}`,
  ]);
});
