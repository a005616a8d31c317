import fc from 'fast-check';

import { deleteAllAnalyses } from '@/database/analysis/assetAnalysisRepository';
import { getGroupSummary } from '@/database/groups/groupListRepository';
import { getSuggestionTotals, type SuggestionScope } from '@/database/groups/suggestionRepository';
import { sql, sqlList } from '@/database/sql';
import { openGroupedLibrary, type PhotoSpec } from '@test/fakes/groups/openGroupedLibrary';
import { getIndexedIds } from '@test/indexQueries';

import { queueAssets, setAssetsFavorite } from '../../assetDecisions';
import {
  choosePick,
  clearOverrides,
  keepGroup,
  overrideVerdict,
  queueSuggestions,
  restoreSuggestions,
  undoDecision,
} from '../groupDecisions';

const PHOTOS: PhotoSpec[] = [
  { id: 'best', seconds: 0, score: 90 },
  { id: 'close', seconds: 30, score: 85 },
  { id: 'weak', seconds: 60, score: 60 },
];
const GROUP_ID = 'similar:best';
const ALL_SIMILAR: SuggestionScope = { collection: 'similar' };
const PERIOD: SuggestionScope = { dayRange: { fromDay: '2026-05-01', toDay: '2026-05-31' } };

describe('queueSuggestions', () => {
  it('queues everything but the pick for a group', async () => {
    const library = await openGroupedLibrary(PHOTOS);

    const queuedIds = await queueSuggestions(library, { groupId: GROUP_ID });

    expect(queuedIds.sort()).toEqual(['close', 'weak']);
  });

  it('queues only delete verdicts for a period, and records the source', async () => {
    const library = await openGroupedLibrary(PHOTOS);

    await queueSuggestions(library, PERIOD);

    expect(await library.database.getAll(sql`SELECT asset_id, source FROM pending_items`)).toEqual([
      { asset_id: 'weak', source: 'cull' },
    ]);
  });

  it('skips a photo that became a favourite after it was suggested', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await setAssetsFavorite(library, ['weak'], true);

    expect(await queueSuggestions(library, ALL_SIMILAR)).toEqual(['close']);
  });

  it('keeps the next best photo when the pick is already pending', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await queueAssets(library, ['best'], 'manual');

    expect(await queueSuggestions(library, ALL_SIMILAR)).toEqual(['weak']);
  });

  it('keeps one of two blurry copies that are each suggested as a lone photo', async () => {
    const blurryCopy = { asset: { fileSize: 500 }, analysis: { sharpness: 0.1 } };
    const library = await openGroupedLibrary([
      { id: 'original', seconds: 0, ...blurryCopy },
      { id: 'copy', seconds: 3600, ...blurryCopy },
    ]);

    expect(await queueSuggestions(library, PERIOD)).toEqual(['copy']);
  });

  it('stops offering the queued photos before their group is judged again', async () => {
    const library = await openGroupedLibrary(PHOTOS);

    await queueSuggestions(library, PERIOD);

    expect(await getGroupSummary(library.database, 'similar')).toMatchObject({
      groupCount: 1,
      assetCount: 1,
      byteCount: 1001,
    });
  });

  it('offers the same photos again after an undo', async () => {
    const library = await openGroupedLibrary(PHOTOS);

    await restoreSuggestions(library, await queueSuggestions(library, ALL_SIMILAR));

    expect(await getSuggestionTotals(library.database, ALL_SIMILAR)).toEqual({
      assetCount: 2,
      byteCount: 2003,
    });
  });
});

