import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/platform/SqlConnection';

/** Real SQLite for Node, behind the interface that expo-sqlite provides on a phone. */
export function openNodeConnection(filePath = ':memory:'): SqlConnection {
  const database = new Database(filePath);
  // This build has no shared memory, and supports WAL only under an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getAllAsync: async <Row>(source: string, params: Parameters<SqlConnection['runAsync']>[1]) =>
      database.all(source, params) as Row[],
    closeAsync: async () => database.close(),
  };
}
