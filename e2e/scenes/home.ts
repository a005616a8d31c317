import { relaunchWithLibrarySize } from '../librarySize';
import type { Scene } from '../Scene';
import { startSelection } from '../startSelection';
import { waitForFirstSync } from '../waitForFirstSync';
import { waitForTiles } from '../waitForTiles';

const MODES = ['year', 'month', 'day', 'journal', 'expanded'] as const;

export const scenes: Scene[] = [
  ...MODES.map((mode): Scene => ({
    name: mode,
    async prepare(page, t) {
      await waitForFirstSync(page);
      await page.getByRole('tab', { name: t(`home.modes.${mode}`), exact: true }).click();
      await page.waitForTimeout(2000);
    },
  })),
  {
    name: 'selection',
    async prepare(page) {
      await waitForFirstSync(page);
      const tiles = page.getByTestId(/^tile-/);
      await startSelection(tiles.nth(1));
      await tiles.nth(3).click();
    },
  },
  {
    name: 'journalSelection',
    async prepare(page, t) {
      await waitForFirstSync(page);
      await page.getByRole('tab', { name: t('home.modes.journal') }).click();
      await startSelection(page.getByTestId(/^tile-/).nth(1));
    },
  },
  {
    name: 'empty',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('home.emptyTitle')).waitFor();
    },
  },
  {
    name: 'queued',
    async prepare(page, t) {
      await waitForFirstSync(page);
      await startSelection(page.getByTestId(/^tile-/).nth(1));
      await page.getByRole('button', { name: t('grid.queue') }).click();
      await page.getByTestId('pending-badge').waitFor();
    },
  },
  {
    name: 'scrubber',
    async prepare(page) {
      await page
        .getByTestId(/^tile-/)
        .first()
        .hover();
      // The handle hides once the list rests, so the list keeps moving by a point at a time.
      await page.evaluate(() =>
        document.addEventListener(
          'scroll',
          ({ target }) => setInterval(() => (target as Element).scrollBy(0, 1), 500),
          { capture: true, once: true },
        ),
      );
      await page.mouse.wheel(0, 3000);
    },
  },
  {
    name: 'recent',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('home.recent') }).click();
      await waitForTiles(page);
    },
  },
  {
    name: 'notFound',
    path: '/missing',
    prepare: (page, t) => page.getByText(t('common.notFoundTitle')).waitFor(),
  },
];
