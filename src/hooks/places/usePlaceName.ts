import type { AssetFilter } from '@/domain/assetFilter';
import type { Day } from '@/domain/day';

export interface PlaceName {
  city: string;
  country: string;
}

/** Null while the place is unknown. */
export function usePlaceName(_geoKey: string | null): PlaceName | null {
  return null;
}

/** The city with the most of the list's assets on `day`, or null when none is known. */
export function useDayCity(_filter: AssetFilter, _day: Day): string | null {
  return null;
}
