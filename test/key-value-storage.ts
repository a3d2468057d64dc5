/** The two AsyncStorage methods that the store uses, over `entries`, which they read and modify in place. */
export function createKeyValueStorage(entries: Record<string, string> = {}) {
  return {
    multiGet: async (keys: readonly string[]) =>
      keys.map((key): [string, string | null] => [key, entries[key] ?? null]),
    async multiSet(pairs: readonly (readonly [string, string])[]) {
      Object.assign(entries, Object.fromEntries(pairs));
    },
  };
}
