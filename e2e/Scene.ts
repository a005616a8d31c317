import type { Page } from 'playwright-core';

import type { Translate } from '@/i18n/translator';

import type { AppOptions } from './browser';

/** One screen in one state. Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene extends Pick<AppOptions, 'path' | 'settings'> {
  name: string;
  /** Drives the app to the state, and resolves once the state is visible. */
  prepare(page: Page, t: Translate): Promise<void>;
}
