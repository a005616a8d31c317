// Checks that the iOS and Android bundles contain no development tooling and no uncredited package.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { listBundledSources, type Bundle } from './bundles/listBundledSources';
import { NOTICES_PATH, readLicenseNotices } from './bundles/readLicenseNotices';
import { reportProblems } from './reportProblems';

const DEVICE_SERVICES_SOURCE = '/src/device/createDeviceServices.ts';
const TOOLING_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|^\/(app|src|modules)\/.*__tests__\//;

function checkSources({ platform, sources }: Bundle): string[] {
  if (!sources.includes(DEVICE_SERVICES_SOURCE)) {
    return [`The ${platform} bundle lacks ${DEVICE_SERVICES_SOURCE}`];
  }
  return sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

function checkLicenseNotices(bundles: Bundle[]): string[] {
  const storedNotices: unknown = JSON.parse(readFileSync(NOTICES_PATH, 'utf8'));
  return isDeepStrictEqual(storedNotices, readLicenseNotices(bundles))
    ? []
    : [`${NOTICES_PATH} is outdated: run scripts/renderLicenses.ts`];
}

const bundles = listBundledSources();
reportProblems(
  [...bundles.flatMap(checkSources), ...checkLicenseNotices(bundles)],
  'The bundles contain no development tooling, and their licence notices are current.',
);
