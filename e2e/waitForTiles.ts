import type { Page } from 'playwright-core';

/** Resolves once the focused screen shows a tile. */
export function waitForTiles(page: Page): Promise<void> {
  return page
    .getByTestId(/^tile-/)
    .filter({ visible: true })
    .first()
    .waitFor();
}
