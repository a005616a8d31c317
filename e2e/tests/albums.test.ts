import assert from 'node:assert/strict';
import { it } from 'node:test';

import { setUpBrowser } from '../setUpBrowser';

const launchApp = setUpBrowser();

void it('creates an album from the open photo and keeps it after a relaunch', async () => {
  const { page, warnings } = await launchApp({ settings: { platform: 'android' } });
  await page
    .getByTestId(/^tile-/)
    .first()
    .click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByText('Add to album').click();
  await page.getByRole('button', { name: 'New album' }).click();
  await page.getByLabel('Album name').fill('夏日旅行');
  await page.getByRole('button', { name: 'Create and move' }).click();
  await page.getByText('1 item moved to “夏日旅行”').first().waitFor();

  await page.goto('/albums');
  await page.getByRole('tab', { name: 'My Albums' }).click();

  await page.getByRole('button', { name: '夏日旅行, 1 item' }).waitFor();
  assert.deepEqual(warnings, []);
});

void it('mounts only the nearby tiles of 1,000 albums', async () => {
  const { page } = await launchApp({ path: '/albums' });
  await page.evaluate(() => {
    const { photoLibrary } = window.devContext;
    photoLibrary.albums.length = 0;
    for (let index = 0; index < 1000; index++) {
      photoLibrary.albums.push({
        id: `${index}`,
        title: `Roll ${index}`,
        origin: 'user',
        assetIds: [],
      });
    }
    photoLibrary.putAssets([]);
  });
  await page.getByRole('tab', { name: 'My Albums' }).click();
  await page.getByText(/^1,005 albums/).waitFor();

  const tileCount = await page.getByRole('button', { name: /^Roll / }).count();

  assert.ok(tileCount > 0 && tileCount < 60, `tileCount is ${tileCount}`);
});
