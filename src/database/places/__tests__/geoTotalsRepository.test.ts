import fc from 'fast-check';

import { createPinIndex } from '@/domain/places/pinIndex';
import type { PlaceFilter } from '@/domain/places/placeFilter';
import { createPlaceResolver } from '@/services/places/placeResolver';
import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';
import { buildAssetAt } from '@test/fakes/places/buildAssetAt';
import { KNOWN_CITIES } from '@test/fakes/places/knownCities';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { addPendingItems } from '../../assetDecisionRepository';
import { getAssetListOutline } from '../../assetListRepository';
import {
  getCoverAssets,
  getGeoTotals,
  getPlaceCounts,
  getPlaceSummaries,
} from '../geoTotalsRepository';
import { getDayCity, saveCachedPlace } from '../placeCacheRepository';
import { getTripDetails, getTrips } from '../tripRepository';

const { berlin, lyon, paris, parisTexas, rome } = KNOWN_CITIES;
const OPEN_SEA = { lat: 30, lon: -40 };

async function openNamedLibrary(assets: FakeAsset[]): Promise<SyncedContext> {
  const context = await openSyncedContext({ assets });
  await createPlaceResolver(context).resolvePlaces();
  context.changes.dispose();
  return context;
}

async function countAssets({ database }: SyncedContext, place: PlaceFilter): Promise<number> {
  return (await getAssetListOutline(database, { place })).count;
}

describe('getGeoTotals', () => {
  it('positions a key at the mean of its assets', async () => {
    const { database } = await openNamedLibrary([
      buildAssetAt({ lat: 48.861, lon: 2.351 }),
      buildAssetAt({ lat: 48.863, lon: 2.353 }),
    ]);

    expect(await getGeoTotals(database)).toEqual([
      { geoKey: '48.86,2.35', count: 2, lat: 48.862, lon: 2.352 },
    ]);
  });

  it('has a pin for a single zero and none for (0, 0)', async () => {
    const { database } = await openNamedLibrary([
      buildAssetAt({ lat: 51.4779, lon: 0 }),
      buildAssetAt({ lat: 0, lon: 0 }),
    ]);

    expect(await getGeoTotals(database)).toMatchObject([{ geoKey: '51.48,0.00', count: 1 }]);
  });

  it('drops a key when its last asset is deleted', async () => {
    const asset = buildAssetAt(paris);
    const { database, services, librarySync } = await openNamedLibrary([asset, buildAssetAt(rome)]);

    services.photoLibrary.removeAssets([asset.id]);
    await librarySync.requestSync();

    expect(await getGeoTotals(database)).toMatchObject([{ geoKey: '41.90,12.50' }]);
  });

  it('moves an asset whose location was edited', async () => {
    const asset = buildAssetAt(paris);
    const { database, services, librarySync } = await openNamedLibrary([asset]);

    services.photoLibrary.putAssets([{ ...asset, lat: 41.9, lon: 12.5, modifiedAt: 2e12 }]);
    await librarySync.requestSync();

    expect(await getGeoTotals(database)).toMatchObject([{ geoKey: '41.90,12.50', count: 1 }]);
  });

  it('leaves out assets hidden by limited access', async () => {
    const selected = buildAssetAt(paris);
    const context = await openNamedLibrary([selected, buildAssetAt(paris), buildAssetAt(rome)]);

    context.services.photoLibrary.setAccess('limited', [selected.id]);
    await context.librarySync.requestSync();

    expect(await getGeoTotals(context.database)).toMatchObject([
      { geoKey: '48.86,2.35', count: 1 },
    ]);
  });
});

