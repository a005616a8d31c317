import assert from 'node:assert/strict';
import { it } from 'node:test';

import type { Page } from 'playwright-core';

import { setUpBrowser } from '../setUpBrowser';

const launchApp = setUpBrowser();

async function dragCard(page: Page, deltaX: number, deltaY: number): Promise<void> {
  await page.getByText(/\d\s[KM]B/).waitFor();
  await page.mouse.move(195, 420);
  await page.mouse.down();
  await page.mouse.move(195 + deltaX, 420 + deltaY, { steps: 6 });
  await page.mouse.up();
}

void it('queues the photo that is dragged to the left', async () => {
  const { page, warnings } = await launchApp({ path: '/review' });

  await dragCard(page, -150, 0);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('pending-badge').first().waitFor();
  assert.deepEqual(warnings, []);
});
