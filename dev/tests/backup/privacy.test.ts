import { inspect } from 'node:util';

import { turnOnBackup } from 'src/features/backup/sync/keyOperations';
import { savePayStub } from 'src/features/records/recordsThunks';
import { isPush, type SimulatedPhone } from 'src/testing/backup/simulatedPhone';
import { createTestAccount } from 'src/testing/backup/testAccount';
import { createShift } from 'src/testing/timebookFixtures';

import { setUpInspectableServer } from '../../testing/inspectableServer';

const PASSPHRASE = 'lashing rods at dawn';
const shift = createShift({ date: '2019-03-17', vesselName: 'Ever Lucid', notes: 'Hurt my wrist' });
const payStub = { id: createShift().id, payday: '2019-03-29', grossCents: 47_080 };
const SECRETS = [shift.date, shift.vesselName, shift.notes, payStub.payday, PASSPHRASE];

const server = setUpInspectableServer();
let phone: SimulatedPhone;

/** Looks for each secret as it is, and inside every run of hexadecimal or base64 characters. */
function findSecrets(text: string) {
  const decodeRuns = (pattern: RegExp, encoding: BufferEncoding) =>
    (text.match(pattern) ?? []).map((run) => Buffer.from(run, encoding).toString());
  const searchedText = [
    text,
    ...decodeRuns(/[0-9a-f]{16,}/g, 'hex'),
    ...decodeRuns(/[\w+/]{16,}/g, 'base64'),
  ].join('\n');
  return SECRETS.filter((secret) => searchedText.includes(secret));
}

function formatValue(value: unknown) {
  return inspect(value, { depth: null, maxStringLength: null, showHidden: true });
}

beforeAll(async () => {
  phone = await (await createTestAccount(server)).createPhone();
  await phone.saveShifts(shift);
  await phone.dispatch(savePayStub(payStub));
  await phone.runKeyOperation(turnOnBackup, PASSPHRASE);
  await phone.runSync();
});

test('the search finds a secret that is only encoded', () => {
  expect(findSecrets(Buffer.from(JSON.stringify(shift)).toString('base64'))).toHaveLength(3);
});

test('no date, ship, note or passphrase is in any table of the server', async () => {
  const tables = await server.runSql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const rows = await server.runSql(
    tables.map((table) => `SELECT t::text FROM ${table} t`).join(' UNION ALL '),
  );

  expect(rows.filter((row) => row.includes(shift.id))).toHaveLength(1);
  expect(findSecrets(rows.join('\n'))).toEqual([]);
});

test('no date, ship, note or passphrase is in a request', () => {
  expect(phone.requests.filter(isPush)).toHaveLength(1);
  expect(findSecrets(formatValue(phone.requests))).toEqual([]);
});

test('no date, ship, note or passphrase is in the crash reports of a failing database', async () => {
  const [databaseName] = phone.disk.listNames();
  const connection = await phone.disk.driver.connect(databaseName);
  await connection.executeScript('DROP TABLE records');

  await expect(phone.saveShifts(shift)).rejects.toThrow('That could not be saved');
  await phone.runSync();

  expect(phone.reportedErrors).toHaveLength(2);
  expect(findSecrets(formatValue(phone.reportedErrors))).toEqual([]);
});
