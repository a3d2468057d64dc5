export type SqlParameter = string | number | null;
export type SqlRow = Record<string, unknown>;

/** The part of expo-sqlite's `SQLiteDatabase` that the store uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  getAllAsync(sql: string): Promise<SqlRow[]>;
  prepareAsync(sql: string): Promise<{
    executeAsync(parameters: SqlParameter[]): Promise<unknown>;
    finalizeAsync(): Promise<void>;
  }>;
}

/** Replaces expo-sqlite's `runAsync`, in which the error from finalizing a failed statement masks the original one. */
export async function executeStatement(database: Database, sql: string, parameters: SqlParameter[]): Promise<void> {
  const statement = await database.prepareAsync(sql);
  try {
    await statement.executeAsync(parameters);
  } finally {
    // sqlite3_finalize always frees the statement; it fails only to repeat the failure of the execution.
    await statement.finalizeAsync().catch(() => undefined);
  }
}
