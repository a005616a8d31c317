import type { Page } from 'playwright-core';

import type { LibraryManifest } from '../dev/library/libraryManifest';
import { changeDevSettings } from './browser';

/**
 * Has the effect of `LIBRARY_SIZE` on one page, without a second dev server. The app must have been
 * opened with access denied, so that it has indexed nothing yet.
 */
export async function relaunchWithLibrarySize(page: Page, assetCount: number): Promise<void> {
  await page.route(
    '**/manifest',
    async (route) => {
      const response = await route.fetch();
      const manifest: LibraryManifest = await response.json();
      const generation = { assetCount, endTime: Date.now() };
      await route.fulfill({ response, json: { ...manifest, generation } });
    },
    { times: 1 },
  );
  await page.reload();
  await page.waitForFunction(() => 'devContext' in window);
  await changeDevSettings(page, { access: 'all' });
}
