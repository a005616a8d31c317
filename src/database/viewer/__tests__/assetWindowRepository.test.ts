import { buildAsset, parseLocalTime } from '@test/builders';
import { openSyncedContext } from '@test/openSyncedContext';

import type { AssetFilter } from '@/domain/assetFilter';

import { getFirstAssets } from '../../assetListRepository';
import { getAssetWindow } from '../assetWindowRepository';

const DAY_MS = 86_400_000;
/** Newest first; sizes grow towards the oldest, and every second asset is a favourite. */
const ASSETS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'].map((id, index) =>
  buildAsset({
    id,
    capturedAt: parseLocalTime('2026-05-20T12:00') - index * DAY_MS,
    fileSize: 1000 * (index + 1),
    isFavorite: index % 2 === 0,
  }),
);

async function readWindow(filter: AssetFilter, anchorId: string): Promise<object | null> {
  const { database } = await openSyncedContext({ assets: ASSETS });
  const window = await getAssetWindow(database, filter, anchorId, 2);
  return window && { ids: window.assets.map(({ id }) => id), isListed: window.isAnchorListed };
}

describe('getAssetWindow', () => {
  it('returns only the assets within the radius', async () => {
    expect(await readWindow({}, 'd')).toEqual({ ids: ['b', 'c', 'd', 'e', 'f'], isListed: true });
  });

  it('stops at the start of the list', async () => {
    expect(await readWindow({}, 'a')).toEqual({ ids: ['a', 'b', 'c'], isListed: true });
  });

  it('stays within the days of the filter', async () => {
    const filter = { fromDay: '2026-05-16', toDay: '2026-05-18' };

    expect(await readWindow(filter, 'd')).toEqual({ ids: ['c', 'd', 'e'], isListed: true });
  });

  it('follows file size in a list ordered by size', async () => {
    expect(await readWindow({ order: 'largest' }, 'f')).toEqual({
      ids: ['g', 'f', 'e', 'd'],
      isListed: true,
    });
  });

  it('keeps an anchor that does not match the filter between its neighbours', async () => {
    expect(await readWindow({ isFavorite: true }, 'b')).toEqual({
      ids: ['a', 'b', 'c', 'e'],
      isListed: false,
    });
  });

  it('returns null when the anchor is not in the library', async () => {
    expect(await readWindow({}, 'missing')).toBeNull();
  });

  it('finds neighbours that are years from the anchor', async () => {
    const assets = ['2026', '2023', '2020'].map((id) =>
      buildAsset({ id, capturedAt: parseLocalTime(`${id}-05-20T12:00`) }),
    );
    const { database } = await openSyncedContext({ assets });

    const window = await getAssetWindow(database, {}, '2023', 2);

    expect(window?.assets.map(({ id }) => id)).toEqual(['2026', '2023', '2020']);
  });

  it('orders assets with one capture time as the grid does', async () => {
    const assets = ['x', 'y', 'z'].map((id) => buildAsset({ id }));
    const { database } = await openSyncedContext({ assets });

    const window = await getAssetWindow(database, {}, 'y', 2);

    expect(window?.assets).toEqual(await getFirstAssets(database, {}, 3));
  });
});
