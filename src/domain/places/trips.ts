import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getMonth, type Day, type DayRange } from '../day';
import type { Coordinates } from './geoKey';
import { RADIANS_PER_DEGREE } from './mercator';
import { getTitleNames, type GeoTotal, type Place } from './place';
import { findUsualPlaces } from './usualPlaces';

/** The `geoKey` with the most assets on one day. */
export interface DayLocation extends GeoTotal {
  day: Day;
  place: Place | null;
}

export interface Trip extends DayRange {
  dayCount: number;
  coverGeoKey: string;
  /** The countries visited, or the cities of a trip within one; longest stay first. */
  placeNames: string[];
}

const MIN_AWAY_DISTANCE_KM = 80;
/** Days without a located asset that may lie between two days of one trip. */
const MAX_GAP_DAY_COUNT = 2;
const MIN_TRIP_DAY_COUNT = 2;
const EARTH_RADIUS_KM = 6371;
const MS_PER_DAY = 86_400_000;

/** Runs of consecutive days away from the usual place, newest first. `days` is oldest first. */
export function findTrips(days: readonly DayLocation[]): Trip[] {
  const usualPlaces = findUsualPlaces(days);
  const runs: DayLocation[][] = [];
  let previousAwayDay: Day | null = null;

  for (const location of days) {
    const homes = usualPlaces.get(getMonth(location.day)) ?? [];
    if (homes.some((home) => getDistanceKm(home, location) < MIN_AWAY_DISTANCE_KM)) {
      previousAwayDay = null;
      continue;
    }
    if (previousAwayDay && getDayOffset(previousAwayDay, location.day) <= MAX_GAP_DAY_COUNT + 1) {
      runs.at(-1)?.push(location);
    } else {
      runs.push([location]);
    }
    previousAwayDay = location.day;
  }

  return runs
    .filter((run) => run.length >= MIN_TRIP_DAY_COUNT)
    .flatMap((run) => summarizeTrip(run) ?? [])
    .reverse();
}

/** Null when `days` is empty. */
export function summarizeTrip(days: readonly DayLocation[]): Trip | null {
  const [first, last, largest] = [days[0], days.at(-1), maxBy(days, ({ count }) => count)];
  if (!first || !last || !largest) return null;
  return {
    fromDay: first.day,
    toDay: last.day,
    dayCount: getDayOffset(first.day, last.day) + 1,
    coverGeoKey: largest.geoKey,
    placeNames: getTitleNames(rankCities(days)),
  };
}

/** Most days first, then most assets. */
function rankCities(days: readonly DayLocation[]): Place[] {
  const visits = days.flatMap(({ place, count }) => (place ? [{ ...place, count }] : []));
  return Object.values(groupBy(visits, ({ countryCode, city }) => `${countryCode} ${city}`))
    .sort(
      (first, second) =>
        second.length - first.length ||
        sumBy(second, ({ count }) => count) - sumBy(first, ({ count }) => count),
    )
    .flatMap((cityVisits) => cityVisits.slice(0, 1));
}

/** A date without a time parses as UTC, where every day has the same length. */
function getDayOffset(fromDay: Day, toDay: Day): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / MS_PER_DAY;
}

/** The haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
