import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { retry } from 'es-toolkit';
import type { Locator, Page } from 'playwright-core';

import { getTileIds } from '../deletionSteps';
import { relaunchWithSyncedLibrary } from '../librarySize';
import { setUpBrowser } from '../setUpBrowser';
import { startTouch } from '../touchInput';

const MAX_RENDERED_TILE_COUNT = 200;
const HOVER_TIMEOUT_MS = 1500;
const HOVER_RETRY_COUNT = 10;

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

/** On this day loads after the tiles, and pushes them down. */
function waitForHeader(page: Page): Promise<void> {
  return page.getByText('On this day').first().waitFor();
}

async function dragScrubber(page: Page, targetY: number): Promise<void> {
  // The handle shows only past the header, and hides again soon after a scroll.
  await retry(async () => {
    await page.getByTestId('asset-grid').evaluate((grid) => grid.scrollBy(0, 300));
    await page.getByRole('slider').hover({ timeout: HOVER_TIMEOUT_MS });
  }, HOVER_RETRY_COUNT);
  await page.mouse.down();
  await page.mouse.move(370, targetY, { steps: 4 });
  await page.mouse.up();
}

async function selectMode(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
  await page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
}

async function getTopTile(page: Page): Promise<Locator> {
  const testId = await page.getByTestId('asset-grid').evaluate((grid) => {
    const gridTop = grid.getBoundingClientRect().top;
    return [...grid.querySelectorAll('[data-testid^="tile-"]')]
      .find((tile) => tile.getBoundingClientRect().bottom > gridTop + 1)
      ?.getAttribute('data-testid');
  });
  assert.ok(testId, 'No tile reaches into the viewport');
  return page.getByTestId(testId);
}

async function scrollPastFirstTile(page: Page): Promise<void> {
  await waitForHeader(page);
  const [firstId] = await getTileIds(page);
  await page.getByTestId('asset-grid').evaluate((grid) => (grid.scrollTop = 2000));
  await page.getByTestId(`tile-${firstId}`).waitFor({ state: 'detached' });
  await waitForFilledViewport(page);
}

void describe('the timeline', () => {
  const launchApp = setUpBrowser();

  void it('selects the tiles under a drag that follows a long press', async () => {
    const { page } = await launchApp();
    const tiles = page.getByTestId(/^tile-/);
    await waitForHeader(page);

    await tiles.first().hover();
    await page.mouse.down();
    await page.getByText('1 selected').waitFor();
    await page.waitForTimeout(300);
    await tiles.nth(4).hover();
    await page.mouse.up();

    await page.getByText('5 selected').waitFor();
    assert.equal(await tiles.and(page.locator('[aria-checked=true]')).count(), 5);
  });

  void it('keeps the top asset on top when a pinch changes the mode', async () => {
    const { page } = await launchApp();
    await scrollPastFirstTile(page);
    const expectedId = await (await getTopTile(page)).getAttribute('data-testid');

    const touch = await startTouch(page, { x: 160, y: 500 }, { x: 230, y: 500 });
    await touch.moveTo({ x: 90, y: 500 }, { x: 300, y: 500 });
    await touch.release();

    await page.getByRole('tab', { name: 'Expanded', selected: true }).waitFor();
    await waitForFilledViewport(page);
    assert.equal(await (await getTopTile(page)).getAttribute('data-testid'), expectedId);
  });

  void it('scrubs through 100,000 assets without blank rows, holding a window of them', async () => {
    const { page } = await launchApp({ settings: { access: 'denied' }, usesDiskStorage: true });
    await relaunchWithSyncedLibrary(page, 100_000);

    for (const mode of ['Month', 'Day', 'Expanded']) {
      await selectMode(page, mode);
      const months = new Set<string>();
      for (const targetY of [640, 320, 500]) {
        await dragScrubber(page, targetY);
        await waitForFilledViewport(page);
        const month = (await page.getByRole('slider').getAttribute('aria-valuetext')) ?? '';
        const topLabel = (await (await getTopTile(page)).getAttribute('aria-label')) ?? '';
        months.add(month);
        // The slider says "Sep 2025", and the tile "September 3, 2025".
        assert.match(topLabel, new RegExp(month.replace(' ', '\\w* \\d+, ')));
        assert.ok((await page.getByTestId(/^tile-/).count()) < MAX_RENDERED_TILE_COUNT);
      }
      assert.equal(months.size, 3);
    }
  });
});
