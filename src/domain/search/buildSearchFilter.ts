import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { SearchPeriod } from './dates/searchPeriod';
import { getEntityTerm, getWordTerm, type Entity } from './entity';
import type { QueryTerm } from './queryTerms';
import type { SearchFilter } from './searchFilter';
import { areAdjacentCharacters, getCharacterPairs, getClosedCompounds, type Token } from './tokens';
import { getWordForms } from './wordForms';

/** SQLite recurses once per operand of a condition, so long lists become a balanced tree. */
const MAX_OPERAND_COUNT = 6;
/** One letter begins a word in nearly every text, so it completes names only. */
const MIN_TEXT_PREFIX_LENGTH = 2;
const NO_ASSETS: SearchFilter = { type: 'indexTerms', terms: [] };

/** Every term must match. Without terms nothing does. */
export function buildSearchFilter(terms: readonly QueryTerm[]): SearchFilter {
  return combineFilters(
    'all',
    sortBy(terms, [getReadOrder]).map((term) => buildTermFilter(term, terms.length === 1)),
  );
}

/**
 * The first operand of `all` is read in full and the others are looked up, so it should be the
 * narrowest. A prefix cannot be looked up, and a place, date or kind can cover most of a library.
 */
function getReadOrder({ isPrefix, names }: QueryTerm): number {
  if (isPrefix) return 0;
  return names.every(({ entity }) => entity.type === 'subject') ? 1 : 2;
}

export function getWordTerms(token: Token): string[] {
  return getWordForms(token.text).map(getWordTerm);
}

function buildTermFilter(term: QueryTerm, isOnlyTerm: boolean): SearchFilter {
  const entities = uniqBy(
    term.names.map(({ entity }) => entity),
    getEntityTerm,
  );
  // "video" alone means videos, not every screenshot that shows the word.
  const isKindQuery = isOnlyTerm && !term.isPrefix && entities.some(({ type }) => type === 'kind');
  const entityFilters = buildEntityFilters(entities);
  return combineFilters(
    'any',
    isKindQuery ? entityFilters : [...entityFilters, ...getSpellings(term).map(buildTextFilter)],
  );
}

/** A term that is one hyphenated compound also matches without its hyphens. */
function getSpellings(term: QueryTerm): QueryTerm[] {
  const [compound] = getClosedCompounds(term.tokens);
  const isOneCompound = compound?.text === term.tokens.map(({ text }) => text).join('');
  return isOneCompound ? [term, { ...term, tokens: [compound] }] : [term];
}

function buildEntityFilters(entities: readonly Entity[]): SearchFilter[] {
  const filters: SearchFilter[] = [];
  const terms: string[] = [];
  for (const entity of entities) {
    if (entity.type === 'kind') filters.push({ type: 'kind', kind: entity.id });
    else if (entity.type === 'date') filters.push(...buildPeriodFilters(entity.period));
    else terms.push(getEntityTerm(entity));
  }
  return terms.length > 0 ? [{ type: 'indexTerms', terms }, ...filters] : filters;
}

function buildPeriodFilters(period: SearchPeriod): SearchFilter[] {
  switch (period.type) {
    case 'glob':
      return [{ type: 'days', pattern: period.glob }];
    case 'season':
      return period.globs.map((pattern) => ({ type: 'days', pattern }));
    case 'range':
      return [{ type: 'dayRange', fromDay: period.fromDay, toDay: period.toDay }];
  }
}

function buildTextFilter({ tokens, isPrefix }: QueryTerm): SearchFilter {
  const pairFilters = getCharacterPairs(tokens).map((pair): SearchFilter => ({
    type: 'indexTerms',
    terms: [getWordTerm(pair)],
  }));
  const tokenFilters = tokens.flatMap((token, index): SearchFilter[] => {
    if (isInCharacterPair(tokens, index)) return [];
    const isLastWord = token.type === 'word' && index === tokens.length - 1;
    return isPrefix && isLastWord && token.text.length >= MIN_TEXT_PREFIX_LENGTH
      ? [{ type: 'indexPrefix', prefix: getWordTerm(token.text) }]
      : [{ type: 'indexTerms', terms: getWordTerms(token) }];
  });
  // Reversed, so that a prefix comes first.
  return combineFilters('all', [...pairFilters, ...tokenFilters].reverse());
}

function isInCharacterPair(tokens: readonly Token[], index: number): boolean {
  return [index - 1, index].some((startIndex) => {
    const startToken = tokens[startIndex];
    return startToken !== undefined && areAdjacentCharacters(startToken, tokens[startIndex + 1]);
  });
}

function combineFilters(type: 'all' | 'any', operands: readonly SearchFilter[]): SearchFilter {
  if (operands.length > MAX_OPERAND_COUNT) {
    const groups = chunk(operands, MAX_OPERAND_COUNT).map((group) => combineFilters(type, group));
    return combineFilters(type, groups);
  }
  const [first = NO_ASSETS, ...others] = operands;
  return others.length > 0 ? { type, operands: [first, ...others] } : first;
}
