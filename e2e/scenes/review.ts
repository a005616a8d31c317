import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { relaunchWithLibrarySize } from '../librarySize';
import { pressButton } from '../pressButton';
import type { Scene } from '../Scene';

async function finishMonth(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('review.decisions.queue'));
  const keepButton = page.getByRole('button', { name: t('review.decisions.keep'), exact: true });
  while (await keepButton.isVisible())
    await keepButton.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
}

export const scenes: Scene[] = [
  {
    name: 'cards',
    path: '/review',
    prepare: (page, t) => pressButton(page, t('review.decisions.keep')),
  },
  {
    name: 'swiping',
    path: '/review',
    async prepare(page) {
      await page.getByText(/\d\s[KM]B/).waitFor();
      await page.mouse.move(220, 280);
      await page.mouse.down();
      await page.mouse.move(110, 290, { steps: 6 });
    },
  },
  { name: 'months', path: '/review', prepare: (page, t) => pressButton(page, t('review.months')) },
  { name: 'summary', path: '/review', prepare: finishMonth },
  {
    name: 'empty',
    path: '/review',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('home.emptyTitle')).last().waitFor();
    },
  },
];
