import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { pressButton } from '../pressButton';
import type { Scene } from '../Scene';
import { waitForTiles } from '../waitForTiles';

const ANALYSIS_TIMEOUT_MS = 300_000;

/** Resolves once the first group has its verdicts. */
function waitForVerdicts(page: Page, t: Translate): Promise<void> {
  return page
    .getByRole('button', { name: t('similar.keepAll') })
    .first()
    .waitFor();
}

/** Resolves once every group has been found, which the absence of the progress card shows. */
async function waitForAllGroups(page: Page, t: Translate): Promise<void> {
  await waitForVerdicts(page, t);
  await page
    .getByRole('progressbar')
    .first()
    .waitFor({ state: 'detached', timeout: ANALYSIS_TIMEOUT_MS });
}

export const scenes: Scene[] = [
  { name: 'similar', path: '/similar', prepare: waitForAllGroups },
  {
    name: 'similarAnalyzing',
    path: '/similar',
    prepare: (page, t) =>
      page
        .getByRole('button', { name: t('similar.compare') })
        .first()
        .waitFor(),
  },
  {
    name: 'similarQueued',
    path: '/similar',
    async prepare(page, t) {
      await waitForAllGroups(page, t);
      await page
        .getByRole('button', { name: / · .*\sMB$/ })
        .last()
        .click();
      await page.getByText(t('similar.allResolved')).waitFor();
    },
  },
  {
    name: 'similarRetakes',
    path: '/similar',
    async prepare(page, t) {
      await page.getByRole('tab', { name: t('similar.tabs.retake') }).click();
      await waitForVerdicts(page, t);
    },
  },
  {
    name: 'similarEmpty',
    settings: { access: 'limited' },
    async prepare(page, t) {
      // Before the first sync, the list is empty only because the index is.
      await waitForTiles(page);
      await pressButton(page, t('home.similar'));
      await page.getByRole('tab', { name: t('similar.tabs.retake') }).click();
      await page.getByText(t('similar.empty.retake.title')).waitFor();
    },
  },
  { name: 'duplicates', path: '/duplicates', prepare: waitForVerdicts },
];
