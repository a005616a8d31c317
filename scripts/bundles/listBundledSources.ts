import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, readSources } from '../readSources';

const PLATFORMS = ['ios', 'android'];

/** `sources` are paths from the project root, with a leading slash. */
export interface Bundle {
  platform: string;
  sources: string[];
}

/** Exports the release bundle of each platform, and reads its source map. */
export function listBundledSources(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keeplight-export-'));
  try {
    exportBundles(outputDirectory);
    return PLATFORMS.map((platform) => ({
      platform,
      sources: readSources(
        path.join(outputDirectory, '_expo/static/js', platform),
        /\.map$/,
      ).flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources),
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm, and only the source maps are read.
  const outputOptions = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...outputOptions], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}
