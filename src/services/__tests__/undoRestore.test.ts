import { buildAsset, parseLocalTime } from '@test/builders';
import { openGroupedLibrary } from '@test/fakes/groups/openGroupedLibrary';
import { getIndexedAssets, getPendingItems } from '@test/indexQueries';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { queueAssets, restoreAssets, undoRestore } from '../assetDecisions';
import { keepGroup, undoDecision } from '../groups/groupDecisions';
import { applyReviewEntry, revertReviewEntry } from '../review/reviewDecisions';
import type { WorkflowContext } from '../workflow';

const ORIGINAL_ITEM = { assetId: 'photo', addedAt: 1000, source: 'cull' } as const;

async function addOriginalItem(context: WorkflowContext): Promise<void> {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(ORIGINAL_ITEM.addedAt);
  await queueAssets(context, [ORIGINAL_ITEM.assetId], ORIGINAL_ITEM.source);
  clock.mockRestore();
}

async function openContextWithPending(): Promise<SyncedContext> {
  const context = await openSyncedContext({ assets: [buildAsset({ id: 'photo' })] });
  await addOriginalItem(context);
  return context;
}

describe('an undo puts back the original source and time', () => {
  it('after a restore', async () => {
    const context = await openContextWithPending();

    await undoRestore(context, await restoreAssets(context, ['photo']));

    expect(await getPendingItems(context)).toEqual([ORIGINAL_ITEM]);
  });

  it('after keeping a group', async () => {
    const library = await openGroupedLibrary([
      { id: 'best', seconds: 0, score: 90 },
      { id: 'photo', seconds: 30, score: 60 },
    ]);
    await addOriginalItem(library);

    await undoDecision(library, await keepGroup(library, 'similar:best'));

    expect(await getPendingItems(library)).toEqual([ORIGINAL_ITEM]);
  });

  it('after keeping a card in swipe review', async () => {
    const context = await openContextWithPending();
    const [asset] = await getIndexedAssets(context);
    if (!asset) throw new Error('The index has no asset');
    const entry = { asset, decision: 'keep' } as const;

    await revertReviewEntry(context, entry, await applyReviewEntry(context, entry));

    expect(await getPendingItems(context)).toEqual([ORIGINAL_ITEM]);
  });
});

it('does not queue an id that has since been given to another asset', async () => {
  const context = await openContextWithPending();
  const restoredItems = await restoreAssets(context, ['photo']);
  const otherAsset = buildAsset({ id: 'photo', capturedAt: parseLocalTime('2020-01-01T10:00') });
  context.services.photoLibrary.putAssets([otherAsset]);
  await context.librarySync.requestSync();

  await undoRestore(context, restoredItems);

  expect(await getPendingItems(context)).toEqual([]);
});
