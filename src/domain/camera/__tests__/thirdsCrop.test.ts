import fc from 'fast-check';

import type { Point, Rect, Size } from '../../geometry';
import { getThirdsPoint, SHOOTING_STYLES } from '../shootingStyle';
import { getThirdsCrop } from '../thirdsCrop';

const PHOTO = { width: 3000, height: 4000 };
const SCALE_STEP = 0.001;

const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const side = fc.integer({ min: 100, max: 12_000 });
const shots = fc.record({
  photo: fc.record({ width: side, height: side }),
  target: fc.record({ x: fraction, y: fraction }),
  style: fc.constantFrom(...SHOOTING_STYLES),
});

interface CropCase {
  photo: Size;
  target: Point;
  thirds: Point;
  crop: Rect;
}

function checkCrops(assertInvariant: (shot: CropCase) => void): void {
  const property = fc.property(shots, ({ photo, target, style }) => {
    const thirds = getThirdsPoint(style, target);
    assertInvariant({ photo, target, thirds, crop: getThirdsCrop(photo, target, style) });
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
}

/** Tries every permitted scale, independently of the formula under test. */
function canReachThirds({ target, thirds }: CropCase): boolean {
  for (let scale = 1; scale ** 2 >= 0.7; scale -= SCALE_STEP) {
    const origins = [target.x - thirds.x * scale, target.y - thirds.y * scale];
    if (origins.every((origin) => origin >= 0 && origin + scale <= 1)) return true;
  }
  return false;
}

describe('for any target, style and photo size, the crop', () => {
  it('lies inside the photo', () => {
    checkCrops(({ photo, crop }) => {
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(photo.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(photo.height);
    });
  });

  it('keeps the aspect ratio to within a pixel', () => {
    checkCrops(({ photo, crop }) => {
      const scaleDifference = Math.abs(crop.width / photo.width - crop.height / photo.height);
      expect(scaleDifference * Math.min(photo.width, photo.height)).toBeLessThanOrEqual(1);
    });
  });

  it('keeps at least 70% of the area', () => {
    checkCrops(({ photo, crop }) => {
      expect((crop.width * crop.height) / (photo.width * photo.height)).toBeGreaterThanOrEqual(0.7);
    });
  });

  it('puts the target on the thirds point whenever that is possible', () => {
    checkCrops((shot) => {
      fc.pre(canReachThirds(shot));
      const { photo, target, thirds, crop } = shot;
      const errorX = crop.x + thirds.x * crop.width - target.x * photo.width;
      const errorY = crop.y + thirds.y * crop.height - target.y * photo.height;
      expect(Math.max(Math.abs(errorX), Math.abs(errorY))).toBeLessThanOrEqual(1);
    });
  });
});

it('crops no more than the thirds point requires', () => {
  const crop = getThirdsCrop(PHOTO, { x: 0.375, y: 0.375 }, 'general');

  expect(crop).toEqual({ x: 187, y: 250, width: 2813, height: 3750 });
});

it('stops at the minimum area, as near as it can, when the thirds point is out of reach', () => {
  const crop = getThirdsCrop(PHOTO, { x: 0.9, y: 0.9 }, 'halfBody');

  expect(crop).toEqual({ x: 490, y: 653, width: 2510, height: 3347 });
});

it.each([
  ['general', { x: 0.6, y: 0.6 }, { x: 2 / 3, y: 2 / 3 }],
  ['halfBody', { x: 0.6, y: 0.6 }, { x: 2 / 3, y: 1 / 3 }],
  ['food', { x: 0.4, y: 0.4 }, { x: 1 / 3, y: 2 / 3 }],
] as const)('chooses the thirds point of the %s style', (style, target, expected) => {
  expect(getThirdsPoint(style, target)).toEqual(expected);
});
