import { range } from 'es-toolkit';
import fc from 'fast-check';

import { listNextAssets } from '@/database/analysis/analysisBacklogRepository';
import { deleteAllAnalyses } from '@/database/analysis/assetAnalysisRepository';
import {
  getAllAssetVerdicts,
  getGroupOutline,
  getGroupSummary,
} from '@/database/groups/groupListRepository';
import { sql } from '@/database/sql';
import type { PhotoGroup } from '@/domain/groups/photoGroup';
import { openGroupedLibrary, type PhotoSpec } from '@test/fakes/groups/openGroupedLibrary';

import { setAssetsFavorite } from '../../assetDecisions';

const BEST: PhotoSpec = { id: 'best', seconds: 0, score: 90 };
const WEAK: PhotoSpec = { id: 'weak', seconds: 30, score: 60 };
const WEAKEST: PhotoSpec = { id: 'weakest', seconds: 60, score: 50 };
const DAY_SECONDS = 86_400;

function getVerdicts(groups: PhotoGroup[]): string[][] {
  return groups.map(({ members }) =>
    members.map((member) => `${member.assetId}:${member.verdict}`),
  );
}

describe('groupUpdater', () => {
  it('stores a group with its verdicts', async () => {
    const library = await openGroupedLibrary([BEST, WEAK]);

    expect(getVerdicts(await library.listGroups())).toEqual([['best:pick', 'weak:delete']]);
  });

  it('groups neither videos nor screenshots', async () => {
    const library = await openGroupedLibrary([
      BEST,
      { ...WEAK, asset: { isScreenshot: true } },
      { ...WEAKEST, asset: { mediaType: 'video' } },
    ]);

    const verdicts = await getAllAssetVerdicts(library.database);

    expect(verdicts).toMatchObject([{ assetId: 'best', groupId: null }]);
  });

  it('shows a group after the hash pass and suggests nothing yet', async () => {
    const library = await openGroupedLibrary([
      { ...BEST, score: null },
      { ...WEAK, score: null },
    ]);

    expect(await library.listGroups()).toMatchObject([{ redundantCount: 0, isResolved: false }]);
  });

  it('moves unscored members ahead of newer lone photos in the analysis queue', async () => {
    const library = await openGroupedLibrary([
      { ...BEST, score: null },
      { ...WEAK, score: null },
      { id: 'lone', seconds: 3600, score: null },
    ]);

    const section = { state: 'hashed', isPrioritized: true } as const;
    const assets = await listNextAssets(library.database, section, 3);
    expect(assets.map(({ id }) => id)).toEqual(['weak', 'best']);
  });

  it('judges a member once its recognition arrives', async () => {
    const library = await openGroupedLibrary([BEST, { ...WEAK, score: null }]);

    await library.saveAnalysis(WEAK);

    expect(getVerdicts(await library.listGroups())).toEqual([['best:pick', 'weak:delete']]);
  });

  it('picks the next best photo when the pick is deleted', async () => {
    const library = await openGroupedLibrary([BEST, WEAK, WEAKEST]);

    await library.database.run(sql`DELETE FROM assets WHERE id = 'best'`);

    expect(getVerdicts(await library.listGroups())).toEqual([['weak:pick', 'weakest:delete']]);
  });

  it('removes the group of a pair when one photo becomes inaccessible', async () => {
    const library = await openGroupedLibrary([BEST, WEAK]);

    await library.database.run(sql`UPDATE assets SET is_accessible = 0 WHERE id = 'best'`);

    expect(await library.listGroups()).toEqual([]);
  });

  it('restores the pair when the photo is accessible again', async () => {
    const library = await openGroupedLibrary([BEST, WEAK]);
    await library.database.run(sql`UPDATE assets SET is_accessible = 0 WHERE id = 'best'`);
    await library.groupUpdater.runUntilIdle();

    await library.database.run(sql`UPDATE assets SET is_accessible = 1`);

    expect(getVerdicts(await library.listGroups())).toEqual([['best:pick', 'weak:delete']]);
  });

  it('removes every group when the analyses are deleted', async () => {
    const { database } = await openGroupedLibrary([BEST, WEAK]);

    await deleteAllAnalyses(database, 10);

    expect(await database.getAll(sql`SELECT id FROM photo_groups`)).toEqual([]);
  });

  it('regroups by itself after a photo becomes a favourite', async () => {
    const library = await openGroupedLibrary([BEST, WEAK]);
    library.groupUpdater.start();
    await library.groupUpdater.runUntilIdle();

    await setAssetsFavorite(library, ['weak'], true);

    expect(library.groupUpdater.state.getState().isRunning).toBe(true);
    expect(getVerdicts(await library.listGroups())).toEqual([['best:pick', 'weak:alternate']]);
  });

  it('groups photos on both sides of midnight', async () => {
    const library = await openGroupedLibrary([
      { ...BEST, seconds: 14 * 3600 - 5 },
      { ...WEAK, seconds: 14 * 3600 + 5 },
    ]);

    expect(getVerdicts(await library.listGroups())).toEqual([['best:pick', 'weak:delete']]);
  });

  it('keeps a group whole across batches', async () => {
    const photos = range(150).map((index) => ({ id: `frame-${index}`, seconds: index * 3 }));
    const library = await openGroupedLibrary(photos);

    const groups = await library.listGroups();

    expect(groups.map(({ members }) => members.length)).toEqual([150]);
  });

  it('gives the same groups whether analyses arrive one by one or together', async () => {
    const photoArbitrary = fc.record({
      seconds: fc.oneof(fc.nat(3), fc.nat(2400)),
      score: fc.integer({ min: 40, max: 100 }),
      analysis: fc.record({
        dHash: fc.constantFrom('0000000000000000', '00000000000000ff', '000000000000ffff'),
      }),
    });
    const property = fc.asyncProperty(fc.array(photoArbitrary), async (specs) => {
      const photos = specs.map((spec, index) => ({ id: `photo-${index}`, ...spec }));
      const library = await openGroupedLibrary(photos);
      const expectedGroups = await library.listGroups();

      await deleteAllAnalyses(library.database, photos.length);
      for (const photo of photos) {
        await library.saveAnalysis(photo);
        await library.groupUpdater.runUntilIdle();
      }

      expect(await library.listGroups()).toEqual(expectedGroups);
    });

    await fc.assert(property, { seed: 20260501, numRuns: 40 });
  });

  it('finds a copy that was saved a year later', async () => {
    const library = await openGroupedLibrary([
      { id: 'original', seconds: 0, asset: { fileSize: 500 } },
      { id: 'copy', seconds: 365 * DAY_SECONDS, asset: { fileSize: 500 } },
    ]);

    const groups = await library.listGroups('duplicate');

    expect(getVerdicts(groups)).toEqual([['original:pick', 'copy:delete']]);
  });

  it('does not group photos with different stored signatures as duplicates', async () => {
    const signature = new Uint8Array(256).fill(171, 255);
    const library = await openGroupedLibrary([
      { id: 'original', seconds: 0, asset: { fileSize: 500 } },
      { id: 'edit', seconds: DAY_SECONDS, asset: { fileSize: 500 }, analysis: { signature } },
    ]);

    expect(await library.listGroups('duplicate')).toEqual([]);
  });

  it('keeps the copy that is added to an album', async () => {
    const library = await openGroupedLibrary([
      { id: 'original', seconds: 0, asset: { fileSize: 500 } },
      { id: 'copy', seconds: DAY_SECONDS, asset: { fileSize: 500 } },
    ]);

    await library.database.executeScript(`
      INSERT INTO albums (id, title, origin) VALUES ('trip', 'Trip', 'user');
      INSERT INTO album_assets (album_id, asset_id) VALUES ('trip', 'copy')`);

    const groups = await library.listGroups('duplicate');
    expect(getVerdicts(groups)).toEqual([['copy:pick', 'original:delete']]);
  });

  it('summarises the open groups', async () => {
    const { database } = await openGroupedLibrary([BEST, WEAK, WEAKEST]);

    expect(await getGroupSummary(database, 'similar')).toEqual({
      groupCount: 1,
      assetCount: 2,
      byteCount: 2003,
      coverIds: ['best', 'weak'],
    });
  });

  it('outlines the groups and lone photos of a day range', async () => {
    const { database } = await openGroupedLibrary([
      BEST,
      WEAK,
      { id: 'lone', seconds: 3600 },
      { id: 'nextDay', seconds: DAY_SECONDS },
    ]);

    const outline = await getGroupOutline(database, { fromDay: '2026-05-01', toDay: '2026-05-01' });

    expect(outline).toEqual([
      { id: 'similar:best', kind: 'similar' },
      { id: 'similar:lone', kind: 'lone' },
    ]);
  });
});
