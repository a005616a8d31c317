import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Returns the text of each file below `directory` whose relative POSIX path matches `pattern`. */
export function readSources(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath.replaceAll(path.sep, '/')))
    .map((relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'));
}
