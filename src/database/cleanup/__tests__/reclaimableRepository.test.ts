import { buildAsset } from '@test/builders';
import { openGroupedLibrary } from '@test/fakes/groups/openGroupedLibrary';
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

  it('counts once a similar photo that is also large and a copy', async () => {
    const copy = { asset: { fileSize: 30_000_000 } };
    const { database } = await openGroupedLibrary([
      { id: 'best', seconds: 0, score: 90, asset: { fileSize: 500 } },
      { id: 'original', seconds: 30, score: 60, ...copy },
      { id: 'copy', seconds: 60, score: 60, ...copy },
    ]);

    expect(await getReclaimableBytes(database)).toBe(60_000_000);
  });

  it('counts once a similar photo that has just become pending', async () => {
    const { database } = await openGroupedLibrary([
      { id: 'best', seconds: 0, score: 90 },
      { id: 'weak', seconds: 30, score: 60, asset: { fileSize: 700 } },
    ]);
    await addPendingItems(database, ['weak'], 'manual');

    expect(await getReclaimableBytes(database)).toBe(700);
  });

  it('counts a favourite screenshot that is pending', async () => {
    const assets = [buildAsset({ id: 'a', isScreenshot: true, isFavorite: true, fileSize: 900 })];
    const { database } = await openSyncedContext({ assets });
    await addPendingItems(database, ['a'], 'manual');

    expect(await getReclaimableBytes(database)).toBe(900);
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
