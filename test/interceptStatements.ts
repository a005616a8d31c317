import type { SqlConnection } from '@/platform/SqlConnection';

/** Awaits `onStatement` before each statement. A rejection fails that statement without running it. */
export function interceptStatements(
  connection: SqlConnection,
  onStatement: (source: string) => Promise<void>,
): SqlConnection {
  return {
    async execAsync(source) {
      await onStatement(source);
      return connection.execAsync(source);
    },
    async runAsync(source, params) {
      await onStatement(source);
      return connection.runAsync(source, params);
    },
    async getAllAsync(source, params) {
      await onStatement(source);
      return connection.getAllAsync(source, params);
    },
    closeAsync: () => connection.closeAsync(),
  };
}
