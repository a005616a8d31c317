import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import { startSelection } from './startSelection';

/** Selects the tiles of Home's grid that `assetIds` names, and queues them. */
export async function queueTiles(
  page: Page,
  t: Translate,
  assetIds: readonly string[],
): Promise<void> {
  for (const [index, assetId] of assetIds.entries()) {
    const tile = page.getByTestId(`tile-${assetId}`);
    await (index === 0 ? startSelection(tile) : tile.click());
  }
  await page.getByRole('button', { name: t('grid.queue') }).click();
}

/** The assets of the rendered tiles, from the top. */
export async function getTileIds(page: Page): Promise<string[]> {
  const tiles = page.getByTestId(/^tile-/);
  await tiles.first().waitFor();
  const testIds = await tiles.evaluateAll((elements) =>
    elements.map((element) => element.getAttribute('data-testid') ?? ''),
  );
  return testIds.map((testId) => testId.slice('tile-'.length));
}

export function openPendingScreen(page: Page, t: Translate, count: number): Promise<void> {
  return page.getByRole('button', { name: t('home.pending', { count }) }).click();
}

export async function openConfirmation(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('pending.deleteAll') }).click();
  await page.getByRole('button', { name: t('common.notNow') }).waitFor();
}

export function confirmDeletion(page: Page, t: Translate): Promise<void> {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: t('pending.deleteAll') })
    .click();
}
