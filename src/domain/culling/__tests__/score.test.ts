import { computeScore, type ScoreParts } from '../score';

const ZERO_PARTS: ScoreParts = {
  sharpness: 0,
  exposure: 0,
  composition: 0,
  aesthetics: 0,
  eyesOpen: 0,
};

describe('computeScore', () => {
  it.each([
    ['sharpness', 30],
    ['exposure', 20],
    ['composition', 20],
    ['aesthetics', 20],
    ['eyesOpen', 10],
  ])('weights %s with %i points', (partName, expectedScore) => {
    expect(computeScore({ ...ZERO_PARTS, [partName]: 1 })).toBe(expectedScore);
  });

  it('rounds to a whole number', () => {
    expect(computeScore({ ...ZERO_PARTS, sharpness: 0.52 })).toBe(16);
  });
});
