import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import type { Scene } from '../Scene';

async function waitForNames(page: Page, t: Translate): Promise<void> {
  await page.getByText(/Berlin|柏林/).waitFor();
  await page.getByText(t('places.unknownReason.naming')).waitFor({ state: 'detached' });
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function showTab(page: Page, t: Translate, tab: 'country' | 'trip'): Promise<void> {
  await page.getByRole('tab', { name: t(`places.tabs.${tab}`) }).click();
}

const FOOTPRINTS_SCENES: Scene[] = [
  { name: 'footprints', prepare: waitForNames },
  {
    name: 'footprintsCountries',
    async prepare(page, t) {
      await waitForNames(page, t);
      await showTab(page, t, 'country');
      await pressButton(page, t('places.expandList'));
    },
  },
  {
    name: 'footprintsZoomed',
    async prepare(page, t) {
      await waitForNames(page, t);
      const labels = ['expandList', 'collapseList', 'zoomIn', 'zoomIn'] as const;
      for (const label of labels) {
        await pressButton(page, t(`places.${label}`));
        await page.waitForTimeout(800);
      }
    },
  },
  {
    name: 'footprintsTrips',
    async prepare(page, t) {
      await waitForNames(page, t);
      await showTab(page, t, 'trip');
      await pressButton(page, t('places.expandList'));
    },
  },
  {
    name: 'footprintsTrip',
    async prepare(page, t) {
      await waitForNames(page, t);
      await showTab(page, t, 'trip');
      await page.getByTestId('trip-card').first().click();
      await page.getByRole('heading', { name: t('places.trip.title'), exact: true }).waitFor();
    },
  },
  {
    name: 'footprintsOffline',
    settings: { failures: ['geocoder'] },
    async prepare(page, t) {
      await page.getByText(t('places.unknownReason.failed')).waitFor();
      await changeDevSettings(page, { isOffline: true });
      await page.getByText(t('places.offline')).first().waitFor();
    },
  },
  {
    name: 'footprintsPermission',
    settings: { platform: 'android' },
    prepare: (page, t) => page.getByText(t('places.permission.title')).waitFor(),
  },
  {
    name: 'footprintsEmpty',
    async prepare(page, t) {
      await page.evaluate(async () => {
        const { photoLibrary } = window.devContext;
        photoLibrary.removeAssets(await photoLibrary.listAssetIds());
      });
      await page.getByText(t('places.emptyTitle')).waitFor();
    },
  },
];

export const scenes = FOOTPRINTS_SCENES.map((scene) => ({ ...scene, path: '/footprints' }));
