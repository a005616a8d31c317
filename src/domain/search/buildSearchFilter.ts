import { chunk, uniqBy } from 'es-toolkit';

import { getEntityTerm, getWordTerm, type Entity } from './entity';
import type { QueryTerm } from './queryTerms';
import type { SearchFilter } from './searchFilter';
import { areAdjacentCharacters, getCharacterPairs, type Token } from './tokens';
import { getWordForms } from './wordForms';

/** SQLite recurses once per operand of a compound query, so long lists become a balanced tree. */
const MAX_OPERAND_COUNT = 6;
const NO_ASSETS: SearchFilter = { type: 'indexTerms', terms: [] };

/** Every term must match. Without terms nothing does. */
export function buildSearchFilter(terms: readonly QueryTerm[]): SearchFilter {
  return combineFilters(
    'all',
    terms.map((term) => buildTermFilter(term, terms.length === 1)),
  );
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
    isKindQuery ? entityFilters : [...entityFilters, buildTextFilter(term)],
  );
}

function buildEntityFilters(entities: readonly Entity[]): SearchFilter[] {
  const filters: SearchFilter[] = [];
  const terms: string[] = [];
  for (const entity of entities) {
    if (entity.type === 'kind') filters.push({ type: 'kind', kind: entity.id });
    else if (entity.type === 'date') filters.push({ type: 'days', pattern: entity.id });
    else terms.push(getEntityTerm(entity));
  }
  return terms.length > 0 ? [{ type: 'indexTerms', terms }, ...filters] : filters;
}

function buildTextFilter({ tokens, isPrefix }: QueryTerm): SearchFilter {
  const pairFilters = getCharacterPairs(tokens).map((pair): SearchFilter => ({
    type: 'indexTerms',
    terms: [getWordTerm(pair)],
  }));
  const tokenFilters = tokens.flatMap((token, index): SearchFilter[] => {
    if (isInCharacterPair(tokens, index)) return [];
    return isPrefix && token.type === 'word' && index === tokens.length - 1
      ? [{ type: 'indexPrefix', prefix: getWordTerm(token.text) }]
      : [{ type: 'indexTerms', terms: getWordTerms(token) }];
  });
  return combineFilters('all', [...pairFilters, ...tokenFilters]);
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
  return operands.length > 1 ? { type, operands } : (operands[0] ?? NO_ASSETS);
}
