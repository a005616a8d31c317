import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import type { Scene } from '../Scene';

/** Resolves once the first group has its verdicts. */
function waitForVerdicts(page: Page, t: Translate): Promise<void> {
  return page
    .getByRole('button', { name: t('similar.keepAll') })
    .first()
    .waitFor();
}

export const scenes: Scene[] = [
  { name: 'similar', path: '/similar', prepare: waitForVerdicts },
  {
    name: 'similarAnalyzing',
    path: '/similar',
    prepare: (page, t) => page.getByText(t('similar.stillChecking')).first().waitFor(),
  },
  {
    name: 'similarQueued',
    path: '/similar',
    async prepare(page, t) {
      await waitForVerdicts(page, t);
      await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
      await page
        .getByRole('button', { name: / · .* MB$/ })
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
    path: '/similar',
    settings: { access: 'limited' },
    async prepare(page, t) {
      await page.getByRole('tab', { name: t('similar.tabs.retake') }).click();
      await page.getByText(t('similar.empty.retake.title')).waitFor();
    },
  },
  { name: 'duplicates', path: '/duplicates', prepare: waitForVerdicts },
];
