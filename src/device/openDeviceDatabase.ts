import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/platform/SqlConnection';
import { BackupExclusion } from '@modules/backup-exclusion';

const DATABASE_NAME = 'keeplight.db';

/** The database stays out of backups: it holds locations, recognised text and device-local ids. */
export async function openDeviceDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await BackupExclusion?.excludeDirectory(defaultDatabaseDirectory);
  return connection;
}
