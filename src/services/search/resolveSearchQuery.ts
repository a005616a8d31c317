import type { SqlExecutor } from '@/database/Database';
import { getLibraryEntities, hasMatches, isPrefixBroad } from '@/database/search/searchRepository';
import type { AssetFilter } from '@/domain/assetFilter';
import { buildSearchFilter, getWordTerms } from '@/domain/search/buildSearchFilter';
import { US_DATE_CONVENTIONS, type DateConventions } from '@/domain/search/dates/dateConventions';
import { createDictionary } from '@/domain/search/dictionary';
import {
  isQueryTooLong,
  MAX_QUERY_LENGTH,
  parseQueryTerms,
  type QueryTerm,
} from '@/domain/search/queryTerms';
import type { SearchFilter } from '@/domain/search/searchFilter';
import { tokenizeText } from '@/domain/search/tokens';

export interface ResolvedQuery {
  terms: readonly QueryTerm[];
  filter: AssetFilter & { search: SearchFilter };
}

/** Turns what the user typed into a list of assets. Throws a `RangeError` if `query` is too long. */
export async function resolveSearchQuery(
  executor: SqlExecutor,
  query: string,
  conventions: DateConventions = US_DATE_CONVENTIONS,
): Promise<ResolvedQuery> {
  if (isQueryTooLong(query)) {
    throw new RangeError(`query exceeds the limit of ${MAX_QUERY_LENGTH} characters`);
  }
  const tokens = tokenizeText(query);
  const cities = await getLibraryEntities(executor, 'city');
  const dictionary = createDictionary(
    cities.map(({ id }) => id),
    Date.now(),
    conventions,
  );
  const lastToken = tokens.at(-1);
  const isLastWordIndexed =
    lastToken !== undefined &&
    (lastToken.type === 'word' || !lastToken.isAttached) &&
    (await hasMatches(executor, { type: 'indexTerms', terms: getWordTerms(lastToken) }));
  const terms = parseQueryTerms(tokens, dictionary, isLastWordIndexed);
  return {
    terms,
    filter: { search: await choosePrefixSource(executor, buildSearchFilter(terms)) },
  };
}

/** Reading each document once is cheaper than reading a broad prefix's postings. The matches are the same. */
async function choosePrefixSource(
  executor: SqlExecutor,
  search: SearchFilter,
): Promise<SearchFilter> {
  if (search.type === 'indexPrefix' && (await isPrefixBroad(executor, search.prefix))) {
    return { ...search, type: 'documentPrefix' };
  }
  if (search.type !== 'all' && search.type !== 'any') return search;
  const [first, ...others] = search.operands;
  const chooseOperandSource = (operand: SearchFilter): Promise<SearchFilter> =>
    choosePrefixSource(executor, operand);
  return {
    ...search,
    operands: [
      await chooseOperandSource(first),
      ...(await Promise.all(others.map(chooseOperandSource))),
    ],
  };
}
