import { memoize } from 'es-toolkit/function/memoize';

import { judgeGroup } from '../culling/judgePhotos';
import { linkNeighbors, splitEvenly } from './linkNeighbors';
import type { GroupCandidate, JudgedGroup } from './photoGroup';
import { extractDetail, getShiftedCorrelation } from './shiftedCorrelation';
import { canShareGroup, isSimilar } from './similarity';

/** A retake follows the shot that it repeats closely; looking further adds mostly false matches. */
export const RETAKE_NEIGHBOR_COUNT = 4;

const MAX_RETAKE_GROUP_SIZE = 20;
const MIN_RETAKE_CORRELATION = 0.63;

/** Finds shots of one scene that `similarGroups` leave apart. `photos` are in capture order. */
export function findRetakeGroups(
  photos: readonly GroupCandidate[],
  similarGroups: readonly JudgedGroup[],
): JudgedGroup[] {
  const similarGroupByPhoto = new Map(
    similarGroups.flatMap((group) => group.photos.map((photo) => [photo, group] as const)),
  );
  const getDetail = memoize((photo: GroupCandidate) => extractDetail(photo.signature));

  function isSameScene(first: GroupCandidate, second: GroupCandidate): boolean {
    return (
      canShareGroup(first, second) &&
      getShiftedCorrelation(getDetail(first), getDetail(second)) >= MIN_RETAKE_CORRELATION
    );
  }

  function isRetake(photo: GroupCandidate, earlier: GroupCandidate): boolean {
    const isAlreadyGrouped =
      similarGroupByPhoto.get(photo) === similarGroupByPhoto.get(earlier) ||
      isSimilar(photo, earlier);
    return !isAlreadyGrouped && isSameScene(photo, earlier);
  }

  const shots = photos.filter(({ hasCaptureTime }) => hasCaptureTime);
  return linkNeighbors(shots, { neighborCount: RETAKE_NEIGHBOR_COUNT, isLinked: isRetake })
    .flatMap((component) => splitEvenly(component, MAX_RETAKE_GROUP_SIZE))
    .filter((members) => members.length > 1)
    .map((members) => ({
      kind: 'retake',
      photos: members,
      verdicts: judgeGroup(
        members,
        (photo, kept) => isSimilar(photo, kept) || isSameScene(photo, kept),
      ),
    }));
}
