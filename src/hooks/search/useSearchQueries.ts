import type { UseQueryResult } from '@tanstack/react-query';

import type { QueryTerm } from '@/domain/search/queryTerms';
import type { Suggestion } from '@/domain/search/suggestions';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ChangeTopic } from '@/services/changeBus';
import { resolveSearchQuery, type ResolvedQuery } from '@/services/search/resolveSearchQuery';
import { suggestCompletions, suggestNearQueries } from '@/services/search/searchSuggestions';
import { getSearchTiles, type SearchTiles } from '@/services/search/searchTiles';

import { useDatabaseQuery } from '../useDatabaseQuery';
import { useDateConventions } from './useDateConventions';

const INDEX_TOPICS: readonly ChangeTopic[] = ['searchIndex', 'assets'];

/** Keeps the previous query's result while the next one loads. */
export function useResolvedQuery(query: string): UseQueryResult<ResolvedQuery> {
  const conventions = useDateConventions();
  return useDatabaseQuery({
    queryKey: ['searchQuery', query, conventions],
    topics: INDEX_TOPICS,
    keepsPreviousData: true,
    load: (database) => resolveSearchQuery(database, query, conventions),
  });
}

export function useCompletions(terms: readonly QueryTerm[]): readonly Suggestion[] {
  const { language } = useLocale();
  const conventions = useDateConventions();
  const { data } = useDatabaseQuery({
    queryKey: ['searchCompletions', terms, language, conventions],
    topics: INDEX_TOPICS,
    load: (database) => suggestCompletions(database, terms, language, conventions),
  });
  return data ?? [];
}

export function useNearQueries(terms: readonly QueryTerm[]): UseQueryResult<Suggestion[]> {
  const { language } = useLocale();
  const conventions = useDateConventions();
  return useDatabaseQuery({
    queryKey: ['searchNearQueries', terms, language, conventions],
    topics: INDEX_TOPICS,
    load: (database) => suggestNearQueries(database, terms, language, conventions),
  });
}

export function useSearchTiles(): UseQueryResult<SearchTiles> {
  const { language } = useLocale();
  return useDatabaseQuery({
    queryKey: ['searchTiles', language],
    topics: [...INDEX_TOPICS, 'pending'],
    load: (database) => getSearchTiles(database, language),
  });
}
