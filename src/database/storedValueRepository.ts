import type { SqlExecutor } from './Database';
import { sql } from './sql';

export async function getStoredValue<Value>(
  executor: SqlExecutor,
  key: string,
): Promise<Value | null> {
  const row = await executor.getFirst<{ json: string }>(
    sql`SELECT json FROM stored_values WHERE key = ${key}`,
  );
  return row ? (JSON.parse(row.json) as Value) : null;
}

export async function setStoredValue(
  executor: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await executor.run(sql`REPLACE INTO stored_values VALUES (${key}, ${JSON.stringify(value)})`);
}
