import { buildAsset } from '@test/builders';
import { openSyncedContext } from '@test/openSyncedContext';

import { addPendingItems } from '../../assetDecisionRepository';
import { getReclaimableBytes } from '../reclaimableRepository';

describe('getReclaimableBytes', () => {
  it('counts once a screenshot that is also large and pending', async () => {
    const assets = [buildAsset({ id: 'a', isScreenshot: true, fileSize: 30_000_000 })];
    const { database } = await openSyncedContext({ assets });
    await addPendingItems(database, ['a'], 'manual');

    expect(await getReclaimableBytes(database)).toBe(30_000_000);
  });

  it('leaves out favourites and ordinary photos', async () => {
    const assets = [
      buildAsset({ isFavorite: true, fileSize: 30_000_000 }),
      buildAsset({ isFavorite: true, isScreenshot: true }),
      buildAsset(),
      buildAsset({ isScreenshot: true, fileSize: 500 }),
    ];

    expect(await getReclaimableBytes((await openSyncedContext({ assets })).database)).toBe(500);
  });
});
