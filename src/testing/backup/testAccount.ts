import { randomBytes } from 'node:crypto';

import type { SignInResult } from 'src/api/generated';
import type { DeviceKey } from 'src/features/backup/types';

import { SimulatedPhone } from './simulatedPhone';

interface Server {
  getUrl(): string;
  createSession(options?: { email: string }): Promise<SignInResult>;
  runSql(sql: string): Promise<string[]>;
}

/** A valid data key whose wrapped form is random, for tests that never use a passphrase. */
export function createRandomDeviceKey(): DeviceKey {
  return {
    dataKey: new Uint8Array(randomBytes(32)),
    backupKey: {
      keyId: randomBytes(16).toString('hex'),
      revision: 1,
      salt: randomBytes(16).toString('base64'),
      memoryKib: 19_456,
      passCount: 2,
      wrappedKey: randomBytes(72).toString('base64'),
    },
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

export async function createTestAccount(server: Server) {
  const { id: userId, email } = (await server.createSession()).profile;
  const deviceKey = createRandomDeviceKey();
  const createSession = () => server.createSession({ email });

  async function createPhone() {
    const phone = new SimulatedPhone(server.getUrl());
    await phone.signIn(await createSession());
    return phone;
  }

  /** A phone that holds the account's key and has synced. The first one creates the backup. */
  async function createUnlockedPhone() {
    const phone = await createPhone();
    await phone.installKey(deviceKey);
    await phone.runSync();
    return phone;
  }

  /** Copies the account's cloud copy, so that a test can restore it later. */
  async function takeSnapshot() {
    const condition = `user_id = '${userId}'`;
    const statements = [`DELETE FROM timebook_backups WHERE ${condition}`];
    for (const table of ['timebook_backups', 'timebook_records']) {
      const [rows] = await server.runSql(
        `SELECT COALESCE(json_agg(t), '[]')::text FROM ${table} t WHERE ${condition}`,
      );
      statements.push(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, '${rows}')`,
      );
    }
    const epochUpdate = `UPDATE timebook_backups SET epoch = gen_random_uuid() WHERE ${condition}`;
    return {
      restoreRows: () => server.runSql(statements.join(';')),
      restoreRowsUnderNewEpoch: () => server.runSql([...statements, epochUpdate].join(';')),
    };
  }

  return { userId, deviceKey, createSession, createPhone, createUnlockedPhone, takeSnapshot };
}
