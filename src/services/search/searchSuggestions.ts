import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { SqlExecutor } from '@/database/Database';
import { getLibraryEntities, hasMatches } from '@/database/search/searchRepository';
import type { DateConventions } from '@/domain/search/dates/dateConventions';
import { KIND_ENTITIES } from '@/domain/search/dictionary';
import type { Entity } from '@/domain/search/entity';
import { isQueryTooLong, type QueryTerm } from '@/domain/search/queryTerms';
import { getCompletions, getNearQueries, type Suggestion } from '@/domain/search/suggestions';
import type { NameLanguage } from '@/domain/search/synonymMap';

import { resolveSearchQuery } from './resolveSearchQuery';

const MAX_SUGGESTION_COUNT = 6;
/** Each candidate costs a search. */
const MAX_CANDIDATE_COUNT = 12;

/** Ways to finish the last term. */
export async function suggestCompletions(
  executor: SqlExecutor,
  terms: readonly QueryTerm[],
  language: NameLanguage,
  conventions?: DateConventions,
): Promise<Suggestion[]> {
  const entities = await getSuggestibleEntities(executor);
  return filterSuggestionsWithMatches(
    executor,
    getCompletions(terms, entities, language),
    conventions,
  );
}

/** What to offer under "No matches". */
export async function suggestNearQueries(
  executor: SqlExecutor,
  terms: readonly QueryTerm[],
  language: NameLanguage,
  conventions?: DateConventions,
): Promise<Suggestion[]> {
  const entities = await getSuggestibleEntities(executor);
  return filterSuggestionsWithMatches(
    executor,
    getNearQueries(terms, entities, language),
    conventions,
  );
}

async function getSuggestibleEntities(executor: SqlExecutor): Promise<Entity[]> {
  const types = ['subject', 'city', 'country', 'album'] as const;
  const entityLists = await Promise.all(types.map((type) => getLibraryEntities(executor, type)));
  return [...entityLists.flat(), ...KIND_ENTITIES];
}

/** No suggestion leads to "No matches". */
async function filterSuggestionsWithMatches(
  executor: SqlExecutor,
  candidates: readonly Suggestion[],
  conventions?: DateConventions,
): Promise<Suggestion[]> {
  const validCandidates = uniqBy(candidates, ({ query }) => query).filter(
    ({ query }) => !isQueryTooLong(query),
  );
  const suggestions: Suggestion[] = [];
  for (const candidate of validCandidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const { filter } = await resolveSearchQuery(executor, candidate.query, conventions);
    if (await hasMatches(executor, filter.search)) suggestions.push(candidate);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}
