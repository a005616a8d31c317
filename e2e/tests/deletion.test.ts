import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Page } from 'playwright-core';

import { createTranslator } from '@/i18n/translator';

import { answerSystemDialog } from '../browser';
import {
  confirmDeletion,
  getTileIds,
  openConfirmation,
  openPendingScreen,
  queueTiles,
} from '../deletionSteps';
import { setUpBrowser } from '../setUpBrowser';

const FAR_OFFSET = 5000;
const SETTLE_DURATION_MS = 1000;
const t = createTranslator('en');

async function scrollHome(page: Page, offset: number): Promise<void> {
  await page.getByTestId('asset-grid').evaluate((grid, top) => void (grid.scrollTop = top), offset);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

function getScrollPosition(page: Page): Promise<{ offset: number; maxOffset: number }> {
  return page.getByTestId('asset-grid').evaluate((grid) => ({
    offset: grid.scrollTop,
    maxOffset: grid.scrollHeight - grid.clientHeight,
  }));
}

/** Resolves once Home is back and has settled. */
async function deleteAllPending(page: Page, count: number): Promise<void> {
  await openPendingScreen(page, t, count);
  await openConfirmation(page, t);
  await confirmDeletion(page, t);
  await answerSystemDialog(page, 'Delete');
  await page.waitForURL('/');
  await page
    .getByRole('button', { name: t('home.pending', { count }) })
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function waitForFullIndex(page: Page): Promise<void> {
  await getTileIds(page);
  await page.waitForTimeout(2 * SETTLE_DURATION_MS);
}

void describe('Delete all', () => {
  const launchApp = setUpBrowser();

  void it('removes two items from the library and returns Home to the same offset', async () => {
    const { page } = await launchApp();
    await waitForFullIndex(page);
    const assetIds = (await getTileIds(page)).slice(0, 2);
    await queueTiles(page, t, assetIds);
    await scrollHome(page, FAR_OFFSET);

    await deleteAllPending(page, 2);

    assert.deepEqual(
      await page.evaluate((ids) => window.devContext.photoLibrary.getAssets(ids), assetIds),
      [],
    );
    assert.equal((await getScrollPosition(page)).offset, FAR_OFFSET);
  });

  void it('clamps the offset when Home has become shorter', async () => {
    const { page } = await launchApp();
    await waitForFullIndex(page);
    await scrollHome(page, (await getScrollPosition(page)).maxOffset);
    await queueTiles(page, t, (await getTileIds(page)).slice(-3));
    await scrollHome(page, (await getScrollPosition(page)).maxOffset);
    const before = await getScrollPosition(page);

    await deleteAllPending(page, 3);

    const after = await getScrollPosition(page);
    assert.ok(after.maxOffset < before.maxOffset, 'maxOffset did not shrink');
    assert.equal(after.offset, after.maxOffset);
  });
});
