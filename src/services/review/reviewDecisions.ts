import {
  addPendingItems,
  reinsertPendingItems,
  removePendingItems,
  setReviewedFlags,
} from '@/database/assetDecisionRepository';
import type { PendingItem } from '@/domain/asset';
import type { ReviewEntry } from '@/domain/review/reviewDecision';

import { setAssetsFavorite } from '../assetDecisions';
import type { WorkflowContext } from '../workflow';

type ReviewContext = WorkflowContext<'photoLibrary'>;

/** Keeping or favouriting a pending asset restores it. Returns what `revertReviewEntry` puts back. */
export async function applyReviewEntry(
  context: ReviewContext,
  entry: ReviewEntry,
): Promise<PendingItem[]> {
  const ids = [entry.asset.id];
  // First, because the system can refuse it, and then nothing else must change.
  if (addsFavorite(entry)) await setAssetsFavorite(context, ids, true);
  const restoredItems = await context.database.runTransaction(async (transaction) => {
    await setReviewedFlags(transaction, ids, true);
    if (entry.decision !== 'queue') return removePendingItems(transaction, ids);
    await addPendingItems(transaction, ids, 'manual');
    return [];
  });
  context.changes.publish('reviewed', 'pending');
  return restoredItems;
}

export async function revertReviewEntry(
  context: ReviewContext,
  entry: ReviewEntry,
  restoredItems: readonly PendingItem[],
): Promise<void> {
  const ids = [entry.asset.id];
  if (addsFavorite(entry)) await setAssetsFavorite(context, ids, false);
  await context.database.runTransaction(async (transaction) => {
    await setReviewedFlags(transaction, ids, false);
    if (!entry.asset.isPending) await removePendingItems(transaction, ids);
    await reinsertPendingItems(transaction, restoredItems);
  });
  context.changes.publish('reviewed', 'pending');
}

function addsFavorite({ asset, decision }: ReviewEntry): boolean {
  return decision === 'favorite' && !asset.isFavorite;
}
