import { omit } from 'es-toolkit/object/omit';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { attempt } from 'es-toolkit/util/attempt';

import type { AssetKind } from './asset';
import { getDayRange, type Day, type DayRange } from './day';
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
  isScreenshot?: false;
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

export function hasOnlyCriteria(
  filter: AssetFilter,
  names: readonly (keyof AssetFilter)[],
): boolean {
  return Object.values(omit(filter, names)).every((criterion) => criterion === undefined);
}

/** Escapes `%`, which the router would otherwise decode a second time. */
export function encodeAssetFilter(filter: AssetFilter): string {
  return JSON.stringify(filter).replace(/%/g, '\\u0025');
}

/** No text means every asset. Text that is not a JSON object, from a broken link, matches none. */
export function decodeAssetFilter(text = '{}'): AssetFilter {
  const [, filter] = attempt((): unknown => JSON.parse(text));
  return isPlainObject(filter) ? filter : { ids: [] };
}

/** The part of a list that falls in a year, a month or a day. */
export function narrowToPeriod(filter: AssetFilter, period: string): AssetFilter {
  return narrowToDays(filter, getDayRange(period));
}

/** The part of a list that falls within `bounds`. */
export function narrowToDays(filter: AssetFilter, bounds: Partial<DayRange>): AssetFilter {
  const { fromDay = filter.fromDay, toDay = filter.toDay } = bounds;
  return {
    ...filter,
    fromDay: filter.fromDay && fromDay && filter.fromDay > fromDay ? filter.fromDay : fromDay,
    toDay: filter.toDay && toDay && filter.toDay < toDay ? filter.toDay : toDay,
  };
}
