import type { Page } from 'playwright-core';

import { pressButton } from '../pressButton';
import type { Scene } from '../Scene';
import { openSample, VIEWER_SAMPLES } from '../viewerSteps';
import { waitForFirstSync } from '../waitForFirstSync';

/** Waits for the sync first, so that the header has its place and size. */
async function openSyncedSample(page: Page, assetId: string): Promise<void> {
  await waitForFirstSync(page);
  await openSample(page, assetId);
}

export const scenes: Scene[] = [
  { name: 'photo', prepare: (page) => openSyncedSample(page, VIEWER_SAMPLES.photo) },
  {
    name: 'pending',
    async prepare(page, t) {
      await openSyncedSample(page, VIEWER_SAMPLES.live);
      await pressButton(page, t('viewer.queueLabel'));
      await page.getByText(t('viewer.pendingMark')).waitFor();
    },
  },
  {
    name: 'video',
    async prepare(page, t) {
      await openSyncedSample(page, VIEWER_SAMPLES.video);
      await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 1);
      await pressButton(page, t('viewer.video.pause'));
    },
  },
  {
    name: 'text',
    async prepare(page, t) {
      await openSyncedSample(page, VIEWER_SAMPLES.receipt);
      await pressButton(page, t('viewer.text.show'));
    },
  },
  {
    name: 'info',
    async prepare(page, t) {
      await openSyncedSample(page, VIEWER_SAMPLES.olderPhoto);
      await pressButton(page, t('viewer.info'));
      await page.getByText(t('viewer.details.labels')).waitFor();
    },
  },
  {
    name: 'menu',
    async prepare(page, t) {
      await openSyncedSample(page, VIEWER_SAMPLES.photo);
      await pressButton(page, t('viewer.more'));
    },
  },
  {
    name: 'missingFile',
    async prepare(page, t) {
      await page.route(
        ({ pathname }) => pathname.includes(VIEWER_SAMPLES.photo),
        (route) => route.fulfill({ body: 'not an image' }),
      );
      await openSyncedSample(page, VIEWER_SAMPLES.photo);
      await page.getByText(t('viewer.loadErrorTitle')).waitFor();
    },
  },
];
