import { clamp } from 'es-toolkit/math/clamp';

/** In EV. */
export interface ExposureRange {
  min: number;
  max: number;
}

/** CameraX's model of exposure compensation: the bias is an integer index times `step` EV. */
export interface CompensationScale {
  minIndex: number;
  maxIndex: number;
  step: number;
}

export const MAX_EXPOSURE_BIAS = 2;

/** The part of a lens's range that the slider offers. */
export function getSliderRange(lensRange: ExposureRange): ExposureRange {
  return {
    min: Math.max(lensRange.min, -MAX_EXPOSURE_BIAS),
    max: Math.min(lensRange.max, MAX_EXPOSURE_BIAS),
  };
}

/** The nearest index, with ties away from zero so that a bias and its negative are symmetric. */
export function getCompensationIndex(bias: number, scale: CompensationScale): number {
  const stepCount = Math.round(Math.abs(bias) / scale.step);
  return clamp(bias < 0 ? 0 - stepCount : stepCount, scale.minIndex, scale.maxIndex);
}

/** One decimal and an explicit sign: `−0.7`, `0.0`, `+1.3`. */
export function formatExposureBias(bias: number): string {
  const magnitude = Math.abs(bias).toFixed(1);
  if (magnitude === '0.0') return magnitude;
  return `${bias < 0 ? '−' : '+'}${magnitude}`;
}
