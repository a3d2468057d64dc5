import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createKeyValueStorage } from '@test/key-value-storage';
import { createAttempt, createPreset } from '@test/record-factories';
import { createSqlJsDatabase } from '@test/sql-js-database';

import { createPrefsStore } from './prefs-store';
import { createRecordStore } from './record-store';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../test/fixtures/storage');

describe.each(readdirSync(FIXTURES_DIRECTORY))('storage format %s', (formatName) => {
  const readFixture = (fileName) => readFileSync(path.join(FIXTURES_DIRECTORY, formatName, fileName));
  const expected = JSON.parse(readFixture('expected.json'));
  let store;

  beforeEach(() => {
    store = createRecordStore(() => createSqlJsDatabase(readFixture('bellows.db')));
  });

  it('keeps its presets', async () => {
    expect(await store.listPresets()).toMatchObject(expected.presets);
  });

  it('keeps its attempts', async () => {
    expect(await store.listAttempts()).toMatchObject(expected.attempts);
  });

  it('keeps its preferences', async () => {
    const prefsStore = createPrefsStore(createKeyValueStorage(JSON.parse(readFixture('async-storage.json'))));

    expect(await prefsStore.getPrefs()).toMatchObject(expected.prefs);
  });

  it('accepts new records', async () => {
    await store.savePreset(createPreset());
    await store.saveAttempt(createAttempt());

    expect(await store.listPresets()).toContainEqual(createPreset());
    expect(await store.listAttempts()).toContainEqual(createAttempt());
  });
});
