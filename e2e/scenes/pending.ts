import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { answerSystemDialog } from '../browser';
import {
  confirmDeletion,
  getTileIds,
  openConfirmation,
  openPendingScreen,
  queueTiles,
} from '../deletionSteps';
import type { Scene } from '../Scene';

async function openFilledScreen(page: Page, t: Translate): Promise<void> {
  const assetIds = (await getTileIds(page)).slice(0, 8);
  await page.evaluate(
    (ids) => window.devContext.photoLibrary.setFavorite(ids, true),
    assetIds.slice(0, 1),
  );
  await queueTiles(page, t, assetIds);
  await openPendingScreen(page, t, assetIds.length);
  await page.getByRole('button', { name: t('common.undo') }).waitFor({ state: 'hidden' });
}

async function openFilledConfirmation(page: Page, t: Translate): Promise<void> {
  await openFilledScreen(page, t);
  await openConfirmation(page, t);
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    path: '/pending',
    prepare: (page, t) => page.getByText(t('pending.emptyTitle')).waitFor(),
  },
  { name: 'grid', prepare: openFilledScreen },
  { name: 'confirmIos', prepare: openFilledConfirmation },
  { name: 'confirmAndroid', settings: { platform: 'android' }, prepare: openFilledConfirmation },
  {
    name: 'declined',
    async prepare(page, t) {
      await openFilledConfirmation(page, t);
      await confirmDeletion(page, t);
      await answerSystemDialog(page, 'Don’t Allow');
      await page.getByText(t('pending.notDeleted')).first().waitFor();
    },
  },
];
