import type { Services } from '@/platform/Services';

import { interceptStatements } from '../interceptStatements';

const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|COMMIT)\b/;

/**
 * Runs `task` and kills it just before its write number `writeIndex`, counted from 0. As in a dead
 * process, no `catch` or `finally` runs, and an open transaction is rolled back. Resolves with
 * false if `task` finished first.
 */
export async function runWithKill(
  services: Services,
  writeIndex: number,
  task: (services: Services) => Promise<unknown>,
): Promise<boolean> {
  const connection = await services.openDatabase();
  let writeCount = 0;
  let isInTransaction = false;

  const wasKilled = await new Promise<boolean>((resolve, reject) => {
    const killableConnection = interceptStatements(connection, async (source) => {
      if (WRITE_STATEMENT.test(source)) writeCount++;
      if (writeCount > writeIndex) {
        resolve(true);
        await new Promise(() => undefined);
      }
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(source)) isInTransaction = source.startsWith('BEGIN');
    });
    const killableServices = { ...services, openDatabase: async () => killableConnection };
    task(killableServices).then(() => resolve(false), reject);
  });

  if (isInTransaction) await connection.execAsync('ROLLBACK');
  return wasKilled;
}
