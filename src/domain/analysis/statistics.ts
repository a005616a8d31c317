import { clamp } from 'es-toolkit/math/clamp';
import { mean } from 'es-toolkit/math/mean';

/** Maps `value` linearly so that `zeroAt` gives 0 and `oneAt` gives 1, clamped to that range. */
export function scaleToUnit(value: number, zeroAt: number, oneAt: number): number {
  return clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}

export function computeStandardDeviation(values: readonly number[]): number {
  const average = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - average) ** 2)));
}
