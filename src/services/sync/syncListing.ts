import { getLibraryTotals } from '@/database/assetTotalsRepository';
import { invalidateAssetDetails } from '@/database/sync/assetDetailsRepository';
import { upsertAssets } from '@/database/sync/assetIndexRepository';
import {
  getSyncCheckpoint,
  setSyncCheckpoint,
  type ScanPosition,
} from '@/database/sync/syncCheckpointRepository';

import {
  hideInaccessibleAssets,
  indexAssets,
  reconcileIndex,
  removeDeletedAssets,
} from './reconcileIndex';
import { syncDays } from './syncDays';
import { PAGE_SIZE, publishAssetChanges, type SyncRun } from './syncRun';

/** Fills one screen of the densest grid. */
const FIRST_PAGE_SIZE = 100;
const SCAN_START: ScanPosition = { cursor: null, indexedCount: 0 };

/** Brings every listed field of the index up to date, by the cheapest route that access allows. */
export async function syncListing(run: SyncRun): Promise<void> {
  const access = await run.services.photoLibrary.getAccess();
  if (access === 'limited') await syncLimitedSelection(run);
  if (access === 'all') await syncWholeLibrary(run);
}

/** Neither platform reports changes to a limited selection, so it is listed again each time. */
async function syncLimitedSelection(run: SyncRun): Promise<void> {
  const ids = await run.services.photoLibrary.listAssetIds();
  await hideInaccessibleAssets(run, ids);
  run.status.setState({ isSelectionApplied: !run.signal.aborted });
  await syncDays(run);
  await indexAssets(run, ids);
  run.status.setState({ isIndexReady: true });
}

async function syncWholeLibrary(run: SyncRun): Promise<void> {
  const checkpoint = await getSyncCheckpoint(run.database);
  run.status.setState({ isSelectionApplied: false });
  if (checkpoint) run.status.setState({ isIndexReady: true });
  await syncDays(run);

  if (checkpoint?.scanPosition) {
    const isComplete = await scanLibrary(run, checkpoint.changeToken, checkpoint.scanPosition);
    if (!isComplete) return;
  }
  if (checkpoint && (await applyChanges(run, checkpoint.changeToken))) return;
  await scanLibrary(run, await run.services.photoLibrary.getChangeToken(), SCAN_START);
}

/**
 * Stores each page together with the position after it, so that a killed scan resumes there.
 * Returns false when access was reduced meanwhile.
 */
async function scanLibrary(
  run: SyncRun,
  changeToken: string,
  startPosition: ScanPosition,
): Promise<boolean> {
  const { services, database, changes, scheduler, status, signal } = run;
  let { cursor, indexedCount } = startPosition;
  do {
    const isFirstPage = cursor === null;
    if (!isFirstPage) await scheduler.waitForIdle(signal);
    const page = await services.photoLibrary.listAssets(
      cursor,
      isFirstPage ? FIRST_PAGE_SIZE : PAGE_SIZE,
    );
    // The last page keeps its own position: a kill before reconciliation repeats only that page.
    const scanPosition =
      page.nextCursor === null
        ? { cursor, indexedCount }
        : { cursor: page.nextCursor, indexedCount: indexedCount + page.assets.length };
    const changedCount = await database.runTransaction(async (transaction) => {
      await setSyncCheckpoint(transaction, { changeToken, scanPosition });
      return upsertAssets(transaction, page.assets);
    });
    cursor = page.nextCursor;
    indexedCount += page.assets.length;

    if (isFirstPage) publishAssetChanges(run, changedCount);
    else if (changedCount > 0) changes.publishThrottled('assets', 'pending');
    const { totalCount } = page;
    status.setState({ phase: 'listing', indexedCount, totalCount, isIndexReady: true });
  } while (cursor !== null);

  const isComplete = await reconcileIndex(run);
  if (isComplete) await setSyncCheckpoint(database, { changeToken, scanPosition: null });
  return isComplete;
}

/** Returns false when the library has no history since `changeToken`. */
async function applyChanges(run: SyncRun, changeToken: string): Promise<boolean> {
  const { database, services } = run;
  const libraryChanges = await services.photoLibrary.getChanges(changeToken);
  if (!libraryChanges) return false;
  const { changedIds, deletedIds, nextToken } = libraryChanges;

  await removeDeletedAssets(run, deletedIds ?? []);
  await indexAssets(run, changedIds);
  // A location can change while every listed field stays the same.
  if (changedIds.length > 0) await invalidateAssetDetails(database, changedIds);

  // Every insertion is now indexed, so an unreported removal shows as a difference in count.
  const { assetCount } = await getLibraryTotals(database);
  const isCurrent =
    assetCount === (await services.photoLibrary.countAssets()) || (await reconcileIndex(run));
  if (isCurrent && nextToken !== changeToken) {
    await setSyncCheckpoint(database, { changeToken: nextToken, scanPosition: null });
  }
  return true;
}
