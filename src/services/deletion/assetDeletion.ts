import { chunk, difference } from 'es-toolkit';

import type { Database } from '@/database/Database';
import { addFreedSpace, getPendingAssets } from '@/database/deletion/deletionRepository';
import { hideAssets, removeAssets, upsertAssets } from '@/database/sync/assetIndexRepository';
import { setSyncCheckpoint } from '@/database/sync/syncCheckpointRepository';
import {
  summarizeDeletion,
  type DeletionSummary,
  type PendingAsset,
} from '@/domain/deletion/deletionSummary';

import type { WorkflowContext } from '../workflow';

type DeletionContext = WorkflowContext<'photoLibrary'>;

export interface DeletionResult {
  /** False when the user declined, a call failed, or an asset survived. The rest stay pending. */
  isComplete: boolean;
  deleted: DeletionSummary;
}

const activeDeletions = new WeakSet<Database>();

/**
 * The only function that deletes from the system library, and only the in-app confirmation may
 * call it. Of `confirmedIds` it deletes those that are still pending and still name the same asset.
 * Resolves with null, and does nothing, while an earlier call is running. Never rejects.
 */
export async function deletePendingAssets(
  context: DeletionContext,
  confirmedIds: readonly string[],
): Promise<DeletionResult | null> {
  const { services, database, changes } = context;
  if (activeDeletions.has(database)) return null;
  activeDeletions.add(database);

  const deletedBatches: PendingAsset[][] = [];
  const createResult = (isComplete: boolean): DeletionResult => ({
    isComplete,
    deleted: summarizeDeletion(deletedBatches.flat()),
  });
  try {
    const assets = await findDeletableAssets(context, confirmedIds);
    if (assets.length === 0) return createResult(true);
    const batchSize = Math.min(services.photoLibrary.maxDeletionBatchSize, assets.length);
    for (const batch of chunk(assets, batchSize)) {
      const deletedAssets = await deleteBatch(context, batch);
      deletedBatches.push(deletedAssets);
      if (deletedAssets.length < batch.length) return createResult(false);
    }
    return createResult(true);
  } catch {
    return createResult(false);
  } finally {
    activeDeletions.delete(database);
    changes.publish('assets', 'pending');
  }
}

/** Refreshes the index from the library, which drops the pending entries of missing or reused ids. */
async function findDeletableAssets(
  { services: { photoLibrary }, database }: DeletionContext,
  ids: readonly string[],
): Promise<PendingAsset[]> {
  if (ids.length === 0) return [];
  const libraryAssets = await photoLibrary.getAssets(ids);
  const access = await photoLibrary.getAccess();
  const foundIds = new Set(libraryAssets.map(({ id }) => id));
  const missingIds = ids.filter((id) => !foundIds.has(id));

  return database.runTransaction(async (transaction) => {
    await upsertAssets(transaction, libraryAssets);
    if (access === 'all') {
      await removeAssets(transaction, missingIds);
    } else {
      // Without full access a missing asset may only be unselected. A full scan reveals it again.
      await hideAssets(transaction, missingIds);
      await setSyncCheckpoint(transaction, null);
    }
    return (await getPendingAssets(transaction)).filter(({ id }) => foundIds.has(id));
  });
}

/** Makes one system request. No platform reports what it deleted, so a second query decides. */
async function deleteBatch(
  { services: { photoLibrary }, database }: DeletionContext,
  assets: readonly PendingAsset[],
): Promise<PendingAsset[]> {
  const ids = assets.map(({ id }) => id);
  const isApproved = await photoLibrary.deleteAssets(ids).then(
    () => true,
    () => false,
  );
  const survivingIds = (await photoLibrary.getAssets(ids)).map(({ id }) => id);
  const access = await photoLibrary.getAccess();
  const isAbsenceProof = access === 'all' || (access === 'limited' && isApproved);
  if (!isAbsenceProof) return [];

  const deletedIds = new Set(difference(ids, survivingIds));
  const deletedAssets = assets.filter(({ id }) => deletedIds.has(id));
  const { assetIds, byteCount } = summarizeDeletion(deletedAssets);
  await database.runTransaction(async (transaction) => {
    await removeAssets(transaction, assetIds);
    await addFreedSpace(transaction, { assetCount: assetIds.length, byteCount });
  });
  return deletedAssets;
}
