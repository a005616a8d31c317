import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import { relaunchWithLibrarySize } from '../librarySize';
import { pressButton } from '../pressButton';
import type { Scene } from '../Scene';

const RECENTS_PATH = '/album?id=recents';

function pressTopmostButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

function waitForPicture(page: Page): Promise<void> {
  return page.locator('img').filter({ visible: true }).first().waitFor();
}

async function showUserAlbums(page: Page, t: Translate): Promise<void> {
  await waitForPicture(page);
  await page.getByRole('tab', { name: t('albums.origins.user') }).click();
}

async function openAlbumSheet(page: Page, t: Translate): Promise<void> {
  const tiles = page.getByTestId(/^tile-/);
  await pressButton(page, t('grid.select'));
  await tiles.nth(1).click();
  await tiles.nth(2).click();
  await pressTopmostButton(page, t('grid.addToAlbum'));
  await page.getByRole('dialog').waitFor();
}

async function submitTitle(page: Page, t: Translate, title: string): Promise<void> {
  await pressTopmostButton(page, t('albums.newAlbum'));
  await page.getByLabel(t('albums.titleLabel')).fill(title);
  await page.keyboard.press('Enter');
}

const TAB_SCENES: Scene[] = [
  { name: 'albumsSystem', prepare: waitForPicture },
  {
    name: 'albumsEmptyLibrary',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('albums.derived.videos')).waitFor();
    },
  },
  {
    name: 'albumsUser',
    async prepare(page, t) {
      await showUserAlbums(page, t);
      await page.getByText('Iceland').waitFor();
    },
  },
  {
    name: 'albumsSearch',
    async prepare(page, t) {
      await page.getByLabel(t('albums.search')).fill('AL');
      await page.getByText('Alps').waitFor();
    },
  },
  {
    name: 'albumsNoMatches',
    async prepare(page, t) {
      await page.getByLabel(t('albums.search')).fill('zzz');
      await page.getByText(t('albums.noMatchesTitle')).waitFor();
    },
  },
  { name: 'albumsLimited', settings: { access: 'limited' }, prepare: showUserAlbums },
  {
    name: 'albumsSyncFailure',
    async prepare(page, t) {
      await showUserAlbums(page, t);
      await page.getByText('Iceland').waitFor();
      await changeDevSettings(page, { failures: ['libraryCalls'] });
      await page.evaluate(() => window.devContext.photoLibrary.putAssets([]));
      await page.getByText(t('albums.syncFailed')).waitFor();
    },
  },
  {
    name: 'albumsEmpty',
    async prepare(page, t) {
      await showUserAlbums(page, t);
      await page.evaluate(() => {
        window.devContext.photoLibrary.albums.length = 0;
        window.devContext.photoLibrary.putAssets([]);
      });
      await page.getByText(t('albums.emptyTitle')).waitFor();
    },
  },
  ...(['ios', 'android'] as const).map((platform): Scene => ({
    name: `newAlbum-${platform}`,
    settings: { platform },
    prepare: (page, t) => pressTopmostButton(page, t('albums.newAlbum')),
  })),
  {
    name: 'albumEmpty',
    async prepare(page, t) {
      await submitTitle(page, t, '夏日旅行');
      await pressTopmostButton(page, /^夏日旅行/);
      await page.getByText(t('albums.emptyAlbumTitle')).waitFor();
    },
  },
  {
    name: 'albumChoosePhotos',
    async prepare(page, t) {
      await submitTitle(page, t, '夏日旅行');
      await pressTopmostButton(page, /^夏日旅行/);
      await pressTopmostButton(page, t('albums.choosePhotos'));
      await page
        .getByTestId(/^tile-/)
        .first()
        .click();
    },
  },
  ...(['grid', 'list', 'journal'] as const).map((mode): Scene => ({
    name: `album-${mode}`,
    async prepare(page, t) {
      await showUserAlbums(page, t);
      await pressTopmostButton(page, /^Iceland/);
      await page.getByRole('tab', { name: t(`albums.displayModes.${mode}`) }).click();
      await waitForPicture(page);
    },
  })),
];

export const scenes: Scene[] = [
  ...TAB_SCENES.map((scene) => ({ ...scene, path: '/albums' })),
  ...(['videos', 'favorites'] as const).map((id): Scene => ({
    name: `systemAlbumEmpty-${id}`,
    path: `/album?id=${id}`,
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('albums.emptyAlbumTitle')).waitFor();
    },
  })),
  {
    name: 'albumMissing',
    path: '/album?id=missing',
    prepare: (page, t) => page.getByText(t('albums.missingTitle')).waitFor(),
  },
  {
    name: 'albumLimited',
    path: '/album?id=hidden',
    settings: { access: 'limited' },
    prepare: (page, t) => page.getByText(t('albums.limitedTitle')).waitFor(),
  },
  {
    name: 'albumPicker',
    path: RECENTS_PATH,
    async prepare(page, t) {
      await openAlbumSheet(page, t);
      await page.getByText(t('common.itemCount', { count: 25 })).waitFor();
    },
  },
  {
    name: 'albumPickerLimited',
    path: RECENTS_PATH,
    settings: { access: 'limited' },
    prepare: openAlbumSheet,
  },
  {
    name: 'albumMove',
    path: RECENTS_PATH,
    settings: { platform: 'android' },
    async prepare(page, t) {
      await openAlbumSheet(page, t);
      await pressTopmostButton(page, /Iceland/);
    },
  },
  {
    name: 'albumTitleError',
    path: RECENTS_PATH,
    settings: { platform: 'android' },
    async prepare(page, t) {
      await openAlbumSheet(page, t);
      await submitTitle(page, t, 'Mum’s 60th!');
    },
  },
];
