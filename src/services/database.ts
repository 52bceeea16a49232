import { createTaskQueue } from 'src/utils/taskQueue';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
}

export interface Database {
  /** Runs `task` with exclusive use of the connection, and rolls back if it rejects. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export interface DatabaseProvider {
  /**
   * Opens the database and applies the `migrations` that it lacks. Every call with the same `name`
   * returns the same instance.
   */
  open(name: string, migrations: readonly string[]): Promise<Database>;
  delete(name: string): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** What a SQLite library has to supply. */
export interface SqlDriver {
  connect(name: string): Promise<SqlConnection>;
  deleteDatabase(name: string): Promise<void>;
}

interface OpenDatabase extends Database {
  close(): Promise<void>;
}

export function createDatabaseProvider(driver: SqlDriver): DatabaseProvider {
  const databasesByName = new Map<string, OpenDatabase>();
  const enqueueTask = createTaskQueue();

  async function openDatabase(name: string, migrations: readonly string[]): Promise<OpenDatabase> {
    const database = serializeConnection(await driver.connect(name));
    try {
      await database.runTransaction((transaction) => applyMigrations(transaction, migrations));
    } catch (error) {
      await database.close();
      throw error;
    }
    databasesByName.set(name, database);
    return database;
  }

  async function deleteDatabase(name: string): Promise<void> {
    await databasesByName.get(name)?.close();
    databasesByName.delete(name);
    await driver.deleteDatabase(name);
  }

  return {
    open: (name, migrations) =>
      enqueueTask(async () => databasesByName.get(name) ?? openDatabase(name, migrations)),
    delete: (name) => enqueueTask(() => deleteDatabase(name)),
  };
}

// A statement joins whichever transaction is open on its connection, so access is queued.
function serializeConnection(connection: SqlConnection): OpenDatabase {
  const enqueueTask = createTaskQueue();

  return {
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR the transaction may be gone, and ROLLBACK then fails.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueueTask(() => connection.close()),
  };
}

async function applyMigrations(
  transaction: SqlExecutor,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await transaction.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${schemaVersion}`);
  }
  if (schemaVersion === migrations.length) return;

  for (const migration of migrations.slice(schemaVersion)) {
    await transaction.executeScript(migration);
  }
  await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
}
