import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type LaunchOptions, type Page } from 'playwright-core';

import { DEV_SETTINGS_KEY, type DevSettings } from '../dev/devSettings';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 90_000;
/** The first page load waits for Metro to transform the whole app. */
const LOAD_TIMEOUT_MS = 600_000;
const IMAGE_SETTLE_DELAY_MS = 1500;

const SMALL_PHONE = { height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { aspectRatio: 844 / 390, insets: { top: 47, bottom: 34 } };

export interface AppOptions {
  /** A route such as `/pending`. */
  path?: string;
  colorScheme?: 'light' | 'dark';
  locale?: 'en' | 'zh';
  /** In points. The height and the safe-area insets are those of a phone of that width. */
  width?: number;
  /** Applied over full access and a hidden control. */
  settings?: Partial<DevSettings>;
  /** Defaults to the dev server on `PORT`. */
  origin?: string;
  /** Starts a browser with a temporary profile. Incognito storage is very slow for a large database. */
  usesDiskStorage?: boolean;
}

export interface AppSession {
  page: Page;
  /** Console warnings, console errors and uncaught exceptions so far. */
  warnings: string[];
  close(): Promise<void>;
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`PATH contains none of ${CHROMIUM_NAMES.join(', ')}`);
  return { executablePath, args: ['--disable-gpu'], timeout: LOAD_TIMEOUT_MS };
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}

/** Opens the app as a fresh install. `page.reload()` is a relaunch that keeps its data. */
export async function openApp(browser: Browser, options: AppOptions = {}): Promise<AppSession> {
  const { path: route = '/', colorScheme = 'light', locale = 'en', width = 390 } = options;
  const isSmallPhone = width < 360;
  const height = isSmallPhone ? SMALL_PHONE.height : Math.round(width * LARGE_PHONE.aspectRatio);
  const contextOptions = {
    baseURL: options.origin ?? `http://localhost:${process.env.PORT ?? 8081}`,
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme,
    locale: locale === 'zh' ? 'zh-CN' : 'en-US',
  };
  const context = options.usesDiskStorage
    ? await chromium.launchPersistentContext('', { ...getLaunchOptions(), ...contextOptions })
    : await browser.newContext(contextOptions);
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const state = { access: 'all', isControlHidden: true, ...options.settings };
  await context.addInitScript(
    ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    { key: DEV_SETTINGS_KEY, value: JSON.stringify({ state, version: 0 }) },
  );

  const page = await context.newPage();
  const warnings = collectWarnings(page);
  const protocol = await context.newCDPSession(page);
  const { insets } = isSmallPhone ? SMALL_PHONE : LARGE_PHONE;
  await protocol.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(route);
  try {
    await waitForAppStart(page);
  } catch (error) {
    throw new Error(`The app did not start:\n${warnings.join('\n')}`, { cause: error });
  }
  return { page, warnings, close: () => context.close() };
}

export async function waitForAppStart(page: Page): Promise<void> {
  await page.waitForFunction(() => 'devContext' in window);
}

export function changeDevSettings(page: Page, settings: Partial<DevSettings>): Promise<void> {
  return page.evaluate((changes) => void window.devContext.settings.setState(changes), settings);
}

export function answerSystemDialog(page: Page, buttonLabel: string): Promise<void> {
  const dialog = page.getByTestId('system-dialog');
  return dialog.getByRole('button', { name: buttonLabel, exact: true }).click();
}

/** Waits until the visible images have loaded and no more appear. A list mounts them after its query. */
export async function waitForImages(page: Page): Promise<void> {
  let previousCount: number;
  let imageCount = await page.locator('img').count();
  do {
    await page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' &&
        [...document.images].every((image) => {
          const { top, bottom, left, right } = image.getBoundingClientRect();
          return (
            image.complete || bottom <= 0 || top >= innerHeight || right <= 0 || left >= innerWidth
          );
        }),
    );
    await page.waitForTimeout(IMAGE_SETTLE_DELAY_MS);
    previousCount = imageCount;
    imageCount = await page.locator('img').count();
  } while (imageCount > previousCount);
}

function collectWarnings(page: Page): string[] {
  const warnings: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
  });
  page.on('pageerror', (error) => warnings.push(error.stack ?? error.message));
  return warnings;
}
