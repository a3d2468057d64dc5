import { createAttempt, createPreset } from '@test/record-factories';
import { createSqlJsDatabase, limitToCurrentSize } from '@test/sql-js-database';
import { createRecordStore } from './record-store';
import { StorageFull } from './write-errors';

let database;
let store;

beforeEach(async () => {
  database = await createSqlJsDatabase();
  store = createRecordStore(async () => database);
});

describe('opening', () => {
  it('opens the database once, on first use', async () => {
    const openDatabase = jest.fn(async () => database);
    const lazyStore = createRecordStore(openDatabase);
    expect(openDatabase).not.toHaveBeenCalled();

    await Promise.all([lazyStore.listPresets(), lazyStore.listAttempts()]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it('retries a failed open on the next call', async () => {
    const openDatabase = jest.fn(async () => database).mockRejectedValueOnce(new Error('unable to open database file'));
    const retryingStore = createRecordStore(openDatabase);

    await expect(retryingStore.listPresets()).rejects.toThrow('unable to open');
    expect(await retryingStore.listPresets()).toEqual([]);
  });

  it('rolls back a migration that fills the disk, and runs it again on the next call', async () => {
    // Three pages hold the schema and the first table with its index, but not the second table.
    await database.execAsync('PRAGMA max_page_count = 3');

    await expect(store.savePreset(createPreset())).rejects.toBeInstanceOf(StorageFull);
    expect(await database.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);

    await database.execAsync('PRAGMA max_page_count = 100');
    await store.savePreset(createPreset());
    expect(await store.listPresets()).toEqual([createPreset()]);
  });

  it('does not lower a user_version written by a newer release', async () => {
    await store.savePreset(createPreset());
    await database.execAsync('PRAGMA user_version = 999');

    expect(await createRecordStore(async () => database).listPresets()).toHaveLength(1);
    expect(await database.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 999 }]);
  });
});

describe('invalid rows', () => {
  it.each([
    `settings = '{"mode":'`,
    `settings = json_set(settings, '$.mode', 'HFOV')`,
    `settings = json_set(settings, '$.tidalVolumeMl', 5000)`,
    `settings = json_set(settings, '$.rateBpm', 30, '$.inspTimeS', 3)`,
    `settings = json_remove(settings, '$.fio2')`,
    `alarm_limits = json_set(alarm_limits, '$.lowVtMlPerKg', 11)`,
    `alarm_limits = 'null'`,
    `patient_id = 'removed-patient'`,
    `created_at = 'yesterday'`,
  ])('skips and retains a preset with %s', async (assignment) => {
    for (const id of ['invalid', 'valid']) await store.savePreset(createPreset({ id }));
    await database.execAsync(`UPDATE presets SET ${assignment} WHERE id = 'invalid'`);

    expect(await store.listPresets()).toEqual([createPreset({ id: 'valid' })]);
    expect(await database.getAllAsync('SELECT id FROM presets')).toHaveLength(2);
  });

  it.each([`step_scores = '[10,'`, `total_score = 101`, `status = 'paused'`, `started_at = x'00ff'`])(
    'skips and retains an attempt with %s',
    async (assignment) => {
      for (const id of ['invalid', 'valid']) await store.saveAttempt(createAttempt({ id }));
      await database.execAsync(`UPDATE attempts SET ${assignment} WHERE id = 'invalid'`);

      expect(await store.listAttempts()).toEqual([createAttempt({ id: 'valid' })]);
      expect(await database.getAllAsync('SELECT id FROM attempts')).toHaveLength(2);
    },
  );
});

describe('write errors', () => {
  it('passes on an error other than a full disk unchanged', async () => {
    await store.listPresets();
    await database.execAsync('PRAGMA query_only = ON');

    await expect(store.savePreset(createPreset())).rejects.toThrow('readonly database');
  });

  it('reports a full disk even if finalizing the statement also fails', async () => {
    await store.listPresets();
    await limitToCurrentSize(database);
    const { prepareAsync } = database;
    database.prepareAsync = async (sql) => ({
      ...(await prepareAsync(sql)),
      finalizeAsync: () => Promise.reject(new Error('Error finalizing statement')),
    });

    await expect(store.savePreset(createPreset({ name: 'x'.repeat(20_000) }))).rejects.toBeInstanceOf(StorageFull);
  });
});

it('lists an attempt left inProgress by an earlier run as abandoned', async () => {
  const attempt = createAttempt({ status: 'inProgress', finishedAt: undefined });
  await store.saveAttempt(attempt);

  const relaunchedStore = createRecordStore(async () => database);

  expect(await relaunchedStore.listAttempts()).toEqual([{ ...attempt, status: 'abandoned' }]);
});

it('lets timers run before a list is validated', async () => {
  await store.savePreset(createPreset());
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await store.listPresets();

  expect(onTimeout).toHaveBeenCalled();
});
