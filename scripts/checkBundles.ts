// Exports the iOS and Android bundles and checks that they contain no development tooling.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, readSources } from './readSources';
import { reportProblems } from './reportProblems';

const PLATFORMS = ['ios', 'android'];

// Source maps name files from the project root, with a leading slash.
const DEVICE_SERVICES_SOURCE = '/src/device/createDeviceServices.ts';
const TOOLING_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|^\/(app|src|modules)\/.*__tests__\//;

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm, and the check reads only source maps.
  const outputOptions = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...outputOptions], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function checkBundle(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sources = readSources(bundleDirectory, /\.map$/).flatMap(
    (sourceMap): string[] => JSON.parse(sourceMap).sources,
  );
  if (!sources.includes(DEVICE_SERVICES_SOURCE)) {
    return [`The ${platform} bundle lacks ${DEVICE_SERVICES_SOURCE}`];
  }
  return sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keeplight-export-'));
try {
  exportBundles(outputDirectory);
  reportProblems(
    PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform)),
    'The bundles contain no development tooling.',
  );
} finally {
  rmSync(outputDirectory, { recursive: true });
}
