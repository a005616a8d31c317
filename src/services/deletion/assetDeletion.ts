import { chunk } from 'es-toolkit/array/chunk';
import { difference } from 'es-toolkit/array/difference';

import type { Database, SqlExecutor } from '@/database/Database';
import { addFreedSpace, getUnchangedPendingAssets } from '@/database/deletion/deletionRepository';
import { hideAssets } from '@/database/sync/accessibilityRepository';
import {
  REMOVAL_BATCH_SIZE,
  removeAssets,
  upsertAssets,
} from '@/database/sync/assetIndexRepository';
import { clearSyncCheckpoint } from '@/database/sync/syncCheckpointRepository';
import {
  summarizeDeletion,
  type DeletionSummary,
  type PendingAsset,
} from '@/domain/deletion/deletionSummary';

import type { WorkflowContext } from '../workflow';

type DeletionContext = WorkflowContext<'photoLibrary'>;

interface DeletionRun extends DeletionContext {
  /** Never rejects: a full disk must not stop the deletion that frees it. */
  updateIndex(task: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
}

export interface DeletionResult {
  /** False when the user declined, a call failed, or an asset survived. The rest stay pending. */
  isComplete: boolean;
  deleted: DeletionSummary;
  /** Why the index could not be updated, or null. It then lists deleted assets until a sync succeeds. */
  saveError: unknown;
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
  let saveError: unknown = null;
  const run: DeletionRun = {
    ...context,
    updateIndex: (task) =>
      database.runTransaction(task).catch((error: unknown) => {
        saveError = error;
      }),
  };
  const createResult = (isComplete: boolean): DeletionResult => ({
    isComplete,
    deleted: summarizeDeletion(deletedBatches.flat()),
    saveError,
  });

  try {
    if (confirmedIds.length === 0) return createResult(true);
    const batchSize = Math.min(services.photoLibrary.maxDeletionBatchSize, confirmedIds.length);
    for (const ids of chunk(confirmedIds, batchSize)) {
      // Checked per request, because the previous system dialog can stay open for any time.
      const assets = await findDeletableAssets(run, ids);
      if (assets.length === 0) continue;
      const deletedAssets = await deleteBatch(run, assets);
      deletedBatches.push(deletedAssets);
      if (deletedAssets.length < assets.length) return createResult(false);
    }
    return createResult(true);
  } catch {
    return createResult(false);
  } finally {
    activeDeletions.delete(database);
    changes.publish('assets', 'pending');
  }
}

/** Also refreshes the index from the library, which drops the pending entries of missing or reused ids. */
async function findDeletableAssets(
  { services: { photoLibrary }, database, updateIndex }: DeletionRun,
  ids: readonly string[],
): Promise<PendingAsset[]> {
  const accessBefore = await photoLibrary.getAccess();
  const libraryAssets = await photoLibrary.getAssets(ids);
  const hasFullAccess = accessBefore === 'all' && (await photoLibrary.getAccess()) === 'all';
  const foundIds = libraryAssets.map(({ id }) => id);
  const missingIds = difference(ids, foundIds);

  await updateIndex(async (transaction) => {
    await upsertAssets(transaction, libraryAssets);
    if (hasFullAccess) {
      await removeAssets(transaction, missingIds);
    } else {
      // Without full access a missing asset may only be unselected. A full scan reveals it again.
      await hideAssets(transaction, missingIds);
      await clearSyncCheckpoint(transaction);
    }
  });
  return getUnchangedPendingAssets(database, libraryAssets);
}

/** Makes one system request. No platform reports what it deleted, so a second query decides. */
async function deleteBatch(
  { services: { photoLibrary }, updateIndex }: DeletionRun,
  assets: readonly PendingAsset[],
): Promise<PendingAsset[]> {
  const ids = assets.map(({ id }) => id);
  const isApproved = await photoLibrary.deleteAssets(ids).then(
    () => true,
    () => false,
  );
  const survivingIds = new Set((await photoLibrary.getAssets(ids)).map(({ id }) => id));
  const access = await photoLibrary.getAccess();
  const isAbsenceProof = access === 'all' || (access === 'limited' && isApproved);
  const deletedAssets = isAbsenceProof ? assets.filter(({ id }) => !survivingIds.has(id)) : [];

  for (const batch of chunk(deletedAssets, REMOVAL_BATCH_SIZE)) {
    const { assetIds, byteCount } = summarizeDeletion(batch);
    await updateIndex(async (transaction) => {
      await removeAssets(transaction, assetIds);
      await addFreedSpace(transaction, { assetCount: assetIds.length, byteCount });
    });
  }
  return deletedAssets;
}
