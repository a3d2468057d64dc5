import { useEffect } from 'react';
import { useStore as useSelector } from 'zustand';

import type { ListCache, ListState } from './list-cache';
import type { AppPrefs } from './prefs';
import type { Attempt, Preset } from './records';
import type { Store } from './store';
import { useCachedStore } from './StoreProvider';

export interface StoredList<Item> extends ListState<Item> {
  /** Reads the list again after a failure. */
  retry(): void;
}

/** A successful write through the returned store updates every mounted list. */
export function useStore(): Store {
  return useCachedStore().store;
}

export function usePrefs(): AppPrefs {
  return useSelector(useCachedStore().prefsState, (state) => state.prefs);
}

/** The changes apply in memory at once, and stay applied until the app closes even if the returned promise rejects. */
export function useUpdatePrefs(): (changes: Partial<AppPrefs>) => Promise<void> {
  return useStore().setPrefs;
}

export function usePresets(): StoredList<Preset> {
  return useStoredList(useCachedStore().presetCache);
}

export function useAttempts(): StoredList<Attempt> {
  return useStoredList(useCachedStore().attemptCache);
}

function useStoredList<Item>({ state, loadItems }: ListCache<Item>): StoredList<Item> {
  const listState = useSelector(state);
  useEffect(() => loadItems(), [loadItems]);
  return { ...listState, retry: loadItems };
}
