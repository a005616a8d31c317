import { KNOWN_CITIES, type KnownCity } from '@test/fakes/places/knownCities';

import { getGeoKey } from '../geoKey';
import { findTrips, type DayLocation } from '../trips';

const { berlin, kyoto, london, paris, rome, tokyo } = KNOWN_CITIES;

/** `dayCount` days from `firstDay`, `step` days apart. */
function buildStay(city: KnownCity, firstDay: string, dayCount: number, step = 1): DayLocation[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    day: new Date(Date.parse(firstDay) + index * step * 86_400_000).toISOString().slice(0, 10),
    geoKey: getGeoKey(city),
    lat: city.lat,
    lon: city.lon,
    count: 1,
    place: city,
  }));
}

function findTripRanges(...stays: DayLocation[][]): string[][] {
  const days = stays.flat().sort((first, second) => first.day.localeCompare(second.day));
  return findTrips(days).map(({ fromDay, toDay }) => [fromDay, toDay]);
}

/** Weekly photos in Berlin from January to April. */
const HOME_DAYS = buildStay(berlin, '2026-01-01', 17, 7);

it('finds consecutive days away from the usual place, newest first', () => {
  expect(
    findTripRanges(HOME_DAYS, buildStay(rome, '2026-05-01', 3), buildStay(paris, '2026-06-10', 2)),
  ).toEqual([
    ['2026-06-10', '2026-06-11'],
    ['2026-05-01', '2026-05-03'],
  ]);
});

it('finds no trip in an empty library', () => {
  expect(findTrips([])).toEqual([]);
});

it('ignores a single day away', () => {
  expect(findTripRanges(HOME_DAYS, buildStay(rome, '2026-05-01', 1))).toEqual([]);
});

it('ignores days in a neighbouring town', () => {
  const potsdam = { ...berlin, lat: 52.39, lon: 13.06 };

  expect(findTripRanges(HOME_DAYS, buildStay(potsdam, '2026-05-01', 3))).toEqual([]);
});

it('continues a trip across two days without a located asset', () => {
  expect(findTripRanges(HOME_DAYS, buildStay(rome, '2026-05-01', 2, 3))).toEqual([
    ['2026-05-01', '2026-05-04'],
  ]);
});

it('ends a trip at a day spent at home', () => {
  const stays = [
    buildStay(rome, '2026-05-01', 2),
    buildStay(berlin, '2026-05-03', 1),
    buildStay(rome, '2026-05-04', 2),
  ];

  expect(findTripRanges(HOME_DAYS, ...stays)).toEqual([
    ['2026-05-04', '2026-05-05'],
    ['2026-05-01', '2026-05-02'],
  ]);
});

it('keeps a long holiday a trip when it has more days than home', () => {
  expect(findTripRanges(HOME_DAYS, buildStay(tokyo, '2026-05-10', 40))).toEqual([
    ['2026-05-10', '2026-06-18'],
  ]);
});

describe('after a move', () => {
  const berlinYears = buildStay(berlin, '2018-01-01', 730, 2);
  const londonYears = buildStay(london, '2022-01-01', 365, 2);

  it('treats neither home as a trip', () => {
    expect(findTripRanges(berlinYears, londonYears)).toEqual([]);
  });

  it('treats a later visit to the old home as a trip', () => {
    expect(findTripRanges(berlinYears, londonYears, buildStay(berlin, '2024-01-05', 3))).toEqual([
      ['2024-01-05', '2024-01-07'],
    ]);
  });
});

describe('placeNames', () => {
  it('lists the cities of one country, longest stay first', () => {
    const days = [...buildStay(tokyo, '2026-05-01', 2), ...buildStay(kyoto, '2026-05-03', 3)];

    expect(findTrips([...HOME_DAYS, ...days])[0]?.placeNames).toEqual(['Kyoto', 'Tokyo']);
  });

  it('lists countries when there are several', () => {
    const days = [...buildStay(rome, '2026-05-01', 3), ...buildStay(paris, '2026-05-04', 2)];

    expect(findTrips([...HOME_DAYS, ...days])[0]?.placeNames).toEqual(['Italy', 'France']);
  });

  it('is empty for a trip found from coordinates alone', () => {
    const days = [...HOME_DAYS, ...buildStay(rome, '2026-05-01', 3)];

    expect(findTrips(days.map((day) => ({ ...day, place: null })))).toMatchObject([
      { dayCount: 3, placeNames: [] },
    ]);
  });
});
