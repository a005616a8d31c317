import type { SqlExecutor } from '../Database';
import { getStoredValue, setStoredValue } from '../storedValueRepository';

const CHECKPOINT_KEY = 'librarySync.checkpoint';

export interface ScanPosition {
  cursor: string | null;
  indexedCount: number;
}

/** How far the index follows the library. It exists only while access stays full. */
export interface SyncCheckpoint {
  /** Taken before the scan began, so that changes during the scan are applied after it. */
  changeToken: string;
  /** Null once the scan is complete. */
  scanPosition: ScanPosition | null;
}

export function getSyncCheckpoint(executor: SqlExecutor): Promise<SyncCheckpoint | null> {
  return getStoredValue<SyncCheckpoint>(executor, CHECKPOINT_KEY);
}

/** Null makes the next sync a full scan. */
export function setSyncCheckpoint(
  executor: SqlExecutor,
  checkpoint: SyncCheckpoint | null,
): Promise<void> {
  return setStoredValue(executor, CHECKPOINT_KEY, checkpoint);
}
