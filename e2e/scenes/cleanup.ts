import { relaunchWithLibrarySize } from '../librarySize';
import type { Scene } from '../Scene';
import { waitForTiles } from '../waitForTiles';

export const scenes: Scene[] = [
  {
    name: 'hub',
    path: '/cleanup',
    async prepare(page, t) {
      await page.getByText(t('cleanup.reclaimable'), { exact: true }).waitFor();
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'hubAnalyzing',
    path: '/cleanup',
    prepare: (page, t) => page.getByRole('button', { name: t('analysis.pause') }).waitFor(),
  },
  {
    name: 'hubEmpty',
    path: '/cleanup',
    settings: { access: 'denied' },
    async prepare(page, t) {
      await relaunchWithLibrarySize(page, 0);
      await page.getByText(t('home.emptyTitle')).waitFor();
    },
  },
  {
    name: 'space',
    path: '/space',
    prepare: (page, t) => page.getByText(t('cleanup.largestTitle')).waitFor(),
  },
  {
    name: 'largeFiles',
    path: '/large-files',
    async prepare(page, t) {
      await waitForTiles(page);
      await page.getByRole('button', { name: t('grid.select'), exact: true }).click();
      await page
        .getByTestId(/^tile-/)
        .filter({ visible: true })
        .nth(1)
        .click();
    },
  },
  {
    name: 'noLargeFiles',
    path: '/large-files',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('common.kinds.screenshot'), exact: true }).click();
      await page.getByText(t('cleanup.noLargeFilesTitle')).waitFor();
    },
  },
  { name: 'screenshots', path: '/screenshots', prepare: waitForTiles },
];
