import {
  addPendingItems,
  reinsertPendingItems,
  removePendingItems,
  setFavoriteFlags,
  setReviewedFlags,
} from '@/database/assetDecisionRepository';
import type { PendingItem, PendingSource } from '@/domain/asset';

import { runMetadataEdit } from './analysis/runMetadataEdit';
import type { WorkflowContext } from './workflow';

/** Returns the ids that became pending. Nothing is deleted here. */
export async function queueAssets(
  { database, changes }: WorkflowContext,
  assetIds: readonly string[],
  source: PendingSource,
): Promise<string[]> {
  const queuedIds = await addPendingItems(database, assetIds, source);
  changes.publish('pending');
  return queuedIds;
}

/** Returns the entries that left the pending list, for `undoRestore`. */
export async function restoreAssets(
  { database, changes }: WorkflowContext,
  assetIds: readonly string[],
): Promise<PendingItem[]> {
  const restoredItems = await removePendingItems(database, assetIds);
  changes.publish('pending');
  return restoredItems;
}

export async function undoRestore(
  { database, changes }: WorkflowContext,
  restoredItems: readonly PendingItem[],
): Promise<void> {
  await reinsertPendingItems(database, restoredItems);
  changes.publish('pending');
}

export async function setAssetsReviewed(
  { database, changes }: WorkflowContext,
  assetIds: readonly string[],
  isReviewed: boolean,
): Promise<void> {
  const changedCount = await setReviewedFlags(database, assetIds, isReviewed);
  if (changedCount > 0) changes.publish('reviewed');
}

/** Writes to the system library first, so that a refusal leaves the index unchanged. */
export async function setAssetsFavorite(
  context: WorkflowContext<'photoLibrary'>,
  assetIds: readonly string[],
  isFavorite: boolean,
): Promise<void> {
  const { services, database, changes } = context;
  await runMetadataEdit(context, assetIds, () =>
    services.photoLibrary.setFavorite(assetIds, isFavorite),
  );
  await setFavoriteFlags(database, assetIds, isFavorite);
  changes.publish('favorites');
}
