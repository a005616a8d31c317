import type { SqlConnection } from '@/platform/SqlConnection';

import { NewerDatabaseError } from './classifyFailure';
import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations';
import { sql } from './sql';

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
  -- Up to 32 MB, which holds the index pages that a large sync keeps rewriting.
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
  -- A 16 MB log: fewer checkpoints than the default 4 MB, and still small on a full phone.
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA journal_size_limit = 16777216;
`;

/** Applies each outstanding migration in its own transaction. Closes the connection on failure. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    const row = await database.getFirst<{ user_version: number }>(sql`PRAGMA user_version`);
    const storedVersion = row?.user_version ?? 0;
    // Precedes the settings, because journal_mode can write to the file.
    if (storedVersion > migrations.length) {
      throw new NewerDatabaseError(storedVersion, migrations.length);
    }
    await database.executeScript(CONNECTION_SETTINGS);
    for (let version = storedVersion + 1; version <= migrations.length; version++) {
      await database.runTransaction((transaction) =>
        transaction.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
      );
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
