import type { Page } from 'playwright-core';

import { setAnalysisPaused } from '@/database/analysis/analysisBacklogRepository';
import { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';
import { syncLibrary } from '@test/syncLibrary';

import { createDatabasePath, openBenchContext } from '../bench/benchLibrary';
import { LIBRARY_ID_KEY } from '../dev/devSettings';
import { generateAssets, type GeneratorOptions } from '../dev/library/generateAssets';
import type { LibraryManifest } from '../dev/library/libraryManifest';
import { changeDevSettings, waitForAppStart } from './browser';

/**
 * Has the effect of `LIBRARY_SIZE` on one page, without a second dev server. The app must have been
 * opened with access denied, so that it has indexed nothing yet.
 */
export async function relaunchWithLibrarySize(page: Page, assetCount: number): Promise<void> {
  await relaunchWithGeneration(page, { assetCount, endTime: Date.now() }, page.url());
}

/** The same, over an index that Node has synced, which is much faster. Analysis is paused. */
export async function relaunchWithSyncedLibrary(page: Page, assetCount: number): Promise<void> {
  const photoLibrary = new FakePhotoLibrary({
    assets: generateAssets({ assetCount }),
    historyId: (await page.evaluate((key) => localStorage.getItem(key), LIBRARY_ID_KEY)) ?? '',
  });
  const path = createDatabasePath();
  const context = await openBenchContext(photoLibrary, path);
  await syncLibrary(context);
  await setAnalysisPaused(context.database, true);
  context.changes.dispose();
  await context.database.executeScript('PRAGMA journal_mode = DELETE');
  await context.database.close();

  await page.route(
    ({ pathname }) => pathname === '/index.db',
    (route) => route.fulfill({ path }),
  );
  await relaunchWithGeneration(page, { assetCount }, '/?database=/index.db');
}

async function relaunchWithGeneration(
  page: Page,
  generation: GeneratorOptions,
  url: string,
): Promise<void> {
  await page.route(
    '**/manifest',
    async (route) => {
      const response = await route.fetch();
      const manifest: LibraryManifest = await response.json();
      await route.fulfill({ response, json: { ...manifest, generation } });
    },
    { times: 1 },
  );
  await waitForGate(page);
  await page.goto(url);
  await waitForAppStart(page);
  await waitForGate(page);
  await changeDevSettings(page, { access: 'all' });
}

/** Until the gate shows, navigating can damage the browser's database file, and a change of access is missed. */
function waitForGate(page: Page): Promise<void> {
  return page.getByRole('button').first().waitFor();
}
