import initSqlJs from 'sql.js';

import type { Database } from '@/storage/database';

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the store uses. */
export async function createSqlJsDatabase(fileContents?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(fileContents);

  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async getAllAsync(sql) {
      const statement = sqlite.prepare(sql);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      return {
        executeAsync: async (parameters) => statement.run(parameters),
        finalizeAsync: async () => void statement.free(),
      };
    },
  };
}

/** Makes any write that needs a new page fail with SQLITE_FULL. */
export function limitToCurrentSize(database: Database) {
  // SQLite raises a limit below the current page count to that count.
  return database.execAsync('PRAGMA max_page_count = 1');
}
