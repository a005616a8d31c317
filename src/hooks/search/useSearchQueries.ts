import type { UseQueryResult } from '@tanstack/react-query';

import type { QueryTerm } from '@/domain/search/queryTerms';
import type { Suggestion } from '@/domain/search/suggestions';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ChangeTopic } from '@/services/changeBus';
import { resolveSearchQuery, type ResolvedQuery } from '@/services/search/resolveSearchQuery';
import { suggestCompletions, suggestNearQueries } from '@/services/search/searchSuggestions';
import { getSearchTiles, type SearchTiles } from '@/services/search/searchTiles';

import { useDatabaseQuery } from '../useDatabaseQuery';

const INDEX_TOPICS: readonly ChangeTopic[] = ['searchIndex', 'assets'];

/** Keeps the previous query's result while the next one loads. */
export function useResolvedQuery(query: string): UseQueryResult<ResolvedQuery> {
  return useDatabaseQuery({
    queryKey: ['searchQuery', query],
    topics: INDEX_TOPICS,
    keepsPreviousData: true,
    load: (database) => resolveSearchQuery(database, query),
  });
}

export function useCompletions(terms: readonly QueryTerm[]): readonly Suggestion[] {
  const { language } = useLocale();
  const { data } = useDatabaseQuery({
    queryKey: ['searchCompletions', terms, language],
    topics: INDEX_TOPICS,
    load: (database) => suggestCompletions(database, terms, language),
  });
  return data ?? [];
}

export function useNearQueries(terms: readonly QueryTerm[]): UseQueryResult<Suggestion[]> {
  const { language } = useLocale();
  return useDatabaseQuery({
    queryKey: ['searchNearQueries', terms, language],
    topics: INDEX_TOPICS,
    load: (database) => suggestNearQueries(database, terms, language),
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
