import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import { pressButton } from '../pressButton';
import type { Scene } from '../Scene';
import { VIEWER_SAMPLES } from '../viewerSteps';

async function waitForNames(page: Page, t: Translate): Promise<void> {
  await page.getByText(/Berlin|柏林/).waitFor();
  // The row of unknown places is last, and only the shorter list always renders it.
  await showTab(page, t, 'country');
  await page.getByText(/Germany|德国/).waitFor();
  await page.getByText(t('places.unknownReason.naming')).waitFor({ state: 'detached' });
  await showTab(page, t, 'city');
}

async function showTab(page: Page, t: Translate, tab: 'country' | 'city' | 'trip'): Promise<void> {
  await page.getByRole('tab', { name: t(`places.tabs.${tab}`) }).click();
}

/** Drags the only pin with more than 100 assets towards the middle of the map. */
async function centerOnEurope(page: Page): Promise<void> {
  const pin = page.getByTestId('plain-map').getByRole('button').filter({ hasText: /\d{3}/ });
  const box = await pin.boundingBox();
  const viewport = page.viewportSize();
  if (!box || !viewport) throw new Error('The pin of Europe is not visible');
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(viewport.width * 0.49, y, { steps: 5 });
  // Ending slowly prevents a fling.
  await page.mouse.move(viewport.width * 0.49 - 2, y, { steps: 30 });
  await page.mouse.up();
  await page.waitForTimeout(500);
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
      for (let count = 0; count < 2; count++) await pressButton(page, t('places.zoomIn'));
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
    prepare: (page, t) => page.getByText(t('places.permission.notice')).waitFor(),
  },
  {
    name: 'footprintsPermissionReason',
    settings: { platform: 'android' },
    prepare: (page, t) => pressButton(page, t('places.permission.turnOn')),
  },
  {
    name: 'footprintsNoTrips',
    async prepare(page, t) {
      await page.evaluate(async (keptId) => {
        const { photoLibrary } = window.devContext;
        const assetIds = await photoLibrary.listAssetIds();
        photoLibrary.removeAssets(assetIds.filter((assetId) => assetId !== keptId));
      }, VIEWER_SAMPLES.photo);
      await page.getByText(t('places.cityCount', { count: 1 })).waitFor();
      await showTab(page, t, 'trip');
      await page.getByText(t('places.trip.emptyTitle')).waitFor();
    },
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

export const scenes: Scene[] = [
  ...FOOTPRINTS_SCENES.map((scene) => ({ ...scene, path: '/footprints' })),
  {
    name: 'tripGone',
    path: '/trip?fromDay=1999-01-01&toDay=1999-01-03',
    prepare: (page, t) => page.getByText(t('places.trip.goneTitle')).waitFor(),
  },
];
