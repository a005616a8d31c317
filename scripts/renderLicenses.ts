// Writes the list that Settings › Licenses shows. Run it after changing the app's dependencies.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { PROJECT_DIRECTORY } from './readSources';

function readLicense(packageName: string): string {
  // Tamagui's manifests omit the field; the LICENSE file of the main package covers them all.
  if (/^@?tamagui/.test(packageName)) return 'MIT';
  const manifestPath = path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'package.json');
  const { license } = JSON.parse(readFileSync(manifestPath, 'utf8')) as { license?: string };
  if (!license) throw new Error(`${manifestPath} has no "license" field`);
  return license;
}

const licenses = Object.fromEntries(
  Object.keys(dependencies).map((name) => [name, readLicense(name)]),
);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'src/domain/discover/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
