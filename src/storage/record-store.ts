import { runInSlices } from '@/shared/run-in-slices';

import { executeStatement, type Database, type SqlParameter, type SqlRow } from './database';
import { migrateDatabase } from './migrations';
import { abandonIfInProgress } from './records';
import { parseAttemptRow, parsePresetRow, serializeAttempt, serializePreset } from './rows';
import type { RecordStore } from './store';
import { rethrowWriteError } from './write-errors';

type RowParser<Item> = (row: SqlRow) => Item | undefined;

/** Yields after each row, because validating a thousand at once would stall the live traces. */
function* parseRows<Item>(rows: readonly SqlRow[], parseRow: RowParser<Item>): Generator<void, Item[]> {
  const items: Item[] = [];
  for (const row of rows) {
    const item = parseRow(row);
    if (item !== undefined) items.push(item);
    yield;
  }
  return items;
}

/** Opens and migrates the database on first use. A step that fails is retried on the next use. */
export function createRecordStore(openDatabase: () => Promise<Database>): RecordStore {
  let connection: Database | undefined;
  let isMigrated = false;
  let queueTail: Promise<unknown> = Promise.resolve();
  const currentRunAttemptIds = new Set<string>();

  /** An operation is several native calls on a concurrent queue, so two that overlapped could finish in either order. */
  function enqueueOperation<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      connection ??= await openDatabase();
      if (!isMigrated) await migrateDatabase(connection);
      isMigrated = true;
      return operation(connection);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function readRecords<Item>(sql: string, parseRow: RowParser<Item>): Promise<Item[]> {
    const rows = await enqueueOperation((database) => database.getAllAsync(sql));
    return new Promise((resolve) => runInSlices(parseRows(rows, parseRow), resolve));
  }

  function executeWrite(sql: string, parameters: SqlParameter[]): Promise<void> {
    return enqueueOperation((database) => executeStatement(database, sql, parameters)).catch(rethrowWriteError);
  }

  function upsertRow(table: 'presets' | 'attempts', row: Record<string, SqlParameter>): Promise<void> {
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    return executeWrite(
      `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
      Object.values(row),
    );
  }

  return {
    listPresets: () => readRecords('SELECT * FROM presets ORDER BY created_at DESC, rowid DESC', parsePresetRow),
    savePreset: (preset) => upsertRow('presets', serializePreset(preset)),
    renamePreset: (id, name, updatedAt) =>
      executeWrite('UPDATE presets SET name = ?, updated_at = ? WHERE id = ?', [name, updatedAt, id]),
    deletePreset: (id) => executeWrite('DELETE FROM presets WHERE id = ?', [id]),

    async listAttempts() {
      const attempts = await readRecords(
        'SELECT * FROM attempts ORDER BY started_at DESC, rowid DESC',
        parseAttemptRow,
      );
      // Derived on each read, because an UPDATE at launch would fail on a full disk.
      return attempts.map((attempt) => (currentRunAttemptIds.has(attempt.id) ? attempt : abandonIfInProgress(attempt)));
    },
    saveAttempt(attempt) {
      currentRunAttemptIds.add(attempt.id);
      return upsertRow('attempts', serializeAttempt(attempt));
    },
    deleteAttempt: (id) => executeWrite('DELETE FROM attempts WHERE id = ?', [id]),
    clearAttempts: () => executeWrite('DELETE FROM attempts', []),
  };
}
