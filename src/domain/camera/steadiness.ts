import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';

/** In g, gravity included. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
  timeMs: number;
}

export interface Steadiness {
  isSteady: boolean;
  /** The fewest recent samples that span `STEADY_DURATION_MS`, oldest first. */
  samples: readonly Acceleration[];
}

const STEADY_DURATION_MS = 500;
/** In g², summed over the axes. */
const STEADY_VARIANCE = 0.002;
/** Higher, so that aiming at the crosshair does not count as shaking. */
const UNSTEADY_VARIANCE = 0.02;
const AXES = ['x', 'y', 'z'] as const;

export const INITIAL_STEADINESS: Steadiness = { isSteady: false, samples: [] };

export function updateSteadiness(previous: Steadiness, sample: Acceleration): Steadiness {
  const history = [...previous.samples, sample];
  const startIndex = history.findLastIndex(
    ({ timeMs }) => sample.timeMs - timeMs >= STEADY_DURATION_MS,
  );
  if (startIndex < 0) return { isSteady: false, samples: history };

  const samples = history.slice(startIndex);
  const threshold = previous.isSteady ? UNSTEADY_VARIANCE : STEADY_VARIANCE;
  return { isSteady: getVariance(samples) < threshold, samples };
}

function getVariance(samples: readonly Acceleration[]): number {
  return sumBy(AXES, (axis) => {
    const mean = meanBy(samples, (sample) => sample[axis]);
    return meanBy(samples, (sample) => (sample[axis] - mean) ** 2);
  });
}
