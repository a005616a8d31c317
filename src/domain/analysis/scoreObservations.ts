import { orderBy } from 'es-toolkit/array/orderBy';

import { scoreAesthetics } from './aesthetics';
import type { Face, PixelMetrics, Recognition } from './assetAnalysis';
import { scoreComposition } from './composition';
import type { Observations } from './observations';
import { scorePixels } from './scorePixels';

/** Raise this when a formula, threshold or recogniser changes: older results are then redone. */
export const ANALYSIS_VERSION = 1;

const CLOSED_EYE_PROBABILITY = 0.3;
const MAX_LABEL_COUNT = 20;

function hasClosedEye({ eyeOpenProbability }: Face): boolean {
  return eyeOpenProbability !== null && eyeOpenProbability < CLOSED_EYE_PROBABILITY;
}

export function scoreObservations(observations: Observations): PixelMetrics & Recognition {
  const { faces, labels } = observations;
  const metrics = scorePixels(observations.thumbnail);
  const textBlocks = observations.textBlocks.filter(({ text }) => text.trim() !== '');
  return {
    ...metrics,
    composition: scoreComposition(observations),
    aesthetics: scoreAesthetics(metrics, observations.aestheticsScore),
    eyesClosed: faces.length === 0 ? null : faces.some(hasClosedEye),
    faces,
    labels: orderBy(labels, ['confidence'], ['desc'])
      .slice(0, MAX_LABEL_COUNT)
      .map(({ identifier }) => identifier),
    hasText: textBlocks.length > 0,
    textBlocks,
  };
}
