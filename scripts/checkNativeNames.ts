// Checks that each module's function and field names agree across TypeScript, Swift and Kotlin.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findNameMismatches } from './nativeNames/findNameMismatches';
import { PROJECT_DIRECTORY, readSources } from './readSources';
import { reportProblems } from './reportProblems';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

/** By the platform names of expo-module.config.json. */
const NATIVE_SIDES = {
  apple: { platform: 'ios', filePattern: /^ios\/.*\.swift$/ },
  android: { platform: 'android', filePattern: /^android\/src\/.*\.kt$/ },
} as const;

function checkModule(moduleName: string): string[] {
  const directory = path.join(MODULES_DIRECTORY, moduleName);
  const config = JSON.parse(readFileSync(path.join(directory, 'expo-module.config.json'), 'utf8'));
  const typeScriptSource = readSources(directory, /^[^/]+\.ts$/).join('\n');
  return (config.platforms as (keyof typeof NATIVE_SIDES)[])
    .map((name) => NATIVE_SIDES[name])
    .flatMap(({ platform, filePattern }) =>
      findNameMismatches(
        typeScriptSource,
        readSources(directory, filePattern).join('\n'),
        platform,
      ),
    )
    .map((mismatch) => `${moduleName}: ${mismatch}`);
}

const moduleNames = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

reportProblems(moduleNames.flatMap(checkModule), `Names agree in ${moduleNames.join(', ')}.`);
