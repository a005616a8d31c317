import type { Page } from 'playwright-core';

/** Resolves once Home names a city, which follows the sync of the samples' sizes and locations. */
export function waitForFirstSync(page: Page): Promise<void> {
  return page
    .getByText(/Berlin|柏林/)
    .first()
    .waitFor();
}
