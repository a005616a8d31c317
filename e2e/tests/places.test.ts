import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Locator, Page } from 'playwright-core';

import type { Point } from '@/domain/geometry';

import { getElementCenter } from '../getElementCenter';
import { setUpBrowser } from '../setUpBrowser';
import { startTouch } from '../touchInput';

/** Longer than the velocity window of a fling and than the sheet's animation. */
const SETTLE_DURATION_MS = 600;

/** Moves one finger per path in a straight line, and holds still before lifting them. */
async function dragFingers(page: Page, ...paths: [from: Point, to: Point][]): Promise<void> {
  const touch = await startTouch(page, ...paths.map(([from]) => from));
  await touch.moveTo(...paths.map(([, to]) => to));
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await touch.release();
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function getStableCenter(locator: Locator): Promise<Point> {
  await locator.click({ trial: true });
  return getElementCenter(locator);
}

void describe('Footprints', () => {
  const launchApp = setUpBrowser();

  async function openFootprints(): Promise<{ page: Page; europePin: Locator }> {
    const { page } = await launchApp({ path: '/footprints' });
    const pins = page.getByRole('button', { name: /Map pin/ });
    // Europe is the only region of the sample library with more than 100 assets.
    const europePin = pins.filter({ hasText: /\d{3}/ });
    await europePin.waitFor();
    return { page, europePin };
  }

  void it('pans with a drag that starts on a pin, without opening it', async () => {
    const { page, europePin } = await openFootprints();
    const start = await getStableCenter(europePin);

    await dragFingers(page, [start, { x: start.x - 120, y: start.y }]);

    assert.ok((await getStableCenter(europePin)).x < start.x - 80);
  });

  void it('splits a pin when the map is pinched open around it', async () => {
    const { page, europePin } = await openFootprints();
    const { x, y } = await getStableCenter(europePin);
    const label = await europePin.getAttribute('aria-label');

    await dragFingers(
      page,
      [
        { x, y: y - 10 },
        { x, y: y - 170 },
      ],
      [
        { x, y: y + 10 },
        { x, y: y + 170 },
      ],
    );

    await page.getByRole('button', { name: label ?? '' }).waitFor({ state: 'detached' });
    assert.ok((await page.getByRole('button', { name: /Map pin/ }).count()) > 1);
  });

  void it('expands the sheet when its title is dragged up', async () => {
    const { page } = await openFootprints();
    const start = await getStableCenter(page.getByRole('heading', { name: 'Footprints' }));

    await dragFingers(page, [start, { x: start.x, y: 100 }]);

    assert.equal(await page.getByRole('button', { name: 'Collapse list' }).count(), 1);
  });
});
