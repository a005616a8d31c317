import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Page } from 'playwright-core';

import { setUpBrowser } from '../setUpBrowser';
import { withDevServer } from '../withDevServer';

const MAX_RENDERED_TILE_COUNT = 200;
const SYNC_TIMEOUT_MS = 600_000;

/** Resolves once loaded tiles cover the grid's viewport and none is still loading. */
async function waitForFilledViewport(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const tiles = [...document.querySelectorAll('[data-testid^="tile-"]')];
    const boxes = tiles.map((tile) => tile.getBoundingClientRect());
    return (
      !document.querySelector('[data-testid="loading-tile"]') &&
      boxes.some(({ top, bottom }) => top < 400 && bottom > 200) &&
      boxes.some(({ top, bottom }) => top < 750 && bottom > 550)
    );
  });
}

async function dragScrubber(page: Page, targetY: number): Promise<void> {
  await page.getByTestId('asset-grid').evaluate((grid) => grid.scrollBy(0, 60));
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(370, targetY, { steps: 4 });
  await page.mouse.up();
}

void describe('the timeline', () => {
  const launchApp = setUpBrowser();

  void it('selects the tiles under a drag that follows a long press', async () => {
    const { page } = await launchApp();
    const tiles = page.getByTestId(/^tile-/);

    await tiles.first().hover();
    await page.mouse.down();
    await page.getByText('1 selected').waitFor();
    await page.waitForTimeout(300);
    await tiles.nth(4).hover();
    await page.mouse.up();

    await page.getByText('5 selected').waitFor();
    assert.equal(await tiles.and(page.locator('[aria-checked=true]')).count(), 5);
  });

  void it('scrubs through 100,000 assets without blank rows, holding a window of them', async () => {
    await withDevServer(
      async (origin) => {
        const { page } = await launchApp({ origin });
        await page
          .getByTestId(/^tile-/)
          .first()
          .waitFor();
        await page.getByRole('progressbar').waitFor({ state: 'hidden', timeout: SYNC_TIMEOUT_MS });

        for (const mode of ['Month', 'Day', 'Expanded']) {
          await page.getByRole('tab', { name: mode, exact: true }).click();
          const months = new Set<string | null>();
          for (const targetY of [640, 320, 500]) {
            await dragScrubber(page, targetY);
            await waitForFilledViewport(page);
            months.add(await page.getByRole('slider').getAttribute('aria-valuetext'));
            assert.ok((await page.getByTestId(/^tile-/).count()) < MAX_RENDERED_TILE_COUNT);
          }
          assert.equal(months.size, 3);
        }
      },
      { LIBRARY_SIZE: '100000' },
    );
  });
});
