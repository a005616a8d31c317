import { createHash } from 'node:crypto';
import path from 'node:path';

/** Git-ignored, and safe to delete while the dev server is stopped. */
export const CACHE_DIRECTORY = path.join(__dirname, '.cache');

export function getCacheKey(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}
