import { createInMemoryDatabases } from 'src/testing/inMemoryDatabases';

import { createDatabaseProvider, type Database } from './database';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)';
const INSERT_ROW = "INSERT INTO items VALUES ('migrated')";

let disk: ReturnType<typeof createInMemoryDatabases>;

beforeEach(() => {
  disk = createInMemoryDatabases();
});

function openAfterRestart(...migrations: string[]) {
  return createDatabaseProvider(disk.driver).open('test', migrations);
}

function readItems(database: Database) {
  return database.runTransaction((transaction) => transaction.query('SELECT * FROM items'));
}

test('each migration runs once', async () => {
  await openAfterRestart(CREATE_TABLE);
  await openAfterRestart(CREATE_TABLE, INSERT_ROW);

  const database = await openAfterRestart(CREATE_TABLE, INSERT_ROW);

  expect(await readItems(database)).toEqual([{ name: 'migrated' }]);
});

test('a failed upgrade leaves the earlier version intact', async () => {
  await openAfterRestart(CREATE_TABLE);

  await expect(openAfterRestart(CREATE_TABLE, INSERT_ROW, 'INVALID')).rejects.toThrow('syntax');

  expect(await readItems(await openAfterRestart(CREATE_TABLE))).toEqual([]);
});

test('a database of a newer app is refused', async () => {
  await openAfterRestart(CREATE_TABLE, INSERT_ROW);

  await expect(openAfterRestart(CREATE_TABLE)).rejects.toThrow(
    'user_version must be at most 1, got 2',
  );
});

test('a rollback does not undo a concurrent transaction', async () => {
  const database = await openAfterRestart(CREATE_TABLE);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.query("INSERT INTO items VALUES ('rolled back')");
      throw new Error('failure');
    }),
    database.runTransaction((transaction) =>
      transaction.query("INSERT INTO items VALUES ('kept')"),
    ),
  ]);

  expect(await readItems(database)).toEqual([{ name: 'kept' }]);
});
