import type { PixelMetrics } from './assetAnalysis';
import { computeDHash } from './dHash';
import { scoreExposure } from './exposure';
import { computeHistogram } from './histogram';
import { computeCellMeans, halveImage, type LuminanceImage } from './luminanceImage';
import { scoreSharpness } from './sharpness';
import { computeStandardDeviation } from './statistics';

const SIGNATURE_GRID = { width: 16, height: 16 };
/** Below this standard deviation of the signature, noise decides the bits of the dHash. */
const UNIFORM_DEVIATION = 3;

export function scorePixels(thumbnail: LuminanceImage): PixelMetrics {
  const halfImage = halveImage(thumbnail);
  const quarterImage = halveImage(halfImage);
  const cellMeans = computeCellMeans(quarterImage, SIGNATURE_GRID);
  const histogram = computeHistogram(quarterImage.pixels);
  return {
    dHash: computeDHash(quarterImage),
    isUniform: computeStandardDeviation(cellMeans) < UNIFORM_DEVIATION,
    signature: Uint8Array.from(cellMeans, Math.round),
    sharpness: scoreSharpness(thumbnail, halfImage, histogram),
    ...scoreExposure(histogram),
  };
}
