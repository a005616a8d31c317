import { after, afterEach, before } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchBrowser, openApp, type AppOptions, type AppSession } from './browser';

/** Registers hooks that share one browser within a test file and close each test's pages. */
export function setUpBrowser(): (options?: AppOptions) => Promise<AppSession> {
  let browser: Browser;
  // A session on disk storage has a browser of its own, which would keep the process alive.
  const sessions: AppSession[] = [];
  before(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(sessions.splice(0).map((session) => session.close())));
  after(() => browser.close());
  return async (options) => {
    const session = await openApp(browser, options);
    sessions.push(session);
    return session;
  };
}
