import { openNodeConnection } from '@test/openNodeConnection';

import { NewerDatabaseError } from '../classifyFailure';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';
import { sql } from '../sql';

describe('openDatabase', () => {
  it('applies every migration to a new database', async () => {
    const database = await openDatabase(openNodeConnection());

    expect(await database.getFirst(sql`PRAGMA user_version`)).toEqual({
      user_version: MIGRATIONS.length,
    });
  });

  it('keeps nothing of a migration that fails midway', async () => {
    const connection = { ...openNodeConnection(), closeAsync: () => Promise.resolve() };

    await expect(
      openDatabase(connection, ['CREATE TABLE a (x)', 'CREATE TABLE b (x); INVALID']),
    ).rejects.toThrow('syntax error');

    expect(await connection.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([
      { name: 'a' },
    ]);
  });

  it('refuses a database from a newer version', async () => {
    const connection = openNodeConnection();
    await connection.execAsync('PRAGMA user_version = 999');

    await expect(openDatabase(connection)).rejects.toBeInstanceOf(NewerDatabaseError);
  });
});
