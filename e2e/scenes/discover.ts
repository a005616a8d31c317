import type { Page } from 'playwright-core';

import { changeDevSettings } from '../browser';
import { relaunchWithLibrarySize } from '../librarySize';
import type { Scene } from '../Scene';
import { scrollToText } from '../scrollToText';
import { waitForTiles } from '../waitForTiles';

/** The size stands alone once the first sync has ended. */
function waitForTotalSize(page: Page): Promise<void> {
  return page.getByText(/^[\d.]+\s[MG]B$/).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'statistics',
    path: '/discover',
    prepare: waitForTotalSize,
  },
  {
    name: 'statisticsScrolled',
    path: '/discover',
    async prepare(page, t) {
      await waitForTotalSize(page);
      await scrollToText(page, t('cleanup.byYear'));
    },
  },
  {
    name: 'limitedAccess',
    path: '/discover',
    settings: { access: 'limited' },
    prepare: waitForTotalSize,
  },
  {
    name: 'emptyLibrary',
    path: '/discover',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('home.emptyTitle')).waitFor();
    },
  },
  {
    name: 'settings',
    path: '/settings',
    prepare: (page, t) => page.getByText(t('settings.theme')).waitFor(),
  },
  {
    name: 'privacy',
    path: '/settings',
    prepare: (page, t) => scrollToText(page, t('settings.privacyTitle')),
  },
  {
    name: 'reanalyze',
    path: '/settings',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('settings.reanalyze') }).click();
      await page.getByText(t('settings.reanalyzeTitle')).waitFor();
    },
  },
  {
    name: 'licenses',
    path: '/licenses',
    prepare: (page) => page.getByText('MIT License').waitFor(),
  },
  {
    name: 'licenseTerms',
    path: '/license?id=OFL-1.1',
    prepare: (page) => page.getByText('PREAMBLE').waitFor(),
  },
  {
    name: 'releaseNotes',
    path: '/whats-new',
    prepare: (page, t) => page.getByText(t('discover.whatsNew')).waitFor(),
  },
  {
    name: 'upgradePopup',
    settings: { appVersion: '1.0.0' },
    async prepare(page, t) {
      await waitForTiles(page);
      await changeDevSettings(page, { appVersion: '1.1.0' });
      await page.getByText(t('discover.popupTitle')).waitFor();
    },
  },
];
