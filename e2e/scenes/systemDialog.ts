import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'limitedPicker',
    settings: { access: 'limited', isControlHidden: false },
    async prepare(page) {
      await page.evaluate(() => void window.devContext.photoLibrary.presentLimitedPicker());
      await page.getByTestId('system-dialog').waitFor();
    },
  },
];
