import type { AssetKind } from '../asset';
import type { DayRange } from '../day';

export type SearchKind = AssetKind | 'favorite';

/** A parsed query, as a tree of sets of assets. `all` and `any` have at least two operands. */
export type SearchFilter =
  | { type: 'all' | 'any'; operands: readonly [SearchFilter, ...SearchFilter[]] }
  /** Assets indexed under any of `terms`. */
  | { type: 'indexTerms'; terms: readonly string[] }
  /** Assets with a term that begins with `prefix`, found through the postings or in the documents. */
  | { type: 'indexPrefix' | 'documentPrefix'; prefix: string }
  | { type: 'kind'; kind: SearchKind }
  /** `pattern` is a glob over `YYYY-MM-DD`. */
  | { type: 'days'; pattern: string }
  | ({ type: 'dayRange' } & DayRange);
