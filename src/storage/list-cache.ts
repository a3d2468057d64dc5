import { createStore, type StoreApi } from 'zustand/vanilla';

export type ListState<Item> = {
  /** Empty unless `status` is 'ready'. */
  items: Item[];
  status: 'loading' | 'ready' | 'failed';
};

export type ListCache<Item> = {
  state: StoreApi<ListState<Item>>;
  /** Reads the list unless it is already cached or being read. */
  loadItems(): void;
  /** Mirrors a successful write in memory: rereading and validating thousands of rows would stall the live traces. */
  applyUpdate(updateItems: (items: Item[]) => Item[]): void;
};

export function createListCache<Item>(readItems: () => Promise<Item[]>): ListCache<Item> {
  const state = createStore<ListState<Item>>(() => ({ items: [], status: 'loading' }));
  let pendingRead: Promise<ListState<Item>> | undefined;

  async function startRead(): Promise<void> {
    const read = readItems().then<ListState<Item>, ListState<Item>>(
      (items) => ({ items, status: 'ready' }),
      () => ({ items: [], status: 'failed' }),
    );
    pendingRead = read;
    state.setState({ status: 'loading' });

    const result = await read;
    if (pendingRead !== read) return;
    pendingRead = undefined;
    state.setState(result);
  }

  return {
    state,
    loadItems() {
      if (!pendingRead && state.getState().status !== 'ready') void startRead();
    },
    applyUpdate(updateItems) {
      const { items, status } = state.getState();
      if (status === 'ready') state.setState({ items: updateItems(items) });
      // A pending read may predate the write, and a failed one may succeed now that the database accepts calls.
      else if (pendingRead || status === 'failed') void startRead();
    },
  };
}
