import type { SqlConnection } from '@/platform/SqlConnection';

import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations';
import { sql } from './sql';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported ${supportedVersion}`);
  }
}

/** Applies each outstanding migration in its own transaction. Closes the connection on failure. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    await database.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON',
    );
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const row = await database.getFirst<{ user_version: number }>(sql`PRAGMA user_version`);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
