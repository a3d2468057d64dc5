import type { Database } from './database';

/** The entry at index N upgrades `user_version` N to N + 1. Append only: a released entry has run on users' phones. */
const MIGRATIONS = [
  `CREATE TABLE presets (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     patient_id TEXT NOT NULL,
     settings TEXT NOT NULL,
     alarm_limits TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL
   );
   CREATE TABLE attempts (
     id TEXT PRIMARY KEY NOT NULL,
     tutorial_id TEXT NOT NULL,
     started_at TEXT NOT NULL,
     finished_at TEXT,
     step_scores TEXT NOT NULL,
     total_score REAL NOT NULL,
     status TEXT NOT NULL
   );`,
];

/** Runs each pending migration in its own transaction, so a failed one can be run again. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync('PRAGMA user_version');
  for (let version = Number(row?.user_version); version < MIGRATIONS.length; version++) {
    try {
      await database.execAsync(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
    } catch (error) {
      // After some errors SQLite has already rolled back, and then rejects an explicit ROLLBACK.
      await database.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
