import type { SqlExecutor } from './Database';
import { sql, type SqlQuery } from './sql';

/** The `id` column of `query`, in its order. One JSON value crosses the native boundary faster than rows. */
export async function getIds(executor: SqlExecutor, query: SqlQuery): Promise<string[]> {
  const row = await executor.getFirst<{ json: string }>(
    sql`SELECT json_group_array(id) AS json FROM (${query})`,
  );
  return JSON.parse(row?.json ?? '[]') as string[];
}
