import fc from 'fast-check';

import { blurImage, drawImage, drawScene, drawSolid } from '@test/fakes/analysis/drawScene';

import type { LuminanceImage } from '../luminanceImage';
import { scorePixels } from '../scorePixels';

const SCENE = drawScene({ seed: 1 });
/** Differs in every direction, and averages to 0 over a 2×2 block. */
const FINE_TEXTURE = [
  [-9, -3],
  [3, 9],
];

function mapPixels(
  image: LuminanceImage,
  getLuminance: (luminance: number, x: number, y: number) => number,
): LuminanceImage {
  return drawImage(image.width, image.height, (x, y) =>
    getLuminance(image.pixels[y * image.width + x] ?? 0, x, y),
  );
}

describe('dHash', () => {
  it('sets every bit when the image brightens to the right', () => {
    expect(scorePixels(drawImage(252, 128, (x) => x)).dHash).toBe('ffffffffffffffff');
  });

  it('lists the rows from the top, keeping leading zeros', () => {
    const image = drawImage(252, 128, (x, y) => (y < 64 ? 255 - x : x));

    expect(scorePixels(image).dHash).toBe('00000000ffffffff');
  });

  it('is unchanged by a lower exposure', () => {
    expect(scorePixels(drawScene({ seed: 1, exposure: -1 })).dHash).toBe(scorePixels(SCENE).dHash);
  });
});

describe('uniformity', () => {
  it('holds for a solid image with sensor noise', () => {
    const image = drawImage(256, 192, (x, y) => 20 + ((x * 7 + y * 13) % 9));

    expect(scorePixels(image).isUniform).toBe(true);
  });

  it('does not hold for a dark scene', () => {
    expect(scorePixels(drawScene({ seed: 1, exposure: -4 })).isUniform).toBe(false);
  });
});

describe('signature', () => {
  it('holds the mean luminance of 16×16 cells, row by row', () => {
    const image = drawImage(256, 192, (x, y) => (x >= 240 && y < 12 ? 200 : 10));

    expect([...scorePixels(image).signature]).toEqual(
      Array.from({ length: 256 }, (_, index) => (index === 15 ? 200 : 10)),
    );
  });
});

describe('sharpness', () => {
  it('is high for a scene in focus', () => {
    expect(scorePixels(SCENE).sharpness).toBeGreaterThan(0.7);
  });

  it('is below 0.2 for a defocused scene', () => {
    expect(scorePixels(drawScene({ seed: 1, blur: 3 })).sharpness).toBeLessThan(0.2);
  });

  it.each([
    ['horizontal', [1, 0]],
    ['vertical', [0, 1]],
    ['diagonal', [1, 1]],
  ] as const)('is below 0.2 after %s motion blur', (_direction, step) => {
    expect(scorePixels(blurImage(SCENE, 8, step)).sharpness).toBeLessThan(0.2);
  });

  it('ranks a stronger blur lower', () => {
    expect(scorePixels(drawScene({ seed: 1, blur: 5 })).sharpness).toBeLessThan(
      scorePixels(drawScene({ seed: 1, blur: 2 })).sharpness,
    );
  });

  it('stays high when only the background is blurred', () => {
    const portrait = mapPixels(drawScene({ seed: 1, blur: 6 }), (luminance, x, y) =>
      Math.hypot(x - 128, y - 96) < 36 ? (SCENE.pixels[y * SCENE.width + x] ?? 0) : luminance,
    );

    expect(scorePixels(portrait).sharpness).toBeGreaterThan(0.6);
  });

  it('is not below 0.2 when the only detail is too fine to survive halving', () => {
    const hazyScene = mapPixels(
      drawScene({ seed: 1, blur: 6 }),
      (luminance, x, y) => luminance + (FINE_TEXTURE[y % 2]?.[x % 2] ?? 0),
    );

    expect(scorePixels(hazyScene).sharpness).toBe(0.2);
  });

  it('stays high for a dim scene in focus', () => {
    expect(scorePixels(drawScene({ seed: 1, exposure: -4 })).sharpness).toBeGreaterThan(0.6);
  });
});

describe('exposure', () => {
  it('is 1 for a scene with shadows and highlights', () => {
    expect(scorePixels(SCENE)).toMatchObject({ exposure: 1, exposureFault: null });
  });

  it('reports underexposure when there is no highlight', () => {
    expect(scorePixels(drawScene({ seed: 1, exposure: -4 })).exposureFault).toBe('under');
  });

  it('reports overexposure when large areas clip', () => {
    expect(scorePixels(drawScene({ seed: 1, exposure: 4 })).exposureFault).toBe('over');
  });

  it('reports overexposure when there is no shadow', () => {
    const washedOutScene = mapPixels(SCENE, (luminance) => 195 + luminance / 5);

    expect(scorePixels(washedOutScene).exposureFault).toBe('over');
  });

  it('reports no fault for a night scene with a lamp', () => {
    const nightScene = mapPixels(drawScene({ seed: 1, exposure: -6 }), (luminance, x, y) =>
      Math.hypot(x - 60, y - 40) < 10 ? 255 : luminance,
    );

    expect(scorePixels(nightScene).exposureFault).toBeNull();
  });

  it('is 0 for a black image', () => {
    expect(scorePixels(drawSolid(0)).exposure).toBe(0);
  });
});

it('returns scores from 0 to 1 and a full hash for an image of any size', () => {
  const side = fc.integer({ min: 1, max: 80 });
  fc.assert(
    fc.property(side, side, fc.nat(), (width, height, seed) => {
      const metrics = scorePixels(drawImage(width, height, (x, y) => (seed * x + y * y) % 256));

      expect(metrics.dHash).toMatch(/^[0-9a-f]{16}$/);
      expect(metrics.signature).toHaveLength(256);
      expect(Math.min(metrics.sharpness, metrics.exposure)).toBeGreaterThanOrEqual(0);
      expect(Math.max(metrics.sharpness, metrics.exposure)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
