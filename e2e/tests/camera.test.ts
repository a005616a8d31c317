import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createTranslator } from '@/i18n/translator';

import { changeDevSettings } from '../browser';
import { getElementCenter } from '../getElementCenter';
import { alignTarget, startCamera } from '../scenes/camera';
import { setUpBrowser } from '../setUpBrowser';

const launchApp = setUpBrowser();
const t = createTranslator('en');

void it('saves an aligned shot uncropped and shows it as the last shot', async () => {
  const { page, warnings } = await launchApp({ path: '/camera' });
  await startCamera(page, t);
  await alignTarget(page, t);

  await page.getByRole('button', { name: t('camera.shutter') }).click();

  await page.getByText(t('camera.outcome.saved')).waitFor();
  const lastShot = page.getByRole('button', { name: t('camera.lastShot') });
  // The media server names a saved photo after the time, in milliseconds.
  await lastShot.locator('img[src*="IMG_1"]').waitFor();
  assert.deepEqual(warnings, []);
});

void it('lowers the exposure to its limit when the sun is dragged down', async () => {
  const { page } = await launchApp({ path: '/camera' });
  await startCamera(page, t);
  const { x, y } = await getElementCenter(page.getByTestId('viewfinder'));
  await page.mouse.click(x, y);
  await page.getByRole('slider').waitFor();

  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 20 });
  await page.mouse.up();

  await page.getByText('−2.0').waitFor();
  assert.equal(await page.getByRole('slider').getAttribute('aria-valuetext'), '−2.0 EV');
});

void it('keeps an unsaved photo across a relaunch, and saves it on retry', async () => {
  const { page } = await launchApp({ path: '/camera', settings: { failures: ['save'] } });
  await startCamera(page, t);
  await page.getByRole('button', { name: t('camera.shutter') }).click();
  const banner = page.getByRole('alert').getByText(t('camera.unsaved', { count: 1 }));
  await banner.waitFor();
  await page.reload();
  await banner.waitFor();
  await changeDevSettings(page, { failures: [] });

  await page.getByRole('button', { name: t('common.retry') }).click();

  await page.getByRole('alert').waitFor({ state: 'detached' });
  assert.equal(await banner.count(), 0);
});
