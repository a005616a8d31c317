import { range } from 'es-toolkit';

import { INITIAL_STEADINESS, updateSteadiness, type Steadiness } from '../steadiness';

interface Motion {
  durationMs: number;
  /** In g. The sign alternates, so the variance is about its square. */
  amplitude: number;
  intervalMs?: number;
}

function applyMotion(state: Steadiness, motion: Motion): Steadiness {
  const { durationMs, amplitude, intervalMs = 50 } = motion;
  const startMs = (state.samples.at(-1)?.timeMs ?? 0) + intervalMs;
  return range(startMs, startMs + durationMs + 1, intervalMs)
    .map((timeMs, index) => ({ x: index % 2 ? amplitude : -amplitude, y: 1, z: 0, timeMs }))
    .reduce(updateSteadiness, state);
}

const STEADY = applyMotion(INITIAL_STEADINESS, { durationMs: 500, amplitude: 0.02 });

it('is steady after 0.5 s of hand tremor', () => {
  expect(STEADY.isSteady).toBe(true);
});

it('is not steady before 0.5 s have passed', () => {
  expect(applyMotion(INITIAL_STEADINESS, { durationMs: 450, amplitude: 0 }).isSteady).toBe(false);
});

it('becomes steady at five samples a second', () => {
  const motion = { durationMs: 600, amplitude: 0.02, intervalMs: 200 };

  expect(applyMotion(INITIAL_STEADINESS, motion).isSteady).toBe(true);
});

it('does not become steady while the phone is being aimed', () => {
  const motion = { durationMs: 2000, amplitude: 0.08 };

  expect(applyMotion(INITIAL_STEADINESS, motion).isSteady).toBe(false);
});

it('stays steady while the phone is being aimed', () => {
  expect(applyMotion(STEADY, { durationMs: 2000, amplitude: 0.08 }).isSteady).toBe(true);
});

it('becomes unsteady when the phone shakes', () => {
  expect(applyMotion(STEADY, { durationMs: 300, amplitude: 0.4 }).isSteady).toBe(false);
});

it('needs a full 0.5 s again after a shake', () => {
  const shaken = applyMotion(STEADY, { durationMs: 300, amplitude: 0.4 });

  expect(applyMotion(shaken, { durationMs: 450, amplitude: 0 }).isSteady).toBe(false);
});
