import {
  countAssetsWithoutDetails,
  getIdsWithoutDetails,
  setAssetDetails,
} from '@/database/sync/assetDetailsRepository';

import { PAGE_SIZE, type SyncRun } from './syncRun';

/** Small, so that the first screen has its sizes and places soon: iOS reads them one by one. */
const FIRST_BATCH_SIZE = 100;
/**
 * Sizes arrive in random order, so each batch rewrites most pages of the size index. Without a limit
 * on their number, the bytes written would grow with the square of the library.
 */
const MAX_BATCH_COUNT = 100;

/** Fills in file sizes and locations, newest first. */
export async function syncDetails(run: SyncRun): Promise<void> {
  const { services, database, changes, scheduler, status, signal } = run;
  const totalCount = await countAssetsWithoutDetails(database);
  const batchSize = Math.max(PAGE_SIZE, Math.ceil(totalCount / MAX_BATCH_COUNT));
  let indexedCount = 0;

  while (indexedCount < totalCount) {
    if (status.getState().phase !== 'listing') {
      status.setState({ phase: 'details', indexedCount, totalCount });
    }
    await scheduler.waitForIdle(signal);
    const ids = await getIdsWithoutDetails(
      database,
      indexedCount === 0 ? FIRST_BATCH_SIZE : batchSize,
    );
    const details = await services.photoLibrary.getAssetDetails(ids);
    const storedCount = await setAssetDetails(database, details);
    // What remains has left the library, and the next listing removes or hides it.
    if (storedCount === 0) return;
    indexedCount += storedCount;
    if (indexedCount < totalCount) changes.publishThrottled('assetDetails');
    else changes.publish('assetDetails');
  }
}
