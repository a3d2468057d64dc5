export class StorageFull extends Error {
  override readonly name = 'StorageFull';

  constructor(options?: ErrorOptions) {
    super('Write failed: no space left on the device', options);
  }
}

/** Neither native module passes a structured error code to JavaScript, so the message is all there is to match. */
const DISK_FULL_PATTERNS = [
  // SQLITE_FULL: expo-sqlite on both platforms, and AsyncStorage on Android.
  /database or disk is full/,
  // NSFileWriteOutOfSpaceError and ENOSPC: AsyncStorage on iOS. The text that follows the code is localised.
  /NSCocoaErrorDomain Code=640\b/,
  /NSPOSIXErrorDomain Code=28\b/,
];

function isDiskFullError(error: unknown): boolean {
  // `AsyncStorage.multiSet` rejects with an array of errors, whose messages `String` joins.
  const message = String(error);
  return DISK_FULL_PATTERNS.some((pattern) => pattern.test(message));
}

/** Rethrows a native disk-full `error` as `StorageFull`, and any other unchanged. */
export function rethrowWriteError(error: unknown): never {
  throw isDiskFullError(error) ? new StorageFull({ cause: error }) : error;
}

function describeCause(error: unknown): string {
  return error instanceof StorageFull ? 'storage full' : 'please try again';
}

export function describeWriteError(error: unknown): string {
  return `Could not save — ${describeCause(error)}`;
}

export function describeDeleteError(error: unknown): string {
  return `Could not delete — ${describeCause(error)}`;
}
