import type { Page } from 'playwright-core';

import type { FailureName } from '../../dev/devSettings';
import { answerSystemDialog, changeDevSettings } from '../browser';
import {
  confirmDeletion,
  getTileIds,
  openConfirmation,
  openPendingScreen,
  queueTiles,
} from '../deletionSteps';
import type { Scene } from '../Scene';

const TABS = ['albums', 'cleanup', 'footprints', 'discover'] as const;

/** Opens a tab for the first time, once the database fails in the given way. */
async function openTabWithFailure(page: Page, title: string, failure: FailureName): Promise<void> {
  await getTileIds(page);
  await changeDevSettings(page, { failures: [failure] });
  await page.getByRole('tab', { name: title }).click();
}

export const scenes: Scene[] = [
  ...TABS.flatMap((tab): Scene[] => [
    {
      name: `${tab}Loading`,
      prepare: (page, t) => openTabWithFailure(page, t(`common.tabs.${tab}`), 'databaseSlow'),
    },
    {
      name: `${tab}LoadError`,
      async prepare(page, t) {
        await openTabWithFailure(page, t(`common.tabs.${tab}`), 'databaseBusy');
        const message = t(tab === 'cleanup' ? 'discover.summaryError' : 'common.loadErrorTitle');
        await page.getByText(message).last().waitFor();
      },
    },
  ]),
  {
    name: 'diskFull',
    settings: { failures: ['diskSpace'] },
    prepare: (page, t) => page.getByText(t('common.failure.diskFull.title')).waitFor(),
  },
  {
    name: 'damaged',
    settings: { failures: ['databaseFile'] },
    prepare: (page, t) => page.getByText(t('common.failure.damaged.title')).waitFor(),
  },
  {
    name: 'failedSave',
    async prepare(page, t) {
      const assetIds = await getTileIds(page);
      await changeDevSettings(page, { failures: ['diskSpace'] });
      await queueTiles(page, t, assetIds.slice(0, 1));
      await page.getByText(t('common.diskFullError')).first().waitFor();
    },
  },
  {
    name: 'deletedOnFullDisk',
    async prepare(page, t) {
      const assetIds = (await getTileIds(page)).slice(0, 2);
      await queueTiles(page, t, assetIds);
      await openPendingScreen(page, t, assetIds.length);
      await changeDevSettings(page, { failures: ['diskSpace'] });
      await openConfirmation(page, t);
      await confirmDeletion(page, t);
      await answerSystemDialog(page, 'Delete');
      await page.waitForFunction(
        (ids) => !ids.some((id) => window.devContext.photoLibrary.findAsset(id)),
        assetIds,
      );
    },
  },
];
