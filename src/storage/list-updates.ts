export type Identified = {
  id: string;
};

export function removeItem<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function patchItem<Item extends Identified>(items: Item[], id: string, changes: Partial<Item>): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

/** Keeps `items` in descending order of `timestampKey`, with `newItem` first among equal timestamps. */
export function upsertItem<Key extends string, Item extends Identified & Record<Key, string>>(
  items: Item[],
  newItem: Item,
  timestampKey: Key,
): Item[] {
  const otherItems = removeItem(items, newItem.id);
  const newerItems = otherItems.filter((item) => item[timestampKey] > newItem[timestampKey]);
  return [...newerItems, newItem, ...otherItems.slice(newerItems.length)];
}
