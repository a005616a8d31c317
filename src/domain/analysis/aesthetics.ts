import type { PixelMetrics } from './assetAnalysis';
import { computeStandardDeviation, scaleToUnit } from './statistics';

/** The standard deviation of the signature at which contrast scores 1. */
const FULL_CONTRAST = 60;

/** Uses `platformScore` (−1 to 1) where the OS has one, and otherwise technical quality. */
export function scoreAesthetics(metrics: PixelMetrics, platformScore: number | null): number {
  if (platformScore !== null) return scaleToUnit(platformScore, -1, 1);
  const contrast = scaleToUnit(computeStandardDeviation([...metrics.signature]), 0, FULL_CONTRAST);
  return 0.5 * contrast + 0.25 * metrics.sharpness + 0.25 * metrics.exposure;
}
