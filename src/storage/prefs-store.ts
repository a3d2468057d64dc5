import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { parseJson } from './parse-json';
import { appPrefsSchema, DEFAULT_PREFS } from './prefs';
import type { PrefsStore } from './store';
import { rethrowWriteError } from './write-errors';

const KEY_PREFIX = 'bellows.prefs.v1.';

/** One key for each preference: a write needs no prior read and cannot overwrite another preference. */
export function createPrefsStore(keyValueStorage: Pick<AsyncStorageStatic, 'multiGet' | 'multiSet'>): PrefsStore {
  return {
    async getPrefs() {
      const entries = await keyValueStorage.multiGet(Object.keys(DEFAULT_PREFS).map((name) => KEY_PREFIX + name));
      const fields = entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), parseJson(value)]);
      return appPrefsSchema.parse(Object.fromEntries(fields));
    },

    async setPrefs(changes) {
      await keyValueStorage
        .multiSet(Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]))
        .catch(rethrowWriteError);
    },
  };
}
