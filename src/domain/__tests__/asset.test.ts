import { getReviewedPercent } from '../asset';

describe('getReviewedPercent', () => {
  it.each([
    [999, 1000, 99],
    [29, 100, 29],
    [0, 0, 0],
  ])('rounds %i of %i down to %i', (reviewedCount, assetCount, expected) => {
    expect(getReviewedPercent({ reviewedCount, assetCount, byteCount: 0, unsizedCount: 0 })).toBe(
      expected,
    );
  });
});
