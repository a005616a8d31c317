import type { PixelMetrics } from './assetAnalysis';
import type { Histogram } from './histogram';
import { scaleToUnit } from './statistics';

const FAULT_THRESHOLD = 0.4;
const MAX_UNCLIPPED_LEVEL = 244;
/** The most that dark midtones cost. They are no fault, since a night scene has them too. */
const DARK_MIDTONE_PENALTY = 0.3;

/** A night scene has lamps or stars, and an underexposed photo has no highlight at all. */
function scoreHighlights(histogram: Histogram): number {
  return scaleToUnit(histogram.getPercentile(0.999), 30, 200);
}

/** Overexposure either clips large areas or leaves no shadow. */
function scoreHeadroom(histogram: Histogram): number {
  return Math.min(
    scaleToUnit(histogram.getFractionAbove(MAX_UNCLIPPED_LEVEL), 0.45, 0.08),
    scaleToUnit(histogram.getPercentile(0.02), 230, 110),
  );
}

/** docs/scoring.md explains the limits. */
export function scoreExposure(
  histogram: Histogram,
): Pick<PixelMetrics, 'exposure' | 'exposureFault'> {
  const highlights = scoreHighlights(histogram);
  const headroom = scoreHeadroom(histogram);
  const darkness = scaleToUnit(histogram.getPercentile(0.5), 80, 10);
  const exposure = Math.min(highlights * (1 - DARK_MIDTONE_PENALTY * darkness), headroom);
  if (highlights < FAULT_THRESHOLD) return { exposure, exposureFault: 'under' };
  return { exposure, exposureFault: headroom < FAULT_THRESHOLD ? 'over' : null };
}
