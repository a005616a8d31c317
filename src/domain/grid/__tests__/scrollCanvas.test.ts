import fc from 'fast-check';

import { getCanvasOrigin, MAX_CANVAS_HEIGHT } from '../scrollCanvas';

describe('getCanvasOrigin', () => {
  it('is 0 for content that fits the canvas', () => {
    expect(getCanvasOrigin(1_900_000, 2_000_000)).toBe(0);
  });

  it('keeps every offset of any content on the canvas', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 400_000_000 }),
        fc.nat(100),
        (contentHeight, percent) => {
          const offset = (contentHeight * percent) / 100;

          const canvasOffset = offset - getCanvasOrigin(offset, contentHeight);

          expect(canvasOffset).toBeGreaterThanOrEqual(0);
          expect(canvasOffset).toBeLessThanOrEqual(MAX_CANVAS_HEIGHT);
        },
      ),
      { seed: 1 },
    );
  });
});
