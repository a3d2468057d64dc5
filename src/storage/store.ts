import type { AppPrefs } from './prefs';
import type { Attempt, Preset } from './records';

export interface RecordStore {
  /** Newest `createdAt` first. */
  listPresets(): Promise<Preset[]>;
  /** Inserts `preset`, or replaces the one with its id. */
  savePreset(preset: Preset): Promise<void>;
  renamePreset(id: string, name: string, updatedAt: string): Promise<void>;
  deletePreset(id: string): Promise<void>;
  /** Newest `startedAt` first. An attempt left `inProgress` by an earlier run of the app is listed as `abandoned`. */
  listAttempts(): Promise<Attempt[]>;
  /** Inserts `attempt`, or replaces the one with its id. */
  saveAttempt(attempt: Attempt): Promise<void>;
  deleteAttempt(id: string): Promise<void>;
  clearAttempts(): Promise<void>;
}

export interface PrefsStore {
  getPrefs(): Promise<AppPrefs>;
  /** Writes only the fields of `changes`. */
  setPrefs(changes: Partial<AppPrefs>): Promise<void>;
}

/** Calls take effect in the order in which they are made. A write to a full disk rejects with `StorageFull`. */
export interface Store extends RecordStore, PrefsStore {}
