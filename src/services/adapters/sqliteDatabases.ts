import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseProvider } from '../database';

export const sqliteDatabases = createDatabaseProvider({
  async connect(name) {
    const database = await openDatabaseAsync(name);
    return {
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
});
