import {
  addPendingItems,
  removePendingItems,
  setReviewedFlags,
} from '@/database/assetDecisionRepository';
import type { ReviewEntry } from '@/domain/review/reviewDecision';

import { setAssetsFavorite } from '../assetDecisions';
import type { WorkflowContext } from '../workflow';

type ReviewContext = WorkflowContext<'photoLibrary'>;

/** Keeping or favouriting a pending asset restores it. */
export function applyReviewEntry(context: ReviewContext, entry: ReviewEntry): Promise<void> {
  return writeReviewState(context, entry, {
    isReviewed: true,
    isPending: entry.decision === 'queue',
  });
}

export function revertReviewEntry(context: ReviewContext, entry: ReviewEntry): Promise<void> {
  return writeReviewState(context, entry, { isReviewed: false, isPending: entry.asset.isPending });
}

async function writeReviewState(
  context: ReviewContext,
  { asset, decision }: ReviewEntry,
  { isReviewed, isPending }: { isReviewed: boolean; isPending: boolean },
): Promise<void> {
  const ids = [asset.id];
  // First, because the system can refuse it, and then nothing else must change.
  if (decision === 'favorite' && !asset.isFavorite)
    await setAssetsFavorite(context, ids, isReviewed);
  await context.database.runTransaction(async (transaction) => {
    await setReviewedFlags(transaction, ids, isReviewed);
    await (isPending
      ? addPendingItems(transaction, ids, 'manual')
      : removePendingItems(transaction, ids));
  });
  context.changes.publish('reviewed', 'pending');
}
