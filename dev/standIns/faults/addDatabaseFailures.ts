import { delay } from 'es-toolkit';

import type { SqlConnection } from '@/platform/SqlConnection';
import { interceptStatements } from '@test/interceptStatements';

import type { DevContext } from '../../DevContext';

const SLOW_STATEMENT_DELAY_MS = 15_000;
const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE)\b/;

/** Fails statements with SQLite's own messages, as `settings.failures` asks. The file stays intact. */
export function addDatabaseFailures(
  connection: SqlConnection,
  { settings }: DevContext,
): SqlConnection {
  return interceptStatements(connection, async (source) => {
    const { failures } = settings.getState();
    if (failures.includes('databaseFile')) throw new Error('database disk image is malformed');
    if (failures.includes('databaseBusy')) throw new Error('database is locked');
    if (failures.includes('databaseSlow')) await delay(SLOW_STATEMENT_DELAY_MS);
    if (failures.includes('diskSpace') && WRITE_STATEMENT.test(source)) {
      throw new Error('database or disk is full');
    }
  });
}
