import { groupBy } from 'es-toolkit/array/groupBy';

import { buildVerdict, getProtection, rankPhotos } from '../culling/judgePhotos';
import type { PhotoJudgment, Reason } from '../culling/verdict';
import { MAX_GROUP_SIZE } from './findSimilarGroups';
import { splitEvenly } from './linkNeighbors';
import type { GroupCandidate, JudgedGroup } from './photoGroup';
import { hasDifferentText } from './textDifference';

/** The system may serve one copy's thumbnail from a cache and decode the other, so allow rounding. */
const MAX_CELL_DIFFERENCE = 2;

/** Finds copies of one picture, whenever they were saved. `photos` are in capture order. */
export function findDuplicateGroups(photos: readonly GroupCandidate[]): JudgedGroup[] {
  const comparablePhotos = photos.filter((photo) => photo.fileSize !== null && !photo.isUniform);
  return Object.values(groupBy(comparablePhotos, getCopyKey))
    .flatMap(partitionByContent)
    .flatMap((copies) => splitEvenly(copies, MAX_GROUP_SIZE))
    .filter((copies) => copies.length > 1)
    .map((copies) => ({ kind: 'duplicate', photos: copies, verdicts: judgeCopies(copies) }));
}

function getCopyKey({ hash, fileSize, width, height, mediaType }: GroupCandidate): string {
  return [hash.high, hash.low, fileSize, width, height, mediaType].join();
}

function partitionByContent(photos: GroupCandidate[]): GroupCandidate[][] {
  const copySets: GroupCandidate[][] = [];
  for (const photo of photos) {
    const copies = copySets.find(([original]) => original && hasSameContent(photo, original));
    if (copies) copies.push(photo);
    else copySets.push([photo]);
  }
  return copySets;
}

function hasSameContent(first: GroupCandidate, second: GroupCandidate): boolean {
  return (
    first.signature.every(
      (value, index) => Math.abs(value - (second.signature[index] ?? 0)) <= MAX_CELL_DIFFERENCE,
    ) && !hasDifferentText(first, second)
  );
}

function judgeCopies(copies: readonly GroupCandidate[]): PhotoJudgment[] {
  const [kept, ...others] = rankPhotos(copies, [
    (photo) => Number(photo.isFavorite),
    (photo) => photo.albumCount,
  ]);
  if (!kept) return [];
  const otherVerdicts = others.map((photo) => {
    const protection = getProtection(photo);
    if (protection) return buildVerdict(photo, 'alternate', [protection]);
    const verdict = buildVerdict(photo, 'delete', ['exactCopy']);
    return { ...verdict, isRedundant: verdict.isSuggested };
  });
  return [buildVerdict(kept, 'pick', [getKeepReason(kept, others)]), ...otherVerdicts];
}

function getKeepReason(kept: GroupCandidate, others: readonly GroupCandidate[]): Reason {
  if (kept.pickedAt !== null) return 'userPick';
  if (kept.isFavorite) return 'favorite';
  if (others.some(({ albumCount }) => albumCount < kept.albumCount)) return 'inAlbum';
  return others.some(({ createdAt }) => createdAt < kept.createdAt) ? 'bestOfGroup' : 'oldestCopy';
}
