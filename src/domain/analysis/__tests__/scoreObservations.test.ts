import { drawScene } from '@test/fakes/analysis/drawScene';
import { buildObservations } from '@test/fakes/analysis/FakeAnalyzer';

import type { Rect } from '../../geometry';
import type { Face, Recognition } from '../assetAnalysis';
import type { Observations } from '../observations';
import { scoreObservations } from '../scoreObservations';

const EMPTY_OBSERVATIONS = buildObservations(drawScene({ seed: 1 }), {});

function scoreWithOverrides(overrides: Partial<Observations>): Recognition {
  return scoreObservations({ ...EMPTY_OBSERVATIONS, ...overrides });
}

function buildBoxAround(x: number, y: number, side = 0.1): Rect {
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}

function buildFace(eyeOpenProbability: number | null, box = buildBoxAround(0.5, 0.5)): Face {
  return { box, eyeOpenProbability };
}

describe('eyesClosed', () => {
  it('is null without a face', () => {
    expect(scoreWithOverrides({}).eyesClosed).toBeNull();
  });

  it('is true when any face is below 0.3', () => {
    expect(scoreWithOverrides({ faces: [buildFace(0.9), buildFace(0.29)] }).eyesClosed).toBe(true);
  });

  it('is false at exactly 0.3', () => {
    expect(scoreWithOverrides({ faces: [buildFace(0.3)] }).eyesClosed).toBe(false);
  });

  it('is false when the recogniser cannot tell', () => {
    expect(scoreWithOverrides({ faces: [buildFace(null)] }).eyesClosed).toBe(false);
  });
});

describe('composition', () => {
  it('is neutral without a subject', () => {
    expect(scoreWithOverrides({}).composition).toBe(0.7);
  });

  it.each([
    ['a thirds point', 1 / 3, 2 / 3],
    ['the centre', 0.5, 0.5],
  ])('is 1 for a subject on %s', (_position, x, y) => {
    expect(scoreWithOverrides({ salientBox: buildBoxAround(x, y) }).composition).toBeCloseTo(1);
  });

  it('is 0 for a subject in a corner', () => {
    expect(scoreWithOverrides({ salientBox: buildBoxAround(0.06, 0.06) }).composition).toBe(0);
  });

  it('takes the largest face as the subject', () => {
    const corner = buildBoxAround(0.06, 0.06);
    const faces = [buildFace(1, corner), buildFace(1, buildBoxAround(0.5, 0.5, 0.3))];

    expect(scoreWithOverrides({ faces, salientBox: corner }).composition).toBeCloseTo(1);
  });

  it('is reduced when the frame cuts the face', () => {
    const face = buildFace(1, buildBoxAround(0.5, 1 / 3, 2 / 3));

    expect(scoreWithOverrides({ faces: [face] }).composition).toBeCloseTo(0.6);
  });
});

describe('aesthetics', () => {
  it('maps the platform score from −1…1 to 0…1', () => {
    expect(scoreWithOverrides({ aestheticsScore: 0.5 }).aesthetics).toBe(0.75);
  });

  it('prefers the well-exposed frame when the platform has no score', () => {
    const darkThumbnail = drawScene({ seed: 1, exposure: -4 });

    expect(scoreWithOverrides({ thumbnail: darkThumbnail }).aesthetics).toBeLessThan(
      scoreWithOverrides({}).aesthetics,
    );
  });
});

it('orders labels by descending confidence', () => {
  const labels = [
    { identifier: 'sofa', confidence: 0.6 },
    { identifier: 'cat', confidence: 0.9 },
  ];

  expect(scoreWithOverrides({ labels }).labels).toEqual(['cat', 'sofa']);
});

it('does not count a blank line as text', () => {
  const textBlocks = [{ text: ' ', box: buildBoxAround(0.5, 0.5) }];

  expect(scoreWithOverrides({ textBlocks })).toMatchObject({ hasText: false, textBlocks: [] });
});
