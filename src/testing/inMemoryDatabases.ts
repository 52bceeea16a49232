import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createDatabaseProvider, type SqlDriver, type SqlValue } from 'src/services/database';

function queryRows<Row>(database: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLite in memory. Databases outlive their connections, as files do. */
export function createInMemoryDatabases() {
  const filesByName = new Map<string, SqlJsDatabase>();
  let isStorageFull = false;

  const driver: SqlDriver = {
    async connect(name) {
      const { Database } = await initSqlJs();
      const file = filesByName.get(name) ?? new Database();
      filesByName.set(name, file);
      return {
        async query(sql, parameters = []) {
          if (isStorageFull && /^\s*(INSERT|UPDATE|DELETE)/.test(sql)) {
            throw new Error('database or disk is full');
          }
          return queryRows(file, sql, parameters);
        },
        async executeScript(sql) {
          file.exec(sql);
        },
        async close() {},
      };
    },
    async deleteDatabase(name) {
      filesByName.get(name)?.close();
      filesByName.delete(name);
    },
  };

  return {
    ...createDatabaseProvider(driver),
    driver,
    listNames: () => [...filesByName.keys()],
    setIsStorageFull(isFull: boolean) {
      isStorageFull = isFull;
    },
  };
}
