import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import { relaunchWithLibrarySize } from '../librarySize';
import type { Scene } from '../Scene';
import { scrollToText } from '../scrollToText';
import { waitForTiles } from '../waitForTiles';

/** The first analysis of the sample library takes minutes on a busy machine. */
const ANALYSIS_TIMEOUT_MS = 600_000;
/** Matches the counting banner in either language. */
const COUNTING_MESSAGE = /^Still counting|的大小正在统计/;

/** Resolves once the list is loaded and every size is known. */
async function waitForSizes(page: Page, t: Translate): Promise<void> {
  await page.getByText(t('cleanup.largestTitle')).waitFor();
  await page.getByText(COUNTING_MESSAGE).waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  {
    name: 'hub',
    path: '/cleanup',
    async prepare(page, t) {
      await page.getByText(t('cleanup.reclaimable'), { exact: true }).waitFor();
      await page
        .getByRole('progressbar')
        .waitFor({ state: 'hidden', timeout: ANALYSIS_TIMEOUT_MS });
    },
  },
  {
    name: 'hubScrolled',
    path: '/cleanup',
    async prepare(page, t) {
      await page.getByText(t('cleanup.reclaimable'), { exact: true }).waitFor();
      await scrollToText(page, t('cleanup.culling'));
    },
  },
  {
    name: 'hubAnalyzing',
    path: '/cleanup',
    prepare: (page, t) => page.getByRole('button', { name: t('analysis.pause') }).waitFor(),
  },
  {
    name: 'hubEmpty',
    path: '/cleanup',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('home.emptyTitle')).waitFor();
    },
  },
  { name: 'space', path: '/space', prepare: waitForSizes },
  {
    name: 'spaceScrolled',
    path: '/space',
    async prepare(page, t) {
      await waitForSizes(page, t);
      await scrollToText(page, t('cleanup.byYear'));
    },
  },
  {
    name: 'spaceCounting',
    path: '/space',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await page.evaluate(() => {
        window.devContext.photoLibrary.getAssetDetails = () => new Promise(() => undefined);
      });
      await changeDevSettings(page, { access: 'all' });
      await page.getByText(t('cleanup.byYear')).waitFor();
    },
  },
  {
    name: 'largeFiles',
    path: '/large-files',
    async prepare(page, t) {
      await waitForTiles(page);
      await page.getByRole('button', { name: t('grid.select'), exact: true }).click();
      await page
        .getByTestId(/^tile-/)
        .filter({ visible: true })
        .nth(1)
        .click();
    },
  },
  {
    name: 'noLargeFiles',
    path: '/large-files',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('common.kinds.screenshot'), exact: true }).click();
      await page.getByText(t('cleanup.noLargeFilesTitle')).waitFor();
    },
  },
  { name: 'screenshots', path: '/screenshots', prepare: waitForTiles },
  {
    name: 'noScreenshots',
    path: '/screenshots',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('cleanup.noScreenshotsTitle')).waitFor();
    },
  },
];
