import type { AssetKind } from './asset';
import type { Day } from './day';
import type { PlaceFilter } from './places/placeFilter';
import type { SearchFilter } from './search/searchFilter';

/**
 * Describes any list of assets. Criteria combine with AND, and inaccessible assets never match.
 * The value is plain JSON because it travels in route parameters and query keys.
 */
export interface AssetFilter {
  fromDay?: Day;
  toDay?: Day;
  kind?: AssetKind;
  isFavorite?: true;
  isPending?: boolean;
  isReviewed?: boolean;
  minFileSize?: number;
  albumId?: string;
  ids?: readonly string[];
  place?: PlaceFilter;
  search?: SearchFilter;
  /** Defaults to `newest`. `largest` leaves out assets of unknown size. */
  order?: 'newest' | 'largest';
}
