import type { SqlExecutor } from './Database';
import { sql, type SqlQuery } from './sql';

/** `query` selects one row with a `count` column. */
export async function getCount(executor: SqlExecutor, query: SqlQuery): Promise<number> {
  const row = await executor.getFirst<{ count: number }>(query);
  return row?.count ?? 0;
}

/**
 * `query` selects one row with a JSON array in its `json` column. One JSON value crosses the native
 * boundary much faster than thousands of rows.
 */
export async function getJsonArray<Item>(executor: SqlExecutor, query: SqlQuery): Promise<Item[]> {
  const row = await executor.getFirst<{ json: string }>(query);
  return JSON.parse(row?.json ?? '[]') as Item[];
}

/** The `id` column of `query`, in its order. */
export function getIds(executor: SqlExecutor, query: SqlQuery): Promise<string[]> {
  return getJsonArray(executor, sql`SELECT json_group_array(id) AS json FROM (${query})`);
}
