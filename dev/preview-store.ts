import { openDatabaseAsync } from 'expo-sqlite';

import type { Store } from '@/storage';
import { createDeviceStore, DATABASE_NAME } from '@/storage/device-store';
import { createFakeStore, type FakeFailure, type FakeStoreOptions } from '@test/fake-store';

declare global {
  interface Window {
    /** The app's store, for the browser console and e2e tests. Writes bypass the app's cache, and show after a reload. */
    store: Store;
    /** Read once at start-up. It carries initial rows, which are too large for a URL. */
    fakeStoreOptions?: FakeStoreOptions;
    executeSql: typeof executeSql;
  }
}

/**
 * Returns the real store, or the in-memory fake for `?store=fake`. The fake also takes `delayMs=600`, and
 * `failNext=readFailed` (repeatable) for calls that the app makes at start-up.
 */
export function createPreviewStore(query: URLSearchParams): Store {
  if (query.get('store') !== 'fake') return createDeviceStore();

  const store = createFakeStore({ delayMs: Number(query.get('delayMs')), ...window.fakeStoreOptions });
  for (const failure of query.getAll('failNext')) store.failNext(failure as FakeFailure);
  return store;
}

/** Runs `sql` on the real store's database, which seeds thousands of rows far faster than one write for each. */
export async function executeSql(sql: string): Promise<void> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(sql);
}
