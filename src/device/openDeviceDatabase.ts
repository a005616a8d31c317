import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/platform/SqlConnection';
import { BackupExclusion } from '@modules/backup-exclusion';

const DATABASE_NAME = 'keeplight.db';

/** The database stays out of backups: it holds locations, recognised text and device-local ids. */
export async function openDeviceDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // WAL then needs no shared-memory file, whose allocation fails on a full disk and blocks reads.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  await BackupExclusion?.excludeDirectory(defaultDatabaseDirectory);
  return connection;
}
