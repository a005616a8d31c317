import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/platform/SqlConnection';

import { classifyFailure } from './classifyFailure';
import type { SqlQuery } from './sql';

/** What a repository function receives: the database, or an open transaction. */
export interface SqlExecutor {
  /** Returns the number of changed rows. */
  run(query: SqlQuery): Promise<number>;
  getAll<Row>(query: SqlQuery): Promise<Row[]>;
  getFirst<Row>(query: SqlQuery): Promise<Row | null>;
  executeScript(script: string): Promise<void>;
}

export interface Database extends SqlExecutor {
  /** `task` must use its `transaction` argument: a call on the database would wait for it forever. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Resolves with the first error that shows a damaged file. SQLite finds damage only on reading it. */
  waitForDamage(): Promise<unknown>;
  close(): Promise<void>;
}

/** Serialises all work on one connection, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  let reportDamage: (error: unknown) => void;
  const damageError = new Promise((resolve) => (reportDamage = resolve));
  const executor: SqlExecutor = {
    run: async ({ text, params }) => (await connection.runAsync(text, params)).changes,
    getAll: ({ text, params }) => connection.getAllAsync(text, params),
    getFirst: async <Row>({ text, params }: SqlQuery) =>
      (await connection.getAllAsync<Row>(text, params))[0] ?? null,
    executeScript: (script) => connection.execAsync(script),
  };

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await task(executor);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL SQLite has already rolled back, and that second error must not hide the first.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  async function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await mutex.runExclusive(task);
    } catch (error) {
      if (classifyFailure(error) === 'damaged') reportDamage(error);
      throw error;
    }
  }

  return {
    run: (query) => runExclusive(() => executor.run(query)),
    getAll: <Row>(query: SqlQuery) => runExclusive(() => executor.getAll<Row>(query)),
    getFirst: <Row>(query: SqlQuery) => runExclusive(() => executor.getFirst<Row>(query)),
    executeScript: (script) => runExclusive(() => executor.executeScript(script)),
    runTransaction: (task) => runExclusive(() => runTransaction(task)),
    waitForDamage: () => damageError,
    close: () => runExclusive(() => connection.closeAsync()),
  };
}
