import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createCachedStore, type CachedStore } from './cached-store';
import type { Store } from './store';

const CachedStoreContext = createContext<CachedStore | null>(null);

type StoreProviderProps = {
  /** Read on the first render only. */
  store: Store;
  children: ReactNode;
};

/** Renders `children` once the preferences have been read, so that no screen flashes its defaults. */
export function StoreProvider({ store, children }: StoreProviderProps): ReactNode {
  const [cachedStore] = useState(() => createCachedStore(store));
  const isLoaded = useStore(cachedStore.prefsState, (state) => state.isLoaded);

  useEffect(() => {
    void cachedStore.loadPrefs();
  }, [cachedStore]);

  return isLoaded ? <CachedStoreContext value={cachedStore}>{children}</CachedStoreContext> : null;
}

export function useCachedStore(): CachedStore {
  const cachedStore = use(CachedStoreContext);
  if (!cachedStore) throw new Error('Storage hooks require a StoreProvider ancestor');
  return cachedStore;
}
