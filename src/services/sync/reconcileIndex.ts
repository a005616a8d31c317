import { chunk } from 'es-toolkit/array/chunk';
import { difference } from 'es-toolkit/array/difference';

import { getLibraryTotals } from '@/database/assetTotalsRepository';
import { hideAssetsExcept } from '@/database/sync/accessibilityRepository';
import {
  findUnindexedIds,
  findUnlistedIds,
  REMOVAL_BATCH_SIZE,
  removeAssets,
  upsertAssets,
} from '@/database/sync/assetIndexRepository';
import { clearSyncCheckpoint } from '@/database/sync/syncCheckpointRepository';

import { PAGE_SIZE, publishAssetChanges, type SyncRun } from './syncRun';

/** Reads the assets named by `ids` from the library into the index. */
export async function indexAssets(run: SyncRun, ids: readonly string[]): Promise<void> {
  let changedCount = 0;
  try {
    for (const pageIds of chunk(ids, PAGE_SIZE)) {
      await run.scheduler.waitForIdle(run.signal);
      const assets = await run.services.photoLibrary.getAssets(pageIds);
      changedCount += await upsertAssets(run.database, assets);
    }
  } finally {
    publishAssetChanges(run, changedCount);
  }
}

/** Removes the assets that the library has deleted. The screens follow batch by batch. */
export async function removeDeletedAssets(run: SyncRun, ids: readonly string[]): Promise<void> {
  const { services, database, changes, scheduler, signal } = run;
  const [firstBatch, ...laterBatches] = chunk(ids, REMOVAL_BATCH_SIZE);
  if (firstBatch) publishAssetChanges(run, await removeAssets(database, firstBatch));
  for (const batchIds of laterBatches) {
    await scheduler.waitForIdle(signal);
    // The wait can be long enough for an asset to return from the system's trash.
    const restoredIds = (await services.photoLibrary.getAssets(batchIds)).map(({ id }) => id);
    const removedCount = await removeAssets(database, difference(batchIds, restoredIds));
    if (removedCount > 0) changes.publishThrottled('assets', 'pending');
  }
}

/** Hides every asset outside `accessibleIds`. Only a full scan reveals them again. */
export async function hideInaccessibleAssets(
  run: SyncRun,
  accessibleIds: readonly string[],
): Promise<void> {
  const hiddenCount = await run.database.runTransaction(async (transaction) => {
    await clearSyncCheckpoint(transaction);
    return hideAssetsExcept(transaction, accessibleIds);
  });
  publishAssetChanges(run, hiddenCount);
}

/**
 * Compares the index with one complete list of ids, taken under full access: removes what is gone,
 * and adds what paging skipped because the library changed meanwhile. Returns false, and removes
 * nothing, when access was reduced during the sync.
 */
export async function reconcileIndex(run: SyncRun): Promise<boolean> {
  const { database, services } = run;
  const accessBefore = await services.photoLibrary.getAccess();
  const ids = await services.photoLibrary.listAssetIds();
  if (accessBefore !== 'all' || (await services.photoLibrary.getAccess()) !== 'all') {
    await hideInaccessibleAssets(run, ids);
    return false;
  }
  await removeDeletedAssets(run, await findUnlistedIds(database, ids));
  const { assetCount } = await getLibraryTotals(database);
  if (assetCount < ids.length) await indexAssets(run, await findUnindexedIds(database, ids));
  return true;
}
