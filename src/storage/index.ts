export { useAttempts, usePrefetchLists, usePrefs, usePresets, useStorage, useUpdatePrefs } from './hooks';
export { type AppPrefs, type Co2Unit, type SweepSpeed } from './prefs';
export type { Attempt, Preset } from './records';
export type { Store } from './store';
export { StoreProvider } from './StoreProvider';
export { useUndoableDelete } from './use-undoable-delete';
export { describeDeleteError, describeWriteError, StorageFull } from './write-errors';
