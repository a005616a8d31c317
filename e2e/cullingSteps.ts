import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

/** Matches the start button in either language. */
const START_TITLE = /^(Analyze|分析) \d/;

export function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function startRun(page: Page): Promise<void> {
  return pressFirstButton(page, START_TITLE);
}

/** The day before the newest sample day has a burst with faces. */
export async function openBurstResults(page: Page, t: Translate): Promise<void> {
  await pressFirstButton(page, t('culling.previous'));
  await page.getByText(t('common.yesterday')).waitFor();
  await startRun(page);
  await page.getByRole('button', { name: t('similar.compare') }).waitFor();
}

export async function openCompare(page: Page, t: Translate): Promise<void> {
  await openBurstResults(page, t);
  await pressFirstButton(page, t('similar.compare'));
  await page.getByRole('button', { name: t('culling.compare.faces') }).waitFor();
}