describe('user decisions', () => {
  it('keeps a chosen pick through re-analysis', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await choosePick(library, GROUP_ID, 'weak');

    await deleteAllAnalyses(library.database, 10);
    for (const photo of PHOTOS) await library.saveAnalysis(photo);

    const [group] = await library.listGroups();
    expect(group?.best).toMatchObject({ assetId: 'weak', reasons: ['userPick'] });
  });

  it('releases the previous chosen pick', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await choosePick(library, GROUP_ID, 'weak');

    await choosePick(library, GROUP_ID, 'close');

    expect((await queueSuggestions(library, ALL_SIMILAR)).sort()).toEqual(['best', 'weak']);
  });

  it('restores a pending photo that becomes the pick', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await queueSuggestions(library, ALL_SIMILAR);

    await choosePick(library, GROUP_ID, 'weak');

    const [group] = await library.listGroups();
    expect(group?.best.asset).toMatchObject({ id: 'weak', isPending: false });
  });

  it('leaves the previous pick pending when it was queued after being kept', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await keepGroup(library, GROUP_ID);
    await choosePick(library, GROUP_ID, 'weak');
    await queueAssets(library, ['weak'], 'manual');

    await choosePick(library, GROUP_ID, 'close');

    expect(await getIndexedIds(library, { isPending: true })).toEqual(['weak']);
  });

  it('queues nothing from a kept group, also after re-analysis', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await keepGroup(library, GROUP_ID);

    await deleteAllAnalyses(library.database, 10);
    for (const photo of PHOTOS) await library.saveAnalysis(photo);

    expect(await queueSuggestions(library, ALL_SIMILAR)).toEqual([]);
  });

  it('reopens a kept group when its overrides are cleared', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await keepGroup(library, GROUP_ID);

    await clearOverrides(library, GROUP_ID);

    expect(await library.listGroups()).toMatchObject([{ isResolved: false, redundantCount: 2 }]);
  });

  it('returns to the previous state on undo', async () => {
    const library = await openGroupedLibrary(PHOTOS);
    await queueAssets(library, ['weak'], 'manual');
    const groupsBefore = await library.listGroups();

    await undoDecision(library, await keepGroup(library, GROUP_ID));

    expect(await library.listGroups()).toEqual(groupsBefore);
  });

  it('suggests an alternate that the user marks delete', async () => {
    const library = await openGroupedLibrary(PHOTOS);

    await overrideVerdict(library, GROUP_ID, 'close', 'delete');

    expect((await queueSuggestions(library, PERIOD)).sort()).toEqual(['close', 'weak']);
  });

  it('rejects a decision about a group that no longer exists', async () => {
    const library = await openGroupedLibrary(PHOTOS);

    await expect(keepGroup(library, 'similar:gone')).rejects.toThrow('no longer exists');
  });
});

describe('any sequence of bulk actions', () => {
  const photoArbitrary = fc.record({
    seconds: fc.constantFrom(0, 1, 2, 400, 800, 5000),
    score: fc.constantFrom(null, 50, 70, 85, 90, 90),
    dHash: fc.constantFrom('0000000000000000', '00000000000000ff', '000000000000ffff'),
    sharpness: fc.constantFrom(0.1, 1),
    fileSize: fc.constantFrom(100, 200),
    // Applied after grouping, so the bulk action meets outdated verdicts.
    change: fc.constantFrom(null, null, null, 'favorite', 'pending', 'hidden', 'keep', 'delete'),
  });
  const scopeArbitrary = fc.constantFrom(ALL_SIMILAR, PERIOD, { collection: 'duplicate' as const });

  it('queues no protected photo and leaves a member of every group', async () => {
    const property = fc.asyncProperty(
      fc.array(photoArbitrary, { minLength: 2, maxLength: 8 }),
      fc.array(scopeArbitrary, { minLength: 1, maxLength: 3 }),
      async (specs, scopes) => {
        const photos = specs.map((spec, index) => ({ ...spec, id: `photo-${index}` }));
        const library = await openGroupedLibrary(
          photos.map(({ dHash, sharpness, fileSize, ...photo }) => ({
            ...photo,
            asset: { fileSize },
            analysis: { dHash, sharpness },
          })),
        );
        const getChangedIds = (change: string): string[] =>
          photos.filter((photo) => photo.change === change).map(({ id }) => id);
        await setAssetsFavorite(library, getChangedIds('favorite'), true);
        await queueAssets(library, getChangedIds('pending'), 'manual');
        await library.database.run(
          sql`UPDATE assets SET is_accessible = 0 WHERE id IN ${sqlList(getChangedIds('hidden'))}`,
        );
        for (const override of ['keep', 'delete']) {
          await library.database.run(sql`
            INSERT INTO photo_decisions SELECT value, ${override}, NULL
            FROM ${sqlList(getChangedIds(override))}`);
        }

        const queuedIds: string[] = [];
        for (const scope of scopes) queuedIds.push(...(await queueSuggestions(library, scope)));

        const protectedIds = photos
          .filter(({ score, change }) => score === null || (change !== null && change !== 'delete'))
          .map(({ id }) => id);
        expect(queuedIds.filter((id) => protectedIds.includes(id))).toEqual([]);
        const groups = [
          ...(await library.listGroups()),
          ...(await library.listGroups('duplicate')),
        ];
        const emptiedGroups = groups.filter(
          ({ members }) =>
            members.every(({ asset }) => asset.isPending) &&
            members.some(({ assetId }) => queuedIds.includes(assetId)),
        );
        expect(emptiedGroups).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 20260501, numRuns: 100 });
  }, 60_000);
});
