import { createFakeStore } from '@test/fake-store';
import { createKeyValueStorage } from '@test/key-value-storage';
import { createAttempt, createPreset } from '@test/record-factories';
import { createSqlJsDatabase, limitToCurrentSize } from '@test/sql-js-database';
import { DEFAULT_PREFS } from './prefs';
import { createPrefsStore } from './prefs-store';
import { createRecordStore } from './record-store';
import { StorageFull } from './write-errors';

const DAY_1 = '2027-01-01T09:00:00.000Z';
const DAY_2 = '2027-01-02T09:00:00.000Z';
const DAY_3 = '2027-01-03T09:00:00.000Z';
const MULTI_PAGE_TEXT = 'x'.repeat(20_000);

async function setUpFakeStore() {
  const store = createFakeStore();
  return { store, fillDisk: async () => store.failNext('storageFull') };
}

async function setUpSqlStore() {
  const database = await createSqlJsDatabase();
  const store = { ...createRecordStore(async () => database), ...createPrefsStore(createKeyValueStorage()) };
  return { store, fillDisk: () => limitToCurrentSize(database) };
}

describe.each([
  ['fake store', setUpFakeStore],
  ['SQL store', setUpSqlStore],
])('%s', (_name, setUpStore) => {
  let store;
  let fillDisk;

  beforeEach(async () => {
    ({ store, fillDisk } = await setUpStore());
  });

  it('starts with no records and the default preferences', async () => {
    expect(await store.listPresets()).toEqual([]);
    expect(await store.listAttempts()).toEqual([]);
    expect(await store.getPrefs()).toEqual(DEFAULT_PREFS);
  });

  describe.each([
    ['Preset', createPreset, 'createdAt'],
    ['Attempt', createAttempt, 'startedAt'],
  ])('%s records', (recordType, createRecord, timestampKey) => {
    const saveRecord = (record) => store[`save${recordType}`](record);
    const deleteRecord = (id) => store[`delete${recordType}`](id);
    const listRecords = () => store[`list${recordType}s`]();
    const listIds = async () => (await listRecords()).map((record) => record.id);

    it('lists a saved record unchanged', async () => {
      await saveRecord(createRecord());

      expect(await listRecords()).toEqual([createRecord()]);
    });

    it(`orders by ${timestampKey}, newest first`, async () => {
      for (const day of [DAY_2, DAY_3, DAY_1]) await saveRecord(createRecord({ id: day, [timestampKey]: day }));

      expect(await listIds()).toEqual([DAY_3, DAY_2, DAY_1]);
    });

    it('lists the later save first when timestamps are equal', async () => {
      for (const id of ['b', 'c', 'a']) await saveRecord(createRecord({ id }));

      expect(await listIds()).toEqual(['a', 'c', 'b']);
    });

    it('replaces the record with the same id', async () => {
      await saveRecord(createRecord({ [timestampKey]: DAY_1 }));
      await saveRecord(createRecord({ [timestampKey]: DAY_2 }));

      expect(await listRecords()).toEqual([createRecord({ [timestampKey]: DAY_2 })]);
    });

    it('deletes only the record with the given id', async () => {
      for (const id of ['a', 'b']) await saveRecord(createRecord({ id }));
      await deleteRecord('a');
      await deleteRecord('missing');

      expect(await listIds()).toEqual(['b']);
    });

    it('applies calls that are not awaited in call order', async () => {
      void saveRecord(createRecord({ id: 'a' }));
      void saveRecord(createRecord({ id: 'b' }));
      void deleteRecord('a');

      expect(await listIds()).toEqual(['b']);
    });

    it('rejects a save to a full disk with StorageFull and keeps existing records', async () => {
      await saveRecord(createRecord({ id: 'a' }));
      await fillDisk();

      await expect(saveRecord(createRecord({ id: MULTI_PAGE_TEXT }))).rejects.toBeInstanceOf(StorageFull);
      expect(await listIds()).toEqual(['a']);
    });
  });

  it.each([`O'Brien's "best" PEEP`, `'); DROP TABLE presets; --`, '肺保護 🫁 تهوية', '?1 $name 100%', '007'])(
    'stores the preset name %s verbatim',
    async (name) => {
      await store.savePreset(createPreset({ id: 'saved', name }));
      await store.savePreset(createPreset({ id: 'renamed' }));
      await store.renamePreset('renamed', name, DAY_3);

      expect((await store.listPresets()).map((preset) => preset.name)).toEqual([name, name]);
    },
  );

  it('changes only name and updatedAt of the renamed preset', async () => {
    for (const id of ['a', 'b']) await store.savePreset(createPreset({ id }));
    await store.renamePreset('a', 'Renamed', DAY_3);

    expect(await store.listPresets()).toEqual([
      createPreset({ id: 'b' }),
      createPreset({ id: 'a', name: 'Renamed', updatedAt: DAY_3 }),
    ]);
  });

  it('keeps the old name when a rename fails on a full disk', async () => {
    await store.savePreset(createPreset({ id: 'a' }));
    await fillDisk();

    await expect(store.renamePreset('a', MULTI_PAGE_TEXT, DAY_3)).rejects.toBeInstanceOf(StorageFull);
    expect(await store.listPresets()).toEqual([createPreset({ id: 'a' })]);
  });

  it('lists an open attempt of the current run as inProgress', async () => {
    const attempt = createAttempt({ status: 'inProgress', finishedAt: undefined, stepScores: [], totalScore: 0 });
    await store.saveAttempt(attempt);

    expect(await store.listAttempts()).toEqual([attempt]);
  });

  it('clears attempts and keeps presets', async () => {
    await store.savePreset(createPreset());
    await store.saveAttempt(createAttempt());
    await store.clearAttempts();

    expect(await store.listAttempts()).toEqual([]);
    expect(await store.listPresets()).toHaveLength(1);
  });

  it('merges successive preference changes', async () => {
    await store.setPrefs({ co2Unit: 'kPa' });
    await store.setPrefs({ keepAwake: false });

    expect(await store.getPrefs()).toEqual({ ...DEFAULT_PREFS, co2Unit: 'kPa', keepAwake: false });
  });
});
