import { answerSystemDialog, changeDevSettings } from '../browser';
import {
  confirmDeletion,
  getTileIds,
  openConfirmation,
  openPendingScreen,
  queueTiles,
} from '../deletionSteps';
import type { Scene } from '../Scene';

/** Opens a tab for the first time once every read fails. */
function defineLoadErrorScene(tab: 'albums' | 'cleanup' | 'footprints' | 'discover'): Scene {
  return {
    name: `${tab}LoadError`,
    async prepare(page, t) {
      await getTileIds(page);
      await changeDevSettings(page, { failures: ['databaseFile'] });
      await page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
      await page
        .getByRole('button', { name: t('common.retry') })
        .last()
        .waitFor();
    },
  };
}

export const scenes: Scene[] = [
  ...(['albums', 'cleanup', 'footprints', 'discover'] as const).map(defineLoadErrorScene),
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
