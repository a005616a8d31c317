import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy, mapValues, sortBy, uniq } from 'es-toolkit';

import type { LicenseNotice } from '@/domain/licenses/license';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY } from '../readSources';
import type { Bundle } from './listBundledSources';

export const NOTICES_PATH = path.join(PROJECT_DIRECTORY, 'src/domain/licenses/notices.json');

const PACKAGE_DIRECTORY = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILENAME = /^licen[sc]e/i;
/** A notice, as opposed to a line of the terms that happens to begin with the word. */
const COPYRIGHT_LINE = /^\s*Copyright (?:\(c\) |© |(?=\d|OpenJS))(.+?)\s*$/gm;
const PUBLIC_DOMAIN_LICENSE_ID = 'CC0-1.0';
/** These packages ship no licence file. That of a package from the same repository covers them. */
const SIBLING_PACKAGES: [RegExp, string][] = [
  [/^@tamagui\/(toast|native)$/, '@tamagui/core'],
  [/^(expo-router|@expo\/ui)$/, 'expo'],
  [/^(@react-native\/|metro-runtime$)/, 'react-native'],
];

interface PackageManifest {
  name: string;
  license?: string;
  author?: unknown;
}

interface LicensedPackage {
  name: string;
  licenseId: string;
  copyright: string;
}

/** The notices of each bundled package and each direct dependency, by SPDX licence id. */
export function readLicenseNotices(bundles: Bundle[]): Record<string, LicenseNotice[]> {
  const directories = uniq([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...bundles.flatMap(({ sources }) =>
      sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []),
    ),
  ]);
  const packages = sortBy(directories.flatMap(readLicensedPackages), ['name']);
  return mapValues(
    groupBy(packages, ({ licenseId }) => licenseId),
    groupByCopyright,
  );
}

function groupByCopyright(packages: LicensedPackage[]): LicenseNotice[] {
  return Object.entries(groupBy(packages, ({ copyright }) => copyright)).map(
    ([copyright, members]) => ({ packageNames: uniq(members.map(({ name }) => name)), copyright }),
  );
}

/** One entry for each licence of the package that requires a notice. */
function readLicensedPackages(directory: string): LicensedPackage[] {
  const manifestPath = path.join(PROJECT_DIRECTORY, directory, 'package.json');
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as PackageManifest;
  // Tamagui's manifests omit the field.
  const license = manifest.name.startsWith('@tamagui/') ? 'MIT' : manifest.license;
  if (!license) throw new Error(`${manifestPath} has no "license" field`);
  if (license === PUBLIC_DOMAIN_LICENSE_ID) return [];

  const copyright = readCopyrightHolders(directory, manifest)
    .map((holder) => `© ${holder.replace(/ ?<.*>|`/g, '')}`)
    .join('\n');
  return license.split(' AND ').map((licenseId) => ({ name: manifest.name, licenseId, copyright }));
}

function readCopyrightHolders(packageDirectory: string, manifest: PackageManifest): string[] {
  const siblingName = SIBLING_PACKAGES.find(([pattern]) => pattern.test(manifest.name))?.[1];
  const directory = path.join(
    PROJECT_DIRECTORY,
    siblingName ? `node_modules/${siblingName}` : packageDirectory,
  );
  const holders = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILENAME.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'))
    .flatMap((text) => [...text.matchAll(COPYRIGHT_LINE)].flatMap(([, holder]) => holder ?? []));
  if (holders.length > 0) return holders;
  if (typeof manifest.author === 'string') return [manifest.author];
  throw new Error(`${directory} has neither a copyright line nor an "author" field`);
}
