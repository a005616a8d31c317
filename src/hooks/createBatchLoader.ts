import type { SqlExecutor } from '@/database/Database';

interface Batch<Key, Value> {
  keys: Key[];
  values: Promise<Value[]>;
}

/**
 * Turns `loadAll`, which returns one value per key in the order of `keys`, into a function that
 * loads one key. Calls made before the next microtask share one `loadAll`, so rows that mount
 * together can each have a query without each waiting for a turn of the database queue.
 */
export function createBatchLoader<Key, Value>(
  loadAll: (executor: SqlExecutor, keys: readonly Key[]) => Promise<(Value | null)[]>,
): (executor: SqlExecutor, key: Key) => Promise<Value | null> {
  const openBatches = new Map<SqlExecutor, Batch<Key, Value | null>>();

  function openBatch(executor: SqlExecutor): Batch<Key, Value | null> {
    const keys: Key[] = [];
    const values = Promise.resolve().then(() => {
      openBatches.delete(executor);
      return loadAll(executor, keys);
    });
    const batch = { keys, values };
    openBatches.set(executor, batch);
    return batch;
  }

  return async (executor, key) => {
    const { keys, values } = openBatches.get(executor) ?? openBatch(executor);
    const index = keys.push(key) - 1;
    return (await values)[index] ?? null;
  };
}
