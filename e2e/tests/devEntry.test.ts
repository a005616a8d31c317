import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Page } from 'playwright-core';

import { createTranslator } from '@/i18n/translator';

import { answerSystemDialog, changeDevSettings, waitForAppStart } from '../browser';
import { setUpBrowser } from '../setUpBrowser';

const SAMPLE_ID = 'IMG_2001.JPG';

async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForAppStart(page);
}

function requestDeletion(page: Page): Promise<string> {
  return page.evaluate(
    (id) =>
      window.devContext.photoLibrary.deleteAssets([id]).then(
        () => 'resolved',
        () => 'rejected',
      ),
    SAMPLE_ID,
  );
}

function hasSample(page: Page): Promise<boolean> {
  return page.evaluate((id) => Boolean(window.devContext.photoLibrary.findAsset(id)), SAMPLE_ID);
}

void describe('the photo library stand-in', () => {
  const launchApp = setUpBrowser();

  void it('keeps an approved deletion after a relaunch', async () => {
    const { page } = await launchApp();

    await Promise.all([requestDeletion(page), answerSystemDialog(page, 'Delete')]);
    await relaunchApp(page);

    assert.equal(await hasSample(page), false);
  });

  void it('rejects a deletion that is declined', async () => {
    const { page } = await launchApp();

    const [outcome] = await Promise.all([
      requestDeletion(page),
      answerSystemDialog(page, 'Don’t Allow'),
    ]);

    assert.equal(outcome, 'rejected');
    assert.equal(await hasSample(page), true);
  });

  void it('erases the edits that were made to another library', async () => {
    const { page } = await launchApp();
    await Promise.all([requestDeletion(page), answerSystemDialog(page, 'Delete')]);

    await page.evaluate(() => localStorage.setItem('dev.libraryId', 'another'));
    await relaunchApp(page);

    assert.equal(await hasSample(page), true);
  });

  void it('erases the database that indexed another library', async () => {
    const { page } = await launchApp();
    await page.getByText('Today').waitFor();
    await changeDevSettings(page, { failures: ['libraryCalls'] });

    await page.evaluate(() => localStorage.setItem('dev.libraryId', 'another'));
    await relaunchApp(page);
    await page.getByText(createTranslator('en')('common.loadErrorTitle')).waitFor();

    assert.equal(await page.getByText('Today').count(), 0);
  });

  void it('exposes only the selected assets under limited access', async () => {
    const { page } = await launchApp();

    await changeDevSettings(page, { access: 'limited' });

    assert.equal(await page.evaluate(() => window.devContext.photoLibrary.countAssets()), 12);
  });
});
