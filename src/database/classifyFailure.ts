export type FailureCause = 'diskFull' | 'damaged' | 'newerVersion' | 'unknown';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported ${supportedVersion}`);
  }
}

/** expo-sqlite exposes SQLite's result only through the error message. */
export function classifyFailure(error: unknown): FailureCause {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  const message = String(error);
  if (/disk is full/i.test(message)) return 'diskFull';
  if (/image is malformed|malformed database schema|not a database/i.test(message))
    return 'damaged';
  return 'unknown';
}
