import { getDay } from '@/domain/day';

import { generateAssets } from '../generateAssets';

describe('generateAssets', () => {
  it('generates assetCount distinct ids', () => {
    const ids = generateAssets({ assetCount: 5000 }).map(({ id }) => id);

    expect(new Set(ids).size).toBe(5000);
  });

  it('repeats a library for the same seed', () => {
    expect(generateAssets({ assetCount: 50, seed: 7 })).toEqual(
      generateAssets({ assetCount: 50, seed: 7 }),
    );
  });

  it('orders assets from newest to oldest', () => {
    const times = generateAssets({ assetCount: 5000 }).map(({ capturedAt }) => capturedAt);

    expect(times).toEqual([...times].sort((first, second) => second - first));
  });

  it('puts every asset on the day before endTime for the shape oneDay', () => {
    const endTime = new Date(2026, 5, 1, 12).getTime();

    const assets = generateAssets({ assetCount: 5000, shape: 'oneDay', endTime });

    expect(new Set(assets.map(({ capturedAt }) => getDay(capturedAt)))).toEqual(
      new Set(['2026-05-31']),
    );
  });
});
