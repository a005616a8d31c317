import { after, afterEach, before } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchBrowser, openApp, type AppOptions, type AppSession } from './browser';

/** Registers hooks that share one browser within a test file and close each test's pages. */
export function setUpBrowser(): (options?: AppOptions) => Promise<AppSession> {
  let browser: Browser;
  before(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  after(() => browser.close());
  return (options) => openApp(browser, options);
}
