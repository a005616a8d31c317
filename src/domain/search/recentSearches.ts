import { uniqBy } from 'es-toolkit/array/uniqBy';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `query` first, in place of an earlier entry that differs only in case. */
export function addRecentSearch(recentSearches: readonly string[], query: string): string[] {
  return uniqBy([query.trim(), ...recentSearches], (entry) => entry.toLowerCase()).slice(
    0,
    MAX_RECENT_SEARCH_COUNT,
  );
}
