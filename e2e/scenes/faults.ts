import type { Page } from 'playwright-core';

import type { MessageKey } from '@/i18n/translator';
import { openNodeConnection } from '@test/openNodeConnection';

import { createDatabasePath } from '../../bench/benchLibrary';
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
import { waitForFirstSync } from '../waitForFirstSync';

const TABS = ['albums', 'cleanup', 'footprints', 'discover'] as const;
const RELOAD_SETTLE_DELAY_MS = 6000;

/** Opens a tab for the first time, once the database fails in the given way. */
async function openTabWithFailure(page: Page, title: string, failure: FailureName): Promise<void> {
  await waitForFirstSync(page);
  await changeDevSettings(page, { failures: [failure] });
  await page.getByRole('tab', { name: title }).click();
}

/** The screens that Home opens, by the message that names their button. */
const BUTTON_KEY_BY_SCREEN: Record<string, MessageKey> = {
  review: 'home.progress',
  search: 'home.search',
  recent: 'home.recent',
  similar: 'home.similar',
};

/** Opens a screen from Home, once the database fails in the given way. */
async function openScreenWithFailure(
  page: Page,
  name: string,
  failure: FailureName,
): Promise<void> {
  const button = page.getByRole('button', { name, exact: true });
  await waitForFirstSync(page);
  await button.waitFor();
  await changeDevSettings(page, { failures: [failure] });
  await button.click();
}

/** A change published before the failure reloads the failed queries, which hides their error. */
async function waitForLoadError(page: Page, message: string): Promise<void> {
  await page.waitForTimeout(RELOAD_SETTLE_DELAY_MS);
  await page.getByText(message).last().waitFor();
}

async function openViewerWithFailure(page: Page, failure: FailureName): Promise<void> {
  await waitForFirstSync(page);
  await changeDevSettings(page, { failures: [failure] });
  await page
    .getByTestId(/^tile-/)
    .first()
    .click();
}

async function relaunchWithNewerDatabase(page: Page): Promise<void> {
  const path = createDatabasePath();
  const connection = openNodeConnection(path);
  await connection.execAsync('PRAGMA user_version = 999');
  await connection.closeAsync();
  await page.route(
    ({ pathname }) => pathname === '/index.db',
    (route) => route.fulfill({ path }),
  );
  await page.goto('/?database=/index.db');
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
        await waitForLoadError(page, message);
      },
    },
  ]),
  ...Object.entries(BUTTON_KEY_BY_SCREEN).flatMap(([screen, key]): Scene[] => [
    {
      name: `${screen}Loading`,
      prepare: (page, t) => openScreenWithFailure(page, t(key, { percent: 0 }), 'databaseSlow'),
    },
    {
      name: `${screen}LoadError`,
      async prepare(page, t) {
        await openScreenWithFailure(page, t(key, { percent: 0 }), 'databaseBusy');
        await waitForLoadError(page, t('common.loadErrorTitle'));
      },
    },
  ]),
  { name: 'viewerLoading', prepare: (page) => openViewerWithFailure(page, 'databaseSlow') },
  {
    name: 'viewerLoadError',
    async prepare(page, t) {
      await openViewerWithFailure(page, 'databaseBusy');
      await waitForLoadError(page, t('common.loadErrorTitle'));
    },
  },
  {
    name: 'newerDatabase',
    async prepare(page, t) {
      await relaunchWithNewerDatabase(page);
      await page.getByText(t('common.failure.newerVersion.title'), { exact: true }).waitFor();
    },
  },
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
      await waitForFirstSync(page);
      const assetIds = await getTileIds(page);
      await changeDevSettings(page, { failures: ['diskSpace'] });
      await queueTiles(page, t, assetIds.slice(0, 1));
      await page.getByText(t('common.diskFullError')).first().waitFor();
    },
  },
  {
    name: 'deletedOnFullDisk',
    async prepare(page, t) {
      await waitForFirstSync(page);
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
