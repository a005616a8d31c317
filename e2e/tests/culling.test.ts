import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Page } from 'playwright-core';

import { createTranslator } from '@/i18n/translator';

import { openCompare } from '../cullingSteps';
import { setUpBrowser } from '../setUpBrowser';
import { performSwipe, startTouch } from '../touchInput';

const ANIMATION_DURATION_MS = 800;

/** The scale and the horizontal translation of each pane's image. */
async function readTransforms(page: Page): Promise<{ scale: number; x: number }[]> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  return page.getByTestId('compare-canvas').evaluateAll((canvases) =>
    canvases.map((canvas) => {
      const matrix = new DOMMatrix(getComputedStyle(canvas).transform);
      return { scale: matrix.a, x: Math.round(matrix.e) };
    }),
  );
}

void describe('Compare', () => {
  const launchApp = setUpBrowser();

  void it('zooms and pans both photos with gestures in either', async () => {
    const { page } = await launchApp({ path: '/culling' });
    await openCompare(page, createTranslator('en'));
    const [initial] = await readTransforms(page);

    const touch = await startTouch(page, { x: 160, y: 220 }, { x: 230, y: 220 });
    await touch.moveTo({ x: 95, y: 220 }, { x: 295, y: 220 });
    await touch.release();
    await performSwipe(page, { x: 120, y: 560 }, { x: 260, y: 560 });

    const [first, second] = await readTransforms(page);
    assert.ok(initial && first, 'No compare-canvas is rendered');
    assert.ok(first.scale > 1.5 * initial.scale, `scale is ${first.scale}`);
    assert.ok(first.x > 50, `x is ${first.x}`);
    assert.deepEqual(second, first);
  });
});
