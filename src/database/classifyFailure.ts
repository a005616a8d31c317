import { NewerDatabaseError } from './openDatabase';

export type FailureCause = 'diskFull' | 'damaged' | 'newerVersion' | 'unknown';

/** expo-sqlite exposes SQLite's result only through the error message. */
export function classifyFailure(error: unknown): FailureCause {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  const message = String(error);
  if (/disk is full/i.test(message)) return 'diskFull';
  if (/malformed|not a database/i.test(message)) return 'damaged';
  return 'unknown';
}
