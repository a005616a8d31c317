import type { Point } from '../../geometry';
import { estimateEyeOpenProbability } from '../eyeOpenness';

/** Six points, as Vision reports them: two corners, and two on each lid. */
function buildContour(width: number, height: number): Point[] {
  return [
    { x: 0, y: 0 },
    { x: width / 3, y: height / 2 },
    { x: (2 * width) / 3, y: height / 2 },
    { x: width, y: 0 },
    { x: (2 * width) / 3, y: -height / 2 },
    { x: width / 3, y: -height / 2 },
  ];
}

describe('estimateEyeOpenProbability', () => {
  it('is 1 for a wide open eye', () => {
    expect(estimateEyeOpenProbability(buildContour(60, 20))).toBe(1);
  });

  it('is 0 for a closed eye', () => {
    expect(estimateEyeOpenProbability(buildContour(60, 3))).toBe(0);
  });

  it('does not classify a narrow, smiling eye as closed', () => {
    expect(estimateEyeOpenProbability(buildContour(60, 10))).toBeGreaterThan(0.3);
  });

  it('is 0 for a closed eye on a tilted head', () => {
    const tiltedContour = buildContour(60, 3).map(({ x, y }) => ({ x: x - y, y: x + y }));

    expect(estimateEyeOpenProbability(tiltedContour)).toBe(0);
  });

  it('is null for an eye that is too small to judge', () => {
    expect(estimateEyeOpenProbability(buildContour(8, 0))).toBeNull();
  });
});
