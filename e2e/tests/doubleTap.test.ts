import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Locator } from 'playwright-core';

import { createTranslator } from '@/i18n/translator';

import { getTileIds, openPendingScreen, queueTiles } from '../deletionSteps';
import { getElementCenter } from '../getElementCenter';
import { setUpBrowser } from '../setUpBrowser';

const SETTLE_DURATION_MS = 1000;
const t = createTranslator('en');

/**
 * Taps `button`, then the same point as soon as `revealedText` is rendered. Both taps are made
 * inside the page, so that a busy machine cannot stretch the interval.
 */
async function performDoubleTap(button: Locator, revealedText: string): Promise<void> {
  await button.click({ trial: true });
  await button.page().evaluate(
    ({ x, y, text }) =>
      new Promise<void>((resolve) => {
        const click = new MouseEvent('click', { bubbles: true });
        const observer = new MutationObserver(() => {
          if (!document.body.textContent.includes(text)) return;
          observer.disconnect();
          document.elementFromPoint(x, y)?.dispatchEvent(click);
          resolve();
        });
        observer.observe(document.body, { childList: true, subtree: true, characterData: true });
        document.elementFromPoint(x, y)?.dispatchEvent(click);
      }),
    { ...(await getElementCenter(button)), text: revealedText },
  );
  await button.page().waitForTimeout(SETTLE_DURATION_MS);
}

void describe('a double tap', () => {
  const launchApp = setUpBrowser();

  void it('on Delete all leaves the confirmation open', async () => {
    const { page } = await launchApp();
    await queueTiles(page, t, (await getTileIds(page)).slice(0, 1));
    await openPendingScreen(page, t, 1);

    await performDoubleTap(page.getByRole('button', { name: 'Delete all' }), 'Not now');

    assert.equal(await page.getByRole('button', { name: 'Not now' }).count(), 1);
  });

  void it('on Analyze does not cancel the run', async () => {
    const { page } = await launchApp({ path: '/culling' });
    await page.evaluate(() => {
      window.devContext.readPixels = () => new Promise(() => undefined);
    });

    await performDoubleTap(page.getByRole('button', { name: /^Analyze \d/ }), 'Cancel');

    assert.equal(await page.getByRole('button', { name: 'Cancel' }).count(), 1);
  });
});
