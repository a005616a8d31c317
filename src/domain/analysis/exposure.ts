import type { PixelMetrics } from './assetAnalysis';
import { scaleToUnit } from './scaleToUnit';

const FAULT_THRESHOLD = 0.4;

function getPercentile(histogram: Uint32Array, pixelCount: number, fraction: number): number {
  let cumulativeCount = 0;
  return histogram.findIndex((count) => (cumulativeCount += count) >= pixelCount * fraction);
}

export function scoreExposure(
  pixels: Uint8Array,
): Pick<PixelMetrics, 'exposure' | 'exposureFault'> {
  const histogram = new Uint32Array(256);
  for (const luminance of pixels) histogram[luminance] = (histogram[luminance] ?? 0) + 1;
  const underScore = scaleToUnit(getPercentile(histogram, pixels.length, 0.99), 30, 160);
  const overScore = scaleToUnit(getPercentile(histogram, pixels.length, 0.05), 200, 90);
  const exposure = Math.min(underScore, overScore);
  if (exposure >= FAULT_THRESHOLD) return { exposure, exposureFault: null };
  return { exposure, exposureFault: underScore < overScore ? 'under' : 'over' };
}
