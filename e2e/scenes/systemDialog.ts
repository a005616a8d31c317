import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'access',
    settings: { access: 'undetermined' },
    async prepare(page) {
      await page.getByRole('button').first().waitFor();
      await page.evaluate(() => void window.devContext.photoLibrary.requestAccess());
      await page.getByTestId('system-dialog').waitFor();
    },
  },
  {
    name: 'deletion',
    async prepare(page) {
      await page.getByRole('button').first().waitFor();
      await page.evaluate(() => void window.devContext.photoLibrary.deleteAssets(['IMG_2001.JPG']));
      await page.getByTestId('system-dialog').waitFor();
    },
  },
  {
    name: 'limitedPicker',
    settings: { access: 'limited', isControlHidden: false },
    async prepare(page) {
      await page.getByRole('button').first().waitFor();
      await page.evaluate(() => void window.devContext.photoLibrary.presentLimitedPicker());
      await page.getByTestId('system-dialog').waitFor();
    },
  },
];
