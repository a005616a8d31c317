import type { SqlExecutor } from '@/database/Database';
import { sql, type SqlQuery } from '@/database/sql';

/** Runs `runQueries`, and returns the `EXPLAIN QUERY PLAN` steps of every query that it sent. */
export async function explainQueries(
  executor: SqlExecutor,
  runQueries: (executor: SqlExecutor) => Promise<unknown>,
): Promise<string[]> {
  const queries: SqlQuery[] = [];

  function recordQuery(query: SqlQuery): SqlQuery {
    queries.push(query);
    return query;
  }

  await runQueries({
    ...executor,
    getAll: (query) => executor.getAll(recordQuery(query)),
    getFirst: (query) => executor.getFirst(recordQuery(query)),
  });
  if (queries.length === 0) throw new Error('runQueries sent no query');
  const plans = await Promise.all(
    queries.map((query) => executor.getAll<{ detail: string }>(sql`EXPLAIN QUERY PLAN ${query}`)),
  );
  return plans.flat().map(({ detail }) => detail);
}

/** Sources that are not stored tables: a subquery's rows, a JSON parameter and a constant. */
const INTERMEDIATE_SOURCE = /^SCAN (\(subquery-\d+\)|candidate|json_each|CONSTANT ROW)/;

/** Steps that read a whole table or index. Building an automatic index does that too. */
export function findFullScans(steps: readonly string[]): string[] {
  return steps.filter(
    (step) =>
      (step.startsWith('SCAN') && !INTERMEDIATE_SOURCE.test(step)) || step.includes('AUTOMATIC'),
  );
}

export function findTemporarySorts(steps: readonly string[]): string[] {
  return steps.filter((step) => step.includes('TEMP B-TREE'));
}
