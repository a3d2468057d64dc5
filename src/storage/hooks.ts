import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ListCache, ListState } from './list-cache';
import type { AppPrefs } from './prefs';
import type { Attempt, Preset } from './records';
import type { Store } from './store';
import { useCachedStore } from './StoreProvider';

type StoredList<Item> = ListState<Item> & {
  /** Reads the list again after a failure. */
  retry(): void;
};

/** A successful write through the returned store updates every mounted list. */
export function useStorage(): Store {
  return useCachedStore().store;
}

export function usePrefs(): AppPrefs {
  return useStore(useCachedStore().prefsState, (state) => state.prefs);
}

/** The changes apply in memory at once, and stay applied until the app closes even if the returned promise rejects. */
export function useUpdatePrefs(): (changes: Partial<AppPrefs>) => Promise<void> {
  return useStorage().setPrefs;
}

export function usePresets(): StoredList<Preset> {
  return useStoredList(useCachedStore().presetCache);
}

export function useAttempts(): StoredList<Attempt> {
  return useStoredList(useCachedStore().attemptCache);
}

/** Reads both lists in the background, so that their screens wait for neither the database nor the validation. */
export function usePrefetchLists(): void {
  const { presetCache, attemptCache } = useCachedStore();
  useEffect(() => {
    presetCache.loadItems();
    attemptCache.loadItems();
  }, [presetCache, attemptCache]);
}

function useStoredList<Item>({ state, loadItems }: ListCache<Item>): StoredList<Item> {
  const listState = useStore(state);
  useEffect(() => loadItems(), [loadItems]);
  return { ...listState, retry: loadItems };
}
