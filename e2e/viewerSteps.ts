import type { Page } from 'playwright-core';

import { waitForTiles } from './waitForTiles';

export const VIEWER_SAMPLES = {
  photo: 'IMG_2243.JPG',
  olderPhoto: 'IMG_2242.JPG',
  live: 'IMG_2240.JPG',
  video: 'IMG_2234.JPG',
  receipt: 'IMG_2210.JPG',
};

/** Opens Detail by link, over the whole library, once the first page has been indexed. */
export async function openSample(page: Page, assetId: string): Promise<void> {
  await waitForTiles(page);
  await page.goto(`/viewer?assetId=${assetId}`);
  await page.getByTestId(`filmstrip-${assetId}`).waitFor();
}
