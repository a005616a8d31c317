import { startOfToday } from 'date-fns/startOfToday';
import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import { openBurstResults, openCompare, pressFirstButton, startRun } from '../cullingSteps';
import { relaunchWithLibrarySize } from '../librarySize';
import type { Scene } from '../Scene';

const path = '/culling';
const ANALYSIS_DELAY_MS = 1500;

async function openPicker(
  page: Page,
  t: Translate,
  granularity: 'day' | 'week' | 'month',
): Promise<void> {
  await page.getByRole('tab', { name: t(`culling.granularity.${granularity}`) }).click();
  await pressFirstButton(page, t(`culling.choose.${granularity}`));
  await page.getByRole('heading', { name: /\d{4}/ }).first().waitFor();
}

/** Slows the analyser, so that the run is still under way at the screenshot. */
async function startSlowRun(page: Page, t: Translate): Promise<void> {
  await page.evaluate((delayMs) => {
    const { readPixels } = window.devContext;
    window.devContext.readPixels = async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return readPixels(...parameters);
    };
  }, ANALYSIS_DELAY_MS);
  await page.getByRole('tab', { name: t('culling.granularity.month') }).click();
  await startRun(page);
  await page.locator('[aria-valuenow]:not([aria-valuenow="0"])').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'idle',
    path,
    prepare: (page, t) => page.getByText(t('culling.run.idle.title')).waitFor(),
  },
  {
    name: 'empty',
    path,
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('culling.emptyTitle')).waitFor();
    },
  },
  {
    name: 'emptyPeriod',
    path,
    async prepare(page, t) {
      await page.getByText(t('culling.run.idle.title')).waitFor();
      await page.evaluate(async (startTime) => {
        const { photoLibrary } = window.devContext;
        const { assets } = await photoLibrary.listAssets(null, 100);
        const todayAssets = assets.filter(
          ({ capturedAt }) => capturedAt && capturedAt >= startTime,
        );
        photoLibrary.removeAssets(todayAssets.map(({ id }) => id));
      }, startOfToday().getTime());
      await page.getByText(t('culling.emptyPeriodTitle')).waitFor();
    },
  },
  { name: 'dayPicker', path, prepare: (page, t) => openPicker(page, t, 'day') },
  { name: 'weekPicker', path, prepare: (page, t) => openPicker(page, t, 'week') },
  { name: 'monthPicker', path, prepare: (page, t) => openPicker(page, t, 'month') },
  { name: 'running', path, prepare: startSlowRun },
  {
    name: 'upNext',
    path,
    async prepare(page, t) {
      await startSlowRun(page, t);
      await pressFirstButton(page, t('culling.previous'));
      await startRun(page);
      await page.getByText(t('culling.run.queued.title')).waitFor();
    },
  },
  {
    name: 'cancelled',
    path,
    async prepare(page, t) {
      await startSlowRun(page, t);
      await pressFirstButton(page, t('common.cancel'));
      await page.getByText(t('culling.run.cancelled.title')).waitFor();
    },
  },
  {
    name: 'failed',
    path,
    async prepare(page, t) {
      await startSlowRun(page, t);
      await changeDevSettings(page, { failures: ['diskSpace'] });
      await page.getByText(t('culling.run.failed.title')).waitFor();
    },
  },
  { name: 'results', path, prepare: openBurstResults },
  {
    name: 'queued',
    path,
    async prepare(page, t) {
      await openBurstResults(page, t);
      await page.getByRole('button', { name: / · .*\sMB$/ }).click();
      await page.getByRole('button', { name: t('similar.openPending') }).waitFor();
      await page
        .getByText(t('culling.section.lone'))
        .evaluate((title) => title.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'outdated',
    path,
    async prepare(page, t) {
      await openBurstResults(page, t);
      await page.evaluate(async (endTime) => {
        const { photoLibrary } = window.devContext;
        const { assets } = await photoLibrary.listAssets(null, 100);
        const croppedAssets = assets
          .filter(({ capturedAt }) => capturedAt && capturedAt < endTime)
          .slice(0, 2)
          .flatMap(({ id }) => photoLibrary.findAsset(id) ?? [])
          .map((asset) => ({ ...asset, width: asset.width - 1, modifiedAt: Date.now() }));
        photoLibrary.putAssets(croppedAssets);
      }, startOfToday().getTime());
      await page.getByRole('button', { name: t('culling.update') }).waitFor();
    },
  },
  {
    name: 'verdict',
    path,
    async prepare(page, t) {
      await openBurstResults(page, t);
      await pressFirstButton(page, t('similar.reason.blurry'));
      await page.getByText(t('culling.keepPhoto')).waitFor();
    },
  },
  {
    name: 'skipped',
    path,
    settings: { failures: ['analysis'] },
    async prepare(page, t) {
      await startRun(page);
      await page.getByText(t('culling.nothingSuggested')).waitFor();
    },
  },
  {
    name: 'cloudOnly',
    path,
    settings: { failures: ['localOriginals'] },
    async prepare(page, t) {
      await startRun(page);
      await pressFirstButton(page, t('culling.skippedDetails'));
      await page.getByText(t('analysis.cloudOnlyHint')).waitFor();
    },
  },
  { name: 'compare', path, prepare: openCompare },
  {
    name: 'compareFaces',
    path,
    async prepare(page, t) {
      await openCompare(page, t);
      await pressFirstButton(page, t('culling.compare.faces'));
    },
  },
  {
    name: 'compareMembers',
    path,
    async prepare(page, t) {
      await openCompare(page, t);
      await pressFirstButton(page, t('culling.compare.changePhoto.second'));
    },
  },
  {
    name: 'compareGone',
    path: '/compare?groupId=missing',
    prepare: (page, t) => page.getByText(t('culling.compare.goneTitle')).waitFor(),
  },
];
