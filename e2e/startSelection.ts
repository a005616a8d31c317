import type { Locator } from 'playwright-core';

/** Holds a tile until the selection bar appears. On a busy machine a timed press can be a tap. */
export async function startSelection(tile: Locator): Promise<void> {
  const page = tile.page();
  await tile.hover();
  await page.mouse.down();
  await page.getByRole('toolbar').waitFor();
  await page.mouse.up();
}
