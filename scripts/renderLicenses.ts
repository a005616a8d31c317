// Writes the list that Settings › Licenses shows. Run it after changing the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { PROJECT_DIRECTORY } from './readSources';

const LICENSE_FILENAME = /^licen[sc]e/i;
/** A notice, as opposed to a line of the terms that happens to begin with the word. */
const COPYRIGHT_LINE = /^\s*Copyright (?:\(c\) |(?=\d))(.+?)\s*$/gm;
/** These packages ship no licence file. That of their repository's main package covers them. */
const MAIN_PACKAGES: Record<string, string> = {
  '@tamagui/toast': '@tamagui/core',
  'expo-router': 'expo',
};

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function readLicenseId(packageName: string): string {
  // Tamagui's manifests omit the field.
  if (packageName.startsWith('@tamagui/')) return 'MIT';
  const manifestPath = path.join(getPackageDirectory(packageName), 'package.json');
  const { license } = JSON.parse(readFileSync(manifestPath, 'utf8')) as { license?: string };
  if (!license) throw new Error(`${manifestPath} has no "license" field`);
  return license;
}

function readCopyrightLines(packageName: string): string[] {
  const directory = getPackageDirectory(MAIN_PACKAGES[packageName] ?? packageName);
  const lines = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILENAME.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'))
    .flatMap((text) => [...text.matchAll(COPYRIGHT_LINE)].map(([, holder]) => `© ${holder}`));
  if (lines.length === 0) throw new Error(`${directory} has no licence file with a copyright line`);
  return lines;
}

const licenses = Object.fromEntries(
  Object.keys(dependencies).map((name) => [
    name,
    [readLicenseId(name), ...readCopyrightLines(name)].join(' · '),
  ]),
);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'src/domain/discover/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