describe('getPlaceSummaries', () => {
  it('groups countries by code when their cached names differ in language', async () => {
    const context = await openSyncedContext({
      assets: [buildAssetAt(paris), buildAssetAt(paris), buildAssetAt(lyon)],
    });
    await saveCachedPlace(context.database, '48.86,2.35', paris);
    await saveCachedPlace(context.database, '45.76,4.84', { ...lyon, country: '法国' });

    expect(await getPlaceSummaries(context.database, 'country')).toMatchObject([
      { place: { country: 'France' }, count: 3, cityCount: 2 },
    ]);
  });

  it('keeps cities of one name in different countries apart', async () => {
    const { database } = await openNamedLibrary([buildAssetAt(paris), buildAssetAt(parisTexas)]);

    expect(await getPlaceCounts(database)).toEqual({ countryCount: 2, cityCount: 2 });
  });

  it('lists the largest city first and unknown places last', async () => {
    const places = [rome, paris, paris, OPEN_SEA, OPEN_SEA, OPEN_SEA];
    const { database } = await openNamedLibrary(places.map((place) => buildAssetAt(place)));

    const summaries = await getPlaceSummaries(database, 'city');

    expect(summaries.map(({ place, count }) => [place?.city, count])).toEqual([
      ['Paris', 2],
      ['Rome', 1],
      [undefined, 3],
    ]);
  });

  it.each([
    ['city', [2, 1, 1, 1]],
    ['country', [3, 1, 1]],
  ] as const)('gives each %s a filter that selects its assets', async (level, expected) => {
    const places = [paris, paris, lyon, parisTexas, OPEN_SEA];
    const context = await openNamedLibrary(places.map((place) => buildAssetAt(place)));

    const summaries = await getPlaceSummaries(context.database, level);

    const counts = await Promise.all(summaries.map(({ filter }) => countAssets(context, filter)));
    expect(counts).toEqual(expected);
  });
});

it('selects exactly as many assets as a pin counts, at any zoom', async () => {
  const point = fc.record({
    lat: fc.integer({ min: -17_300, max: -16_700 }).map((value) => value / 1000),
    lon: fc
      .integer({ min: -300, max: 300 })
      .map((value) => (value < 0 ? 180 : -180) + value / 1000),
  });
  const points = fc.array(point, { minLength: 20, maxLength: 120, size: 'max' });
  const property = fc.asyncProperty(points, fc.integer({ min: 6, max: 14 }), async (list, zoom) => {
    const context = await openSyncedContext({ assets: list.map((item) => buildAssetAt(item)) });
    const pinIndex = createPinIndex(await getGeoTotals(context.database));
    const pins = pinIndex.getPins([-180, -85, 180, 85], zoom);

    const counts = await Promise.all(
      pins.map((pin) => countAssets(context, pinIndex.getPinFilter(pin))),
    );

    expect(counts).toEqual(pins.map(({ count }) => count));
    expect(counts.reduce((sum, count) => sum + count)).toBe(list.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

it('skips a pending asset when choosing a cover', async () => {
  const [older, newer] = [buildAssetAt(paris, '2026-05-01'), buildAssetAt(paris, '2026-05-02')];
  const { database } = await openNamedLibrary([older, newer]);

  await addPendingItems(database, [newer.id], 'manual');

  expect(await getCoverAssets(database, [{ geoKey: '48.86,2.35' }])).toMatchObject([
    { id: older.id },
  ]);
});

it('chooses each cover within the days of its own request', async () => {
  const [older, newer] = [buildAssetAt(paris, '2026-05-01'), buildAssetAt(paris, '2026-05-02')];
  const { database } = await openNamedLibrary([older, newer]);

  const covers = await getCoverAssets(
    database,
    ['2026-05-02', '2026-05-03', '2026-05-01'].map((day) => ({
      geoKey: '48.86,2.35',
      range: { fromDay: day, toDay: day },
    })),
  );

  expect(covers).toMatchObject([{ id: newer.id }, null, { id: older.id }]);
});

it('names a day after the city with the most assets', async () => {
  const { database } = await openNamedLibrary(
    [paris, lyon, lyon].map((city) => buildAssetAt(city)),
  );

  expect(await getDayCity(database, {}, '2026-05-01')).toBe('Lyon');
});

describe('trips', () => {
  const assets = [
    ...['2026-04-01', '2026-04-10', '2026-04-20'].map((day) => buildAssetAt(berlin, day)),
    buildAssetAt(rome, '2026-05-01'),
    { ...buildAssetAt(rome, '2026-05-02'), lat: null, lon: null },
    buildAssetAt(rome, '2026-05-03'),
  ];

  it('counts the unlocated assets of a trip’s days', async () => {
    const { database } = await openNamedLibrary(assets);

    expect(await getTrips(database)).toMatchObject([
      { fromDay: '2026-05-01', toDay: '2026-05-03', placeNames: ['Rome'], assetCount: 3 },
    ]);
  });

  it('has no details for days without a located asset', async () => {
    const { database } = await openNamedLibrary(assets);

    expect(
      await getTripDetails(database, { fromDay: '2026-05-02', toDay: '2026-05-02' }),
    ).toBeNull();
  });
});
