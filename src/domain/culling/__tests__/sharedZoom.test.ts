import type { Rect } from '../../geometry';
import { getFaceZoom, pairFaces } from '../facePairs';
import { FIT_ZOOM, getTranslation, panZoom, scaleZoom } from '../sharedZoom';

const SIZE = { width: 400, height: 200 };
const FIRST_PANE = { viewport: SIZE, frame: SIZE, isSecond: false };
const SECOND_PANE = { ...FIRST_PANE, isSecond: true };
const DOUBLE_ZOOM = { ...FIT_ZOOM, scale: 2 };

function buildBox(x: number): Rect {
  return { x, y: 0.375, width: 0.125, height: 0.25 };
}

describe('the shared zoom', () => {
  it('keeps the focal point still', () => {
    const zoom = scaleZoom(FIT_ZOOM, FIRST_PANE, 2, { x: 300, y: 100 });

    expect(getTranslation(zoom, FIRST_PANE)).toEqual({ x: -100, y: 0 });
  });

  it('moves the first image with a drag in the second', () => {
    const zoom = panZoom(DOUBLE_ZOOM, SECOND_PANE, { x: 50, y: -25 });

    expect(getTranslation(zoom, FIRST_PANE)).toEqual({ x: 50, y: -25 });
  });

  it('stops a drag at the edge of the image', () => {
    const zoom = panZoom(DOUBLE_ZOOM, FIRST_PANE, { x: 5000, y: 0 });

    expect(getTranslation(zoom, FIRST_PANE).x).toBe(200);
  });

  it('keeps an image centred while it is narrower than its pane', () => {
    const portraitPane = { ...SECOND_PANE, frame: { width: 150, height: 200 } };
    const zoom = panZoom(DOUBLE_ZOOM, FIRST_PANE, { x: 50, y: 0 });

    expect(getTranslation(zoom, portraitPane).x).toBe(0);
  });

  it.each([
    [0.1, 1],
    [100, 8],
  ])('limits a factor of %d to the scale %d', (factor, expectedScale) => {
    expect(scaleZoom(DOUBLE_ZOOM, FIRST_PANE, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
  });
});

describe('faces', () => {
  it('pairs each face with its nearest, left to right', () => {
    expect(pairFaces([buildBox(0.6), buildBox(0.2)], [buildBox(0.25), buildBox(0.65)])).toEqual([
      [buildBox(0.2), buildBox(0.25)],
      [buildBox(0.6), buildBox(0.65)],
    ]);
  });

  it('uses one box for a face that only the second photo has', () => {
    expect(pairFaces([], [buildBox(0.5)])).toEqual([[buildBox(0.5), buildBox(0.5)]]);
  });

  it('centres each pane on its own box of a face that moved', () => {
    const zoom = getFaceZoom([buildBox(0.4375), buildBox(0.5625)], FIRST_PANE);

    expect(getTranslation(zoom, FIRST_PANE).x).toBe(0);
    expect(getTranslation(zoom, SECOND_PANE).x).toBeCloseTo(-140);
  });
});
