import type { Point } from '../../geometry';
import { INITIAL_FRAMING, updateFraming, type FramingState } from '../framing';
import { selectTarget } from '../framingTarget';

const SEARCHING = updateFraming(INITIAL_FRAMING, { type: 'steadiness', isSteady: true });
const CENTER = { x: 0.5, y: 0.5 };

function applyDetections(state: FramingState, ...targets: (Point | null)[]): FramingState {
  return targets.reduce(
    (current, target) => updateFraming(current, { type: 'detection', target }),
    state,
  );
}

describe('updateFraming', () => {
  it('ignores detections while the phone is unsteady', () => {
    expect(applyDetections(INITIAL_FRAMING, CENTER).phase).toBe('unsteady');
  });

  it('searches once the phone is steady', () => {
    expect(SEARCHING.phase).toBe('searching');
  });

  it.each([
    [{ x: 0.539, y: 0.5 }, 'aligned'],
    [{ x: 0.541, y: 0.5 }, 'guiding'],
    [{ x: 0.5, y: 0.529 }, 'aligned'],
    [{ x: 0.5, y: 0.531 }, 'guiding'],
  ])('measures 4%% of the frame width on both axes: %j is %s', (target, expected) => {
    expect(applyDetections(SEARCHING, target).phase).toBe(expected);
  });

  it('stays aligned while the target drifts just outside the snap distance', () => {
    const drifted = { x: 0.56, y: 0.5 };

    expect(applyDetections(SEARCHING, CENTER, drifted, drifted, drifted).phase).toBe('aligned');
  });

  it('guides again when the target moves away', () => {
    expect(applyDetections(SEARCHING, CENTER, { x: 0.7, y: 0.5 }).phase).toBe('guiding');
  });

  it('smooths a jump of the target', () => {
    const state = applyDetections(SEARCHING, { x: 0.2, y: 0.2 }, { x: 0.7, y: 0.2 });

    expect(state.target?.x).toBeCloseTo(0.5);
  });

  it('keeps the target through two empty detections', () => {
    expect(applyDetections(SEARCHING, CENTER, null, null).phase).toBe('aligned');
  });

  it('searches again after three empty detections', () => {
    expect(applyDetections(SEARCHING, CENTER, null, null, null).phase).toBe('searching');
  });

  it('drops the target when the phone shakes', () => {
    const aligned = applyDetections(SEARCHING, CENTER);

    const state = updateFraming(aligned, { type: 'steadiness', isSteady: false });

    expect(state).toEqual({ phase: 'unsteady', target: null });
  });
});

describe('selectTarget', () => {
  const salientBox = { x: 0.5, y: 0.5, width: 0.5, height: 0.25 };
  const leftFace = { x: 0, y: 0, width: 0.25, height: 0.25 };
  const rightFace = { ...leftFace, x: 0.75 };

  it('prefers a face to the salient subject', () => {
    expect(selectTarget({ faces: [leftFace], salientBox }, 0, null)).toEqual({
      x: 0.125,
      y: 0.125,
    });
  });

  it('falls back to the salient subject', () => {
    expect(selectTarget({ faces: [], salientBox }, 0, null)).toEqual({ x: 0.75, y: 0.625 });
  });

  it('ignores a small face in the background', () => {
    const faces = [{ x: 0.45, y: 0.45, width: 0.1, height: 0.1 }, leftFace];

    expect(selectTarget({ faces, salientBox: null }, 0, null)?.x).toBe(0.125);
  });

  it('stays with the previous face among equal ones', () => {
    const detection = { faces: [leftFace, rightFace], salientBox: null };

    expect(selectTarget(detection, 0, { x: 0.8, y: 0.1 })?.x).toBe(0.875);
  });

  it('finds the top left of the scene at the bottom left of a phone turned clockwise', () => {
    const detection = { faces: [leftFace], salientBox: null };

    expect(selectTarget(detection, 90, null)).toEqual({ x: 0.125, y: 0.875 });
  });

  it('has no target in an empty frame', () => {
    expect(selectTarget({ faces: [], salientBox: null }, 0, null)).toBeNull();
  });
});
