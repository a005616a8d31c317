import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';

import { getCenter, getDistance, type Rect } from '../geometry';
import { MAX_SCALE, type PaneLayout, type SharedZoom } from './sharedZoom';

/** The share of the pane that a face fills after a jump to it. */
const FACE_FILL_RATIO = 0.7;
/** Above 1, so that a jump to a face that fills the photo still counts as zoomed. */
const MIN_FACE_SCALE = 1.2;
/** Between box centres, normalised. A face that is further away is taken for another person. */
const MAX_FACE_DISTANCE = 0.25;

/** One person's face box in the first and in the second photo. */
export type FacePair = readonly [Rect, Rect];

/** Left to right. A face that only one photo has is paired with the same box in the other. */
export function pairFaces(firstBoxes: readonly Rect[], secondBoxes: readonly Rect[]): FacePair[] {
  const pairs = firstBoxes.map((box): FacePair => {
    const match = findNearestBox(box, secondBoxes);
    return [box, match && findNearestBox(match, firstBoxes) === box ? match : box];
  });
  const unpairedBoxes = secondBoxes.filter((box) => pairs.every(([, match]) => match !== box));
  return sortBy(
    [...pairs, ...unpairedBoxes.map((box): FacePair => [box, box])],
    [([box]) => getCenter(box).x],
  );
}

export function getFaceZoom([firstBox, secondBox]: FacePair, firstPane: PaneLayout): SharedZoom {
  const { viewport, frame } = firstPane;
  const fillScale = Math.min(
    viewport.width / (firstBox.width * frame.width),
    viewport.height / (firstBox.height * frame.height),
  );
  const firstCenter = getCenter(firstBox);
  const secondCenter = getCenter(secondBox);
  return {
    scale: clamp(fillScale * FACE_FILL_RATIO, MIN_FACE_SCALE, MAX_SCALE),
    centerX: firstCenter.x,
    centerY: firstCenter.y,
    offsetX: secondCenter.x - firstCenter.x,
    offsetY: secondCenter.y - firstCenter.y,
  };
}

function findNearestBox(box: Rect, candidates: readonly Rect[]): Rect | undefined {
  const center = getCenter(box);
  const getBoxDistance = (candidate: Rect): number => getDistance(getCenter(candidate), center);
  return minBy(
    candidates.filter((candidate) => getBoxDistance(candidate) <= MAX_FACE_DISTANCE),
    getBoxDistance,
  );
}
