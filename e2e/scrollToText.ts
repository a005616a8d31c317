import type { Page } from 'playwright-core';

/** Scrolls the first element with exactly this text to the top of its list. */
export function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
