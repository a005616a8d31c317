import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Page } from 'playwright-core';

import { getElementCenter } from '../getElementCenter';
import { setUpBrowser } from '../setUpBrowser';
import { performLongPress, performSwipe, startTouch } from '../touchInput';
import { openSample, VIEWER_SAMPLES } from '../viewerSteps';

const ANIMATION_DURATION_MS = 800;

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

async function getOpenAssetId(page: Page): Promise<string | undefined> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const frame = page.getByTestId('filmstrip').locator('[aria-selected=true]');
  return (await frame.getAttribute('data-testid'))?.replace('filmstrip-', '');
}

async function zoomIn(page: Page): Promise<void> {
  const touch = await startTouch(page, { x: 160, y: 420 }, { x: 230, y: 420 });
  await touch.moveTo({ x: 110, y: 420 }, { x: 280, y: 420 });
  await touch.release();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

void describe('Detail', () => {
  const launchApp = setUpBrowser();

  async function openViewer(assetId: string): Promise<Page> {
    const { page } = await launchApp();
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await openSample(page, assetId);
    return page;
  }

  void it('copies the word that a long-press selects', async () => {
    const page = await openViewer(VIEWER_SAMPLES.receipt);
    const { x, y } = await getElementCenter(page.getByText('Croissant 2.80'));

    await performLongPress(page, { x: x - 20, y });
    await page.keyboard.press('Control+c');

    assert.equal(await readClipboard(page), 'Croissant');
  });

  void it('copies every line with Copy all', async () => {
    const page = await openViewer(VIEWER_SAMPLES.receipt);

    await page.getByRole('button', { name: 'Show text' }).click();
    await page.getByRole('button', { name: 'Copy all' }).click();
    await page.getByText('Text copied').first().waitFor();

    assert.match(await readClipboard(page), /^CAFE MORGEN\nReceipt 0412\n[^]*Thank you$/);
  });

  void it('finds the text under a long-press while zoomed', async () => {
    const page = await openViewer(VIEWER_SAMPLES.receipt);
    await zoomIn(page);

    await startTouch(page, await getElementCenter(page.getByText('Croissant 2.80')));
    await page.getByRole('button', { name: 'Copy all' }).waitFor();

    assert.equal(await page.getByTestId('text-highlight').count(), 7);
  });

  void it('plays a Live Photo until the finger lifts', async () => {
    const page = await openViewer(VIEWER_SAMPLES.live);

    const touch = await startTouch(page, { x: 195, y: 420 });
    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
    await touch.release();
    await page.waitForTimeout(ANIMATION_DURATION_MS);

    assert.equal(await page.locator('video').count(), 0);
  });

  void it('opens the next asset on a swipe to the left', async () => {
    const page = await openViewer(VIEWER_SAMPLES.photo);

    await performSwipe(page, { x: 340, y: 420 }, { x: 50, y: 420 });

    assert.equal(await getOpenAssetId(page), VIEWER_SAMPLES.olderPhoto);
  });

  void it('stays on a zoomed photo when it is dragged', async () => {
    const page = await openViewer(VIEWER_SAMPLES.photo);
    await zoomIn(page);

    await performSwipe(page, { x: 340, y: 420 }, { x: 50, y: 420 });

    assert.equal(await getOpenAssetId(page), VIEWER_SAMPLES.photo);
  });

  void it('seeks a video by dragging its slider', async () => {
    const page = await openViewer(VIEWER_SAMPLES.video);
    await page.getByRole('button', { name: 'Pause' }).click();
    const center = await getElementCenter(page.getByRole('slider'));

    await performSwipe(page, { x: center.x - 80, y: center.y }, center);
    await page.waitForTimeout(ANIMATION_DURATION_MS);

    assert.equal(await page.getByRole('slider').getAttribute('aria-valuetext'), '0:18');
  });

  void it('closes on a swipe down', async () => {
    const page = await openViewer(VIEWER_SAMPLES.photo);

    await performSwipe(page, { x: 195, y: 380 }, { x: 195, y: 680 });
    await page.getByTestId('viewer').waitFor({ state: 'detached' });

    assert.equal(new URL(page.url()).pathname, '/');
  });
});
