import type { Coordinates } from '@/domain/places/geoKey';
import type { Place } from '@/domain/places/place';

export type KnownCity = Place & Coordinates;

export const KNOWN_CITIES = {
  berlin: { city: 'Berlin', country: 'Germany', countryCode: 'DE', lat: 52.52, lon: 13.405 },
  kyoto: { city: 'Kyoto', country: 'Japan', countryCode: 'JP', lat: 35.012, lon: 135.768 },
  london: {
    city: 'London',
    country: 'United Kingdom',
    countryCode: 'GB',
    lat: 51.507,
    lon: -0.128,
  },
  lyon: { city: 'Lyon', country: 'France', countryCode: 'FR', lat: 45.764, lon: 4.836 },
  paris: { city: 'Paris', country: 'France', countryCode: 'FR', lat: 48.857, lon: 2.352 },
  parisTexas: {
    city: 'Paris',
    country: 'United States',
    countryCode: 'US',
    lat: 33.661,
    lon: -95.556,
  },
  rome: { city: 'Rome', country: 'Italy', countryCode: 'IT', lat: 41.903, lon: 12.496 },
  tokyo: { city: 'Tokyo', country: 'Japan', countryCode: 'JP', lat: 35.676, lon: 139.65 },
} satisfies Record<string, KnownCity>;

const MAX_DISTANCE_DEGREES = 0.5;

/** The first of `cities` near the coordinates, or null. */
export function findNearbyPlace(
  cities: readonly KnownCity[],
  { lat, lon }: Coordinates,
): Place | null {
  const match = cities.find(
    (city) => Math.hypot(city.lat - lat, city.lon - lon) <= MAX_DISTANCE_DEGREES,
  );
  return match
    ? { city: match.city, country: match.country, countryCode: match.countryCode }
    : null;
}
