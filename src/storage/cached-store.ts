import { createStore, type StoreApi } from 'zustand/vanilla';

import { createListCache, type ListCache } from './list-cache';
import { patchItem, removeItem, upsertItem } from './list-updates';
import { DEFAULT_PREFS, type AppPrefs } from './prefs';
import type { Attempt, Preset } from './records';
import type { Store } from './store';

export type CachedStore = {
  /** Writes through to the backing store and to the caches below. */
  store: Store;
  presetCache: ListCache<Preset>;
  attemptCache: ListCache<Attempt>;
  prefsState: StoreApi<{ prefs: AppPrefs; isLoaded: boolean }>;
  /** Falls back to the defaults, in memory only, if the read fails. */
  loadPrefs(): Promise<void>;
};

export function createCachedStore(backingStore: Store): CachedStore {
  const presetCache = createListCache(() => backingStore.listPresets());
  const attemptCache = createListCache(() => backingStore.listAttempts());
  const prefsState = createStore(() => ({ prefs: DEFAULT_PREFS, isLoaded: false }));

  const store: Store = {
    listPresets: () => backingStore.listPresets(),
    async savePreset(preset) {
      await backingStore.savePreset(preset);
      presetCache.applyUpdate((presets) => upsertItem(presets, preset, 'createdAt'));
    },
    async renamePreset(id, name, updatedAt) {
      await backingStore.renamePreset(id, name, updatedAt);
      presetCache.applyUpdate((presets) => patchItem(presets, id, { name, updatedAt }));
    },
    async deletePreset(id) {
      await backingStore.deletePreset(id);
      presetCache.applyUpdate((presets) => removeItem(presets, id));
    },

    listAttempts: () => backingStore.listAttempts(),
    async saveAttempt(attempt) {
      await backingStore.saveAttempt(attempt);
      attemptCache.applyUpdate((attempts) => upsertItem(attempts, attempt, 'startedAt'));
    },
    async deleteAttempt(id) {
      await backingStore.deleteAttempt(id);
      attemptCache.applyUpdate((attempts) => removeItem(attempts, id));
    },
    async clearAttempts() {
      await backingStore.clearAttempts();
      attemptCache.applyUpdate(() => []);
    },

    getPrefs: () => backingStore.getPrefs(),
    setPrefs(changes) {
      // Not rolled back on failure: a full disk must not keep the learner at the disclaimer or undo a choice.
      prefsState.setState(({ prefs }) => ({ prefs: { ...prefs, ...changes } }));
      return backingStore.setPrefs(changes);
    },
  };

  async function loadPrefs(): Promise<void> {
    const prefs = await backingStore.getPrefs().catch(() => DEFAULT_PREFS);
    prefsState.setState({ prefs, isLoaded: true });
  }

  return { store, presetCache, attemptCache, prefsState, loadPrefs };
}
