import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getGeneratedPath(relativePath: string): string {
  const directory = process.env.PREBUILD_DIRECTORY;
  if (!directory) throw new Error('PREBUILD_DIRECTORY is not set; run scripts/checkPrebuild.sh');
  return path.join(directory, relativePath);
}

export function readGeneratedFile(relativePath: string): string {
  return readFileSync(getGeneratedPath(relativePath), 'utf8');
}
