import { judgeGroup, judgeLonePhoto } from '../culling/judgePhotos';
import { linkNeighbors, splitEvenly } from './linkNeighbors';
import type { GroupCandidate, JudgedGroup } from './photoGroup';
import { canShareGroup, findBursts, isSimilar } from './similarity';

export const SIMILAR_NEIGHBOR_COUNT = 100;

/** A longer sequence, such as a time-lapse, becomes several groups with a pick each. */
export const MAX_GROUP_SIZE = 200;

/** Partitions `photos`, which are in capture order, into bursts, similar groups and lone photos. */
export function findSimilarGroups(photos: readonly GroupCandidate[]): JudgedGroup[] {
  const burstByPhoto = new Map(
    findBursts(photos).flatMap((burst) => burst.map((photo) => [photo, burst] as const)),
  );

  function isDuplicateOf(photo: GroupCandidate, other: GroupCandidate): boolean {
    const burst = burstByPhoto.get(photo);
    return burst && burst === burstByPhoto.get(other)
      ? canShareGroup(photo, other)
      : isSimilar(photo, other);
  }

  function judgeMembers(members: GroupCandidate[]): JudgedGroup {
    if (members.length === 1) {
      return { kind: 'lone', photos: members, verdicts: members.map(judgeLonePhoto) };
    }
    const bursts = new Set(members.map((photo) => burstByPhoto.get(photo)));
    const kind = bursts.size === 1 && !bursts.has(undefined) ? 'burst' : 'similar';
    return { kind, photos: members, verdicts: judgeGroup(members, isDuplicateOf) };
  }

  return linkNeighbors(photos, { neighborCount: SIMILAR_NEIGHBOR_COUNT, isLinked: isDuplicateOf })
    .flatMap((component) => splitEvenly(component, MAX_GROUP_SIZE))
    .map(judgeMembers);
}
