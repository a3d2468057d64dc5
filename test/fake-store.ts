import { patchItem, removeItem, upsertItem } from '@/storage/list-updates';
import { DEFAULT_PREFS, type AppPrefs } from '@/storage/prefs';
import { abandonIfInProgress, type Attempt, type Preset } from '@/storage/records';
import type { Store } from '@/storage/store';
import { StorageFull } from '@/storage/write-errors';

export type FakeFailure = 'storageFull' | 'writeFailed' | 'readFailed';

export interface FakeStoreOptions {
  /** Latency of every call. */
  delayMs?: number;
  /** Rejects the two list reads of the app's launch, so that the first screen to need a list reads it. */
  shouldFailPrefetch?: boolean;
  /** Initial contents, as left by an earlier run of the app. Lists are given newest first. */
  presets?: Preset[];
  attempts?: Attempt[];
  prefs?: Partial<AppPrefs>;
}

export interface FakeStore extends Store {
  /** Rejects the next read ('readFailed') or the next write (the others). Repeated calls queue further failures. */
  failNext(failure: FakeFailure): void;
}

export function createFakeStore(options: FakeStoreOptions = {}): FakeStore {
  let presets = options.presets ?? [];
  let attempts = (options.attempts ?? []).map(abandonIfInProgress);
  let prefs = { ...DEFAULT_PREFS, ...options.prefs };
  const prefetchFailures: FakeFailure[] = options.shouldFailPrefetch ? ['readFailed', 'readFailed'] : [];
  const readFailures: FakeFailure[] = [];
  const writeFailures: FakeFailure[] = [];

  async function simulateCall(failure: FakeFailure | undefined): Promise<void> {
    if (options.delayMs) await new Promise((resolve) => setTimeout(resolve, options.delayMs));
    if (failure === 'storageFull') throw new StorageFull();
    if (failure) throw new Error(`Fake store failure: ${failure}`);
  }

  async function readValue<Value>(getValue: () => Value, failure = readFailures.shift()): Promise<Value> {
    await simulateCall(failure);
    return getValue();
  }

  async function writeValue(assignValue: () => unknown): Promise<void> {
    await simulateCall(writeFailures.shift());
    assignValue();
  }

  return {
    listPresets: () => readValue(() => presets, prefetchFailures.shift()),
    savePreset: (preset) => writeValue(() => (presets = upsertItem(presets, preset, 'createdAt'))),
    renamePreset: (id, name, updatedAt) => writeValue(() => (presets = patchItem(presets, id, { name, updatedAt }))),
    deletePreset: (id) => writeValue(() => (presets = removeItem(presets, id))),
    listAttempts: () => readValue(() => attempts, prefetchFailures.shift()),
    saveAttempt: (attempt) => writeValue(() => (attempts = upsertItem(attempts, attempt, 'startedAt'))),
    deleteAttempt: (id) => writeValue(() => (attempts = removeItem(attempts, id))),
    clearAttempts: () => writeValue(() => (attempts = [])),
    getPrefs: () => readValue(() => prefs),
    setPrefs: (changes) => writeValue(() => (prefs = { ...prefs, ...changes })),
    failNext(failure) {
      (failure === 'readFailed' ? readFailures : writeFailures).push(failure);
    },
  };
}
