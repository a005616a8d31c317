import { isRawPair } from '../culling/rawPair';
import { getHashDistance } from './hashDistance';
import type { GroupCandidate } from './photoGroup';
import { hasDifferentText } from './textDifference';

export const SIMILARITY_WINDOW_MS = 10 * 60 * 1000;

const MAX_SIMILAR_DISTANCE = 10;
const MAX_BURST_DISTANCE = 20;
const BURST_WINDOW_MS = 2000;
const MIN_BURST_SHOT_COUNT = 3;

export function isSimilar(first: GroupCandidate, second: GroupCandidate): boolean {
  return (
    getHashDistance(first.hash, second.hash) <= MAX_SIMILAR_DISTANCE && canShareGroup(first, second)
  );
}

/** The conditions that bursts, similar photos and retakes have in common. */
export function canShareGroup(first: GroupCandidate, second: GroupCandidate): boolean {
  return (
    Math.abs(first.createdAt - second.createdAt) <= SIMILARITY_WINDOW_MS &&
    !first.isUniform &&
    !second.isUniform &&
    !isRawPair(first, second) &&
    !hasDifferentText(first, second)
  );
}

/** The files of one exposure: one photo, or a RAW file and its JPEG. */
interface Shot {
  photo: GroupCandidate;
  files: GroupCandidate[];
}

/** `photos` are in capture order. A burst lasts as long as every 3 shots fall within 2 s. */
export function findBursts(photos: readonly GroupCandidate[]): GroupCandidate[][] {
  const bursts: Shot[][] = [];
  let recentShots: Shot[] = [];
  for (const shot of listShots(photos)) {
    const previousShot = recentShots.at(-1);
    if (previousShot && !resemblesNeighbor(shot.photo, previousShot.photo)) recentShots = [];
    recentShots = [...recentShots, shot]
      .slice(-MIN_BURST_SHOT_COUNT)
      .filter(({ photo }) => shot.photo.createdAt - photo.createdAt <= BURST_WINDOW_MS);
    if (recentShots.length < MIN_BURST_SHOT_COUNT) continue;

    const lastBurst = bursts.at(-1);
    if (lastBurst && lastBurst.at(-1) === previousShot) lastBurst.push(shot);
    else bursts.push([...recentShots]);
  }
  return bursts.map((shots) => shots.flatMap(({ files }) => files));
}

function listShots(photos: readonly GroupCandidate[]): Shot[] {
  const shots: Shot[] = [];
  for (const photo of photos) {
    if (!photo.hasCaptureTime) continue;
    const lastShot = shots.at(-1);
    if (lastShot && isRawPair(photo, lastShot.photo)) lastShot.files.push(photo);
    else shots.push({ photo, files: [photo] });
  }
  return shots;
}

function resemblesNeighbor(photo: GroupCandidate, neighbor: GroupCandidate): boolean {
  return (
    getHashDistance(photo.hash, neighbor.hash) <= MAX_BURST_DISTANCE &&
    canShareGroup(photo, neighbor)
  );
}
