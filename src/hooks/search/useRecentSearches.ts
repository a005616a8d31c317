import { isQueryTooLong } from '@/domain/search/queryTerms';
import { addRecentSearch } from '@/domain/search/recentSearches';

import { useStoredValue } from '../useStoredValue';

interface RecentSearches {
  /** Newest first. */
  recentSearches: readonly string[];
  /** Ignores a query that is blank or too long. */
  saveSearch(query: string): void;
  clearSearches(): void;
}

export function useRecentSearches(): RecentSearches {
  const [recentSearches, setRecentSearches] = useStoredValue<string[]>('recentSearches', []);
  return {
    recentSearches: recentSearches ?? [],
    saveSearch(query) {
      if (!recentSearches || query.trim() === '' || isQueryTooLong(query)) return;
      setRecentSearches(addRecentSearch(recentSearches, query));
    },
    clearSearches: () => setRecentSearches([]),
  };
}
