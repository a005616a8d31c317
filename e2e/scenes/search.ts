import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import type { Scene } from '../Scene';

/** Waits until the sample library is analysed, which the absence of the coverage bar shows. */
async function waitForSearchIndex(page: Page, t: Translate): Promise<void> {
  await page.getByText(t('search.subjectsTitle')).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached', timeout: 300_000 });
}

function defineQueryScene(
  name: string,
  query: string,
  getVisibleText: (t: Translate) => string,
): Scene {
  return {
    name,
    path: '/search',
    async prepare(page, t) {
      await waitForSearchIndex(page, t);
      await page.getByRole('textbox').fill(query);
      await page.getByText(getVisibleText(t), { exact: true }).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'whileAnalyzing',
    path: '/search',
    prepare: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'overview',
    path: '/search',
    async prepare(page, t) {
      await waitForSearchIndex(page, t);
      for (const query of ['猫', 'boarding pass', 'beach']) {
        await page.getByRole('textbox').fill(query);
        await page.getByRole('textbox').press('Enter');
      }
      await page.getByRole('textbox').fill('');
      await page.getByText(t('search.recentTitle')).waitFor();
    },
  },
  defineQueryScene('results', 'mountains s', (t) => t('grid.select')),
  defineQueryScene('noMatches', 'mountian', (t) => t('search.noMatchesTitle')),
  defineQueryScene('noSuggestions', 'qqqq', (t) => t('search.noMatchesMessage')),
  defineQueryScene('tooLong', 'cat '.repeat(60), (t) => t('search.tooLong', { count: 200 })),
];
