// Checks that English and Chinese have the same keys and placeholders, and that each key is used.
import path from 'node:path';

import { en } from '@/i18n/locales/en';
import { zh } from '@/i18n/locales/zh';

import { PROJECT_DIRECTORY, readSources } from './readSources';
import { reportProblems } from './reportProblems';
import { findMismatches, findUnusedKeys } from './translations/findTranslationProblems';

const SHIPPED_SOURCE = /^(?!i18n\/locales\/|.*__tests__\/).*\.tsx?$/;

const sources = ['app', 'src'].flatMap((directory) =>
  readSources(path.join(PROJECT_DIRECTORY, directory), SHIPPED_SOURCE),
);

reportProblems(
  [...findMismatches(en, zh), ...findUnusedKeys(en, sources)],
  'Translations are complete and in use.',
);
