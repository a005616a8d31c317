import { changeDevSettings } from '../browser';
import type { Scene } from '../Scene';

/** Matches the skipped count in either language. */
const SKIPPED_COUNT = /items skipped|已跳过 /;

export const scenes: Scene[] = [
  {
    name: 'running',
    path: '/similar',
    prepare: (page, t) => page.getByRole('button', { name: t('analysis.pause') }).waitFor(),
  },
  {
    name: 'paused',
    path: '/similar',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('analysis.pause') }).click();
      await page.getByText(t('analysis.title.paused')).waitFor();
    },
  },
  {
    name: 'stopped',
    path: '/similar',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('analysis.pause') }).waitFor();
      await changeDevSettings(page, { failures: ['diskSpace'] });
      await page.getByText(t('analysis.title.stopped')).waitFor();
    },
  },
  {
    name: 'skipped',
    path: '/similar',
    settings: { failures: ['analysis'] },
    async prepare(page, t) {
      await page.getByText(SKIPPED_COUNT).click();
      await page.getByRole('button', { name: t('common.retry') }).click({ trial: true });
    },
  },
];
