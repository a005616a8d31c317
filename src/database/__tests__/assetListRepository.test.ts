import { buildAsset, parseLocalTime } from '@test/builders';
import { openSyncedContext } from '@test/openSyncedContext';

import { addPendingItems } from '../assetDecisionRepository';
import { getAllAssetIds, getAssetIdRange, getAssetListOutline } from '../assetListRepository';
import type { Database } from '../Database';

async function openLibrary(): Promise<Database> {
  const assets = [
    buildAsset({ id: 'a', capturedAt: parseLocalTime('2026-05-03T10:00'), fileSize: 10 }),
    buildAsset({
      id: 'b',
      capturedAt: parseLocalTime('2026-05-02T11:00'),
      fileSize: 30,
      isFavorite: true,
    }),
    buildAsset({ id: 'c', capturedAt: parseLocalTime('2026-05-02T10:00'), fileSize: null }),
    buildAsset({
      id: 'd',
      capturedAt: parseLocalTime('2025-01-01T10:00'),
      fileSize: 20,
      isScreenshot: true,
    }),
  ];
  return (await openSyncedContext({ assets })).database;
}

describe('an asset list', () => {
  it('is outlined by day, newest first', async () => {
    expect(await getAssetListOutline(await openLibrary(), {})).toEqual({
      count: 4,
      days: [
        { day: '2026-05-03', count: 1, startIndex: 0 },
        { day: '2026-05-02', count: 2, startIndex: 1 },
        { day: '2025-01-01', count: 1, startIndex: 3 },
      ],
    });
  });

  it('returns a range that starts inside one day and ends in another', async () => {
    const database = await openLibrary();
    const outline = await getAssetListOutline(database, {});

    expect(await getAssetIdRange(database, {}, outline, { startIndex: 2, count: 60 })).toEqual([
      'c',
      'd',
    ]);
  });

  it('leaves assets of unknown size out of the order by size', async () => {
    expect(await getAllAssetIds(await openLibrary(), { order: 'largest' })).toEqual([
      'b',
      'd',
      'a',
    ]);
  });

  it('counts a screenshot as a screenshot and not as a photo', async () => {
    expect(await getAllAssetIds(await openLibrary(), { kind: 'photo' })).toEqual(['a', 'b', 'c']);
  });

  it('applies every criterion', async () => {
    const database = await openLibrary();
    await addPendingItems(database, ['a', 'b'], 'manual');

    expect(await getAllAssetIds(database, { isPending: true, isFavorite: true })).toEqual(['b']);
  });
});
