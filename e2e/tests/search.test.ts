import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { setUpBrowser } from '../setUpBrowser';

/** The sample library is analysed first, newest photos first. */
const ANALYSIS_TIMEOUT_MS = 600_000;

void describe('search', () => {
  const launchApp = setUpBrowser();

  void it('finds a sample photo of a cat from its Chinese name', async () => {
    const { page, warnings } = await launchApp({ path: '/search' });

    await page.getByRole('textbox').fill('猫');
    await page.getByText(/^\d+ results?$/).waitFor({ timeout: ANALYSIS_TIMEOUT_MS });

    assert.equal(await page.getByRole('button', { name: 'Remove Cat' }).count(), 1);
    assert.deepEqual(warnings, []);
  });
});
