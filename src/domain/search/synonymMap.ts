import { once } from 'es-toolkit/function/once';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { getNameKey } from './tokens';
import { getWordForms } from './wordForms';

export type NameLanguage = 'en' | 'zh';

/** One entry of synonyms.json. The first name in each language is the one that is displayed. */
export interface Concept {
  en: [string, ...string[]];
  zh: [string, ...string[]];
  emoji?: string[];
  /** Ids of the concepts whose searches also find this one. */
  broader?: string[];
  /** Searchable, but too general to caption a photo or to be offered as a subject. */
  isGeneric?: boolean;
}

/** Concepts by id. The file is evaluated on first use, which keeps it out of the app's launch. */
export const getConcepts = once(
  (): ReadonlyMap<string, Concept> =>
    new Map(Object.entries(require('./synonyms.json') as Record<string, Concept>)),
);

const getConceptIdsByLabelKey = once(() => {
  const entries = [...getConcepts()].flatMap(([id, { en }]) =>
    en.map((name) => [getNameKey(name), id] as const),
  );
  return new Map(entries);
});

/** `label` is a recogniser's identifier, such as `Cat` or `adult_cat`. */
export function findConceptId(label: string): string | undefined {
  return getWordForms(getNameKey(label))
    .map((key) => getConceptIdsByLabelKey().get(key))
    .find((id) => id !== undefined);
}

/** Every ancestor of the concept, parents before their own ancestors. */
export function getBroaderConceptIds(conceptId: string): string[] {
  const parentIds = getConcepts().get(conceptId)?.broader ?? [];
  return [...new Set([...parentIds, ...parentIds.flatMap(getBroaderConceptIds)])];
}

export function getConceptName(conceptId: string, language: NameLanguage): string {
  return getConcepts().get(conceptId)?.[language][0] ?? conceptId;
}

export function isGenericConcept(conceptId: string): boolean {
  return getConcepts().get(conceptId)?.isGeneric === true;
}

/**
 * Distinct display names in the order of `labels`. Generic labels appear only when there are no
 * others, and a label outside the map has an English name only.
 */
export function getLabelNames(labels: readonly string[], language: NameLanguage): string[] {
  const names = labels.flatMap((label) => {
    const id = findConceptId(label);
    if (id) return [{ name: getConceptName(id, language), isGeneric: isGenericConcept(id) }];
    const name = upperFirst(label.replaceAll('_', ' '));
    return language === 'en' ? [{ name, isGeneric: false }] : [];
  });
  const specificNames = names.filter(({ isGeneric }) => !isGeneric);
  return [...new Set((specificNames.length > 0 ? specificNames : names).map(({ name }) => name))];
}
