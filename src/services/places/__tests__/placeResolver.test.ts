import { getCachedPlace } from '@/database/places/placeCacheRepository';
import type { Coordinates } from '@/domain/places/geoKey';
import { buildAssetAt } from '@test/fakes/places/buildAssetAt';
import { KNOWN_CITIES } from '@test/fakes/places/knownCities';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { createPlaceResolver, LOOKUP_TIMEOUT_MS } from '../placeResolver';

const { berlin, paris, rome } = KNOWN_CITIES;

function openLibraryAt(points: Coordinates[]): Promise<SyncedContext> {
  return openSyncedContext({ assets: points.map((point) => buildAssetAt(point)) });
}

afterEach(() => jest.useRealTimers());

it('sends only coordinates rounded to 2 decimal places, once per key', async () => {
  const context = await openLibraryAt([
    { lat: 48.858372, lon: 2.294481 },
    { lat: 48.861234, lon: 2.290001 },
    { lat: 41.890251, lon: 12.492373 },
  ]);
  const resolver = createPlaceResolver(context);

  await resolver.resolvePlaces();
  await resolver.resolvePlaces();

  expect(context.services.placeLookup.requests).toEqual([
    [48.86, 2.29],
    [41.89, 12.49],
  ]);
});

it('sends one request for longitudes that round to -0.00 and 0.00', async () => {
  const context = await openLibraryAt([
    { lat: 51.4779, lon: -0.001 },
    { lat: 51.4779, lon: 0.001 },
  ]);

  await createPlaceResolver(context).resolvePlaces();

  expect(context.services.placeLookup.requests).toEqual([[51.48, 0]]);
});

it('looks up the keys with the most assets first', async () => {
  const context = await openLibraryAt([rome, paris, paris, paris, berlin, berlin]);

  await createPlaceResolver(context).resolvePlaces();

  expect(context.services.placeLookup.requests.map(([lat]) => lat)).toEqual([48.86, 52.52, 41.9]);
});

it('sends no request for a cached key at the next launch', async () => {
  const context = await openLibraryAt([paris]);
  await createPlaceResolver(context).resolvePlaces();

  await createPlaceResolver(context).resolvePlaces();

  expect(context.services.placeLookup.requests).toHaveLength(1);
});

it('does not retry a failed key in the same launch', async () => {
  const context = await openLibraryAt([paris]);
  const resolver = createPlaceResolver(context);
  context.services.placeLookup.isFailing = true;

  await resolver.resolvePlaces();
  await resolver.resolvePlaces();

  expect(context.services.placeLookup.requests).toHaveLength(1);
});

it('retries a failed key at the next launch', async () => {
  const context = await openLibraryAt([paris]);
  context.services.placeLookup.isFailing = true;
  await createPlaceResolver(context).resolvePlaces();
  context.services.placeLookup.isFailing = false;

  await createPlaceResolver(context).resolvePlaces();

  expect(await getCachedPlace(context.database, '48.86,2.35')).toMatchObject({ city: 'Paris' });
});

it('sends nothing and asks for nothing without permission', async () => {
  const context = await openLibraryAt([paris]);
  context.services.placeLookup.permission = 'requestable';

  await createPlaceResolver(context).resolvePlaces();

  expect(context.services.placeLookup).toMatchObject({ requests: [], permissionRequestCount: 0 });
});

describe('over time', () => {
  async function startResolver(context: SyncedContext, elapsedMs: number): Promise<void> {
    jest.useFakeTimers();
    createPlaceResolver(context).start();
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }

  it.each([
    [1400, 1],
    [1600, 2],
  ])(
    'after %i ms of a 500 ms lookup and a 1,000 ms pause, has sent %i',
    async (elapsedMs, expected) => {
      const context = await openLibraryAt([paris, rome, berlin]);
      Object.assign(context.services.placeLookup, { delayMs: 500, minIntervalMs: 1000 });

      await startResolver(context, elapsedMs);

      expect(context.services.placeLookup.requests).toHaveLength(expected);
    },
  );

  it('doubles the pause after each failure in a row', async () => {
    const context = await openLibraryAt([paris, rome, berlin]);
    Object.assign(context.services.placeLookup, { isFailing: true, minIntervalMs: 1000 });

    await startResolver(context, 5900);

    expect(context.services.placeLookup.requests).toHaveLength(2);
  });

  it('moves on when a lookup exceeds the timeout', async () => {
    const context = await openLibraryAt([paris, rome]);
    context.services.placeLookup.delayMs = 10 * LOOKUP_TIMEOUT_MS;

    await startResolver(context, LOOKUP_TIMEOUT_MS + 100);

    expect(context.services.placeLookup.requests).toHaveLength(2);
  });

  it('waits while offline and resumes when the network returns', async () => {
    const context = await openLibraryAt([paris]);
    const { network, placeLookup } = context.services;
    network.setOnline(false);
    await startResolver(context, 100);
    expect(placeLookup.requests).toHaveLength(0);

    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(placeLookup.requests).toHaveLength(1);
  });

  it('repeats a lookup that failed because the network was lost meanwhile', async () => {
    const context = await openLibraryAt([paris]);
    const { network, placeLookup } = context.services;
    const lookup = jest.spyOn(placeLookup, 'lookup').mockImplementationOnce(async () => {
      network.setOnline(false);
      return null;
    });
    await startResolver(context, 100);

    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(lookup).toHaveBeenCalledTimes(2);
  });

  it('stops without waiting for a slow lookup', async () => {
    const context = await openLibraryAt([paris, rome]);
    context.services.placeLookup.delayMs = 5000;
    jest.useFakeTimers();
    const resolver = createPlaceResolver(context);
    resolver.start();
    await jest.advanceTimersByTimeAsync(100);

    await resolver.stop();

    expect(resolver.state.getState()).toEqual({ isRunning: false, error: null });
  });
});
