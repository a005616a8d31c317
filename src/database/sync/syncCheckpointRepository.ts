import type { SqlExecutor } from '../Database';
import { sql } from '../sql';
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

export function setSyncCheckpoint(
  executor: SqlExecutor,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  return setStoredValue(executor, CHECKPOINT_KEY, checkpoint);
}

/** Makes the next sync a full scan. Without a checkpoint it writes nothing, so it needs no disk space. */
export async function clearSyncCheckpoint(executor: SqlExecutor): Promise<void> {
  await executor.run(sql`DELETE FROM stored_values WHERE key = ${CHECKPOINT_KEY}`);
}
