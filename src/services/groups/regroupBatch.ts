import { union } from 'es-toolkit/array/union';

import { prioritizeRecognition } from '@/database/analysis/analysisBacklogRepository';
import type { SqlExecutor } from '@/database/Database';
import {
  clearDirtyFlags,
  expandToGroups,
  getCandidates,
  getDirtyIds,
  getNeighborIds,
  getPossibleCopyIds,
  replaceGroups,
} from '@/database/groups/groupedPhotoRepository';
import { findDuplicateGroups } from '@/domain/groups/findDuplicateGroups';
import { findRetakeGroups, RETAKE_NEIGHBOR_COUNT } from '@/domain/groups/findRetakeGroups';
import { findSimilarGroups, SIMILAR_NEIGHBOR_COUNT } from '@/domain/groups/findSimilarGroups';
import type { GroupCandidate, JudgedGroup } from '@/domain/groups/photoGroup';

const BATCH_SIZE = 50;

/** Regroups the next dirty photos. Returns true when the batch was full, so more may be left. */
export async function regroupNextBatch(transaction: SqlExecutor): Promise<boolean> {
  const dirtyIds = await getDirtyIds(transaction, BATCH_SIZE);
  if (dirtyIds.length > 0) await regroupPhotos(transaction, dirtyIds);
  return dirtyIds.length === BATCH_SIZE;
}

/** A change to a photo can affect only its neighbours, its copies, and the groups that they are in. */
export async function regroupPhotos(
  transaction: SqlExecutor,
  assetIds: readonly string[],
): Promise<void> {
  const similarNeighborIds = await getNeighborIds(transaction, assetIds, SIMILAR_NEIGHBOR_COUNT);
  const retakeNeighborIds = await getNeighborIds(transaction, assetIds, RETAKE_NEIGHBOR_COUNT);
  const copyIds = await getPossibleCopyIds(transaction, assetIds);
  const retakeIds = await expandToGroups(transaction, 'retake', retakeNeighborIds);
  const duplicateIds = await expandToGroups(transaction, 'duplicate', copyIds);
  // Retakes are defined relative to similar groups, so those must cover every retake candidate.
  const similarIds = await expandToGroups(
    transaction,
    'similar',
    union(similarNeighborIds, retakeIds),
  );
  const candidates = await getCandidates(transaction, union(similarIds, duplicateIds));

  // Each write ends the JavaScript task, so no task holds more than one of the three searches.
  const duplicateGroups = findDuplicateGroups(filterByIds(candidates, duplicateIds));
  await replaceGroups(transaction, 'duplicate', duplicateIds, duplicateGroups);
  const similarGroups = findSimilarGroups(filterByIds(candidates, similarIds));
  await replaceGroups(transaction, 'similar', similarIds, similarGroups);
  const retakeGroups = findRetakeGroups(filterByIds(candidates, retakeIds), similarGroups);
  await replaceGroups(transaction, 'retake', retakeIds, retakeGroups);
  await clearDirtyFlags(transaction, assetIds);
  await prioritizeRecognition(
    transaction,
    getUnscoredMemberIds([...similarGroups, ...retakeGroups, ...duplicateGroups]),
  );
}

function getUnscoredMemberIds(groups: JudgedGroup[]): string[] {
  return groups
    .flatMap(({ kind, photos }) => (kind === 'lone' ? [] : photos))
    .filter(({ isScored }) => !isScored)
    .map(({ id }) => id);
}

function filterByIds(candidates: GroupCandidate[], assetIds: string[]): GroupCandidate[] {
  const idSet = new Set(assetIds);
  return candidates.filter(({ id }) => idSet.has(id));
}
