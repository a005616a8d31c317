import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Coordinates } from './geoKey';
import type { PlaceFilter } from './placeFilter';

export interface Place {
  city: string;
  country: string;
  /** ISO 3166-1 alpha-2. Identifies the country, whose name follows the system language. */
  countryCode: string;
}

/** A place as it is stored. `fetchedAt` is in epoch milliseconds. */
export interface PlaceCache extends Place {
  geoKey: string;
  fetchedAt: number;
}

/** The assets that share one `geoKey`, positioned at the mean of their coordinates. */
export interface GeoTotal extends Coordinates {
  geoKey: string;
  count: number;
}

/** One row of the Countries or Cities list. */
export interface PlaceSummary {
  /** Null for the assets whose `geoKey` has no cached name. */
  place: Place | null;
  filter: PlaceFilter;
  count: number;
  cityCount: number;
  coverGeoKey: string;
}

export interface PlaceCounts {
  countryCount: number;
  cityCount: number;
}

export interface GeocodedAddress {
  city: string | null;
  subregion: string | null;
  region: string | null;
  country: string | null;
  isoCountryCode: string | null;
}

/** Null for an address in no country, such as open sea. Empty strings count as missing. */
export function toPlace(address: GeocodedAddress): Place | null {
  if (!address.isoCountryCode) return null;
  const countryCode = address.isoCountryCode.toUpperCase();
  const country = address.country || countryCode;
  const city = address.city || address.subregion || address.region || country;
  return { city, country, countryCode };
}

/** The distinct countries of `places`, or their distinct cities when there is one country. */
export function getTitleNames(places: readonly Place[]): string[] {
  const countries = uniqBy(places, ({ countryCode }) => countryCode);
  return countries.length > 1
    ? countries.map(({ country }) => country)
    : uniq(places.map(({ city }) => city));
}
