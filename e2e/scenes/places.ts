import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import type { Scene } from '../Scene';
import { startTouch } from '../viewerActions';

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

/** Drags the only pin with more than 100 assets to the middle of the map. */
async function centerOnEurope(page: Page): Promise<void> {
  const pin = page.getByTestId('plain-map').getByRole('button').filter({ hasText: /\d{3}/ });
  const box = await pin.boundingBox();
  const viewport = page.viewportSize();
  if (!box || !viewport) throw new Error('The pin of Europe is not visible');
  const y = box.y + box.height / 2;
  const touch = await startTouch(page, { x: box.x + box.width / 2, y });
  await touch.moveTo({ x: viewport.width / 2 - 15, y: y + 10 });
  // Holding still prevents a fling.
  await page.waitForTimeout(500);
  await touch.release();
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
      await centerOnEurope(page);
      for (let count = 0; count < 3; count++) await pressButton(page, t('places.zoomIn'));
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
