import { changeDevSettings } from '../browser';
import { getTileIds } from '../deletionSteps';
import type { Scene } from '../Scene';
import { waitForTiles } from '../waitForTiles';

export const scenes: Scene[] = [
  {
    name: 'request',
    settings: { access: 'undetermined' },
    prepare: (page, t) => page.getByText(t('access.title')).waitFor(),
  },
  {
    name: 'denied',
    settings: { access: 'denied' },
    prepare: (page, t) => page.getByText(t('access.deniedTitle')).waitFor(),
  },
  {
    name: 'limited',
    settings: { access: 'limited' },
    prepare: (page) => waitForTiles(page),
  },
  {
    name: 'syncError',
    settings: { failures: ['libraryCalls'] },
    prepare: (page, t) => page.getByText(t('common.loadErrorTitle')).waitFor(),
  },
  {
    name: 'syncErrorBanner',
    async prepare(page, t) {
      await getTileIds(page);
      await changeDevSettings(page, { failures: ['libraryCalls'] });
      await page.evaluate(() => window.devContext.photoLibrary.putAssets([]));
      await page.getByText(t('access.syncError')).waitFor();
    },
  },
  {
    name: 'syncProgress',
    async prepare(page) {
      await waitForTiles(page);
      await page.evaluate(async () => {
        const { photoLibrary } = window.devContext;
        const [templateId = ''] = await photoLibrary.listAssetIds();
        const template = photoLibrary.findAsset(templateId);
        if (!template) throw new Error('The sample library is empty');
        const readDetails = photoLibrary.getAssetDetails.bind(photoLibrary);
        let readCount = 0;
        // Later batches never arrive, which holds the progress still.
        photoLibrary.getAssetDetails = (ids) => {
          readCount += ids.length;
          return readCount < 2000 ? readDetails(ids) : new Promise(() => undefined);
        };
        photoLibrary.putAssets(
          Array.from({ length: 3000 }, (_, index) => ({
            ...template,
            id: `import-${index}`,
            capturedAt: 1e12,
          })),
        );
      });
      await page.getByRole('progressbar', { name: /· [1-9]/ }).waitFor();
    },
  },
];
