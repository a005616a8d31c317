import type { Page } from 'playwright-core';

import type { MessageKey, Translate } from '@/i18n/translator';

import { answerSystemDialog } from '../browser';
import { getElementCenter } from '../getElementCenter';
import { pressButton } from '../pressButton';
import type { Scene } from '../Scene';

const DARK_SCENE_PATH = '/camera?scene=people,night_sky';
/** The fraction of the preview that one arrow key pans. */
const PAN_STEP_FRACTION = 0.02;
const PAN_AXES = [
  { axis: 'x', decreaseKey: 'ArrowLeft', increaseKey: 'ArrowRight' },
  { axis: 'y', decreaseKey: 'ArrowUp', increaseKey: 'ArrowDown' },
] as const;

/** Allows the camera and waits until the guide shows its dot. */
export async function startCamera(page: Page, t: Translate): Promise<void> {
  await answerSystemDialog(page, 'Allow');
  await page.getByText(t('camera.framing.guiding')).waitFor();
}

/** Pans the dot onto the crosshair with the arrow keys, since a slow drag counts as a long-press. */
export async function alignTarget(page: Page, t: Translate): Promise<void> {
  const viewfinder = page.getByTestId('viewfinder');
  const center = await getElementCenter(viewfinder);
  const size = await viewfinder.evaluate((view) => ({ x: view.clientWidth, y: view.clientHeight }));
  const target = await getElementCenter(page.getByTestId('framing-target'));
  for (const { axis, decreaseKey, increaseKey } of PAN_AXES) {
    const stepCount = Math.round((center[axis] - target[axis]) / size[axis] / PAN_STEP_FRACTION);
    for (let step = 0; step < Math.abs(stepCount); step++) {
      await page.keyboard.press(stepCount < 0 ? decreaseKey : increaseKey);
    }
  }
  await page.getByText(t('camera.framing.aligned'), { exact: true }).waitFor();
}

function waitForMessage(key: MessageKey): Scene['prepare'] {
  return (page, t) => page.getByText(t(key)).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'cameraGuiding',
    path: '/camera',
    async prepare(page, t) {
      await startCamera(page, t);
      await pressButton(page, t('camera.styles.fullBody.name'));
      await page.getByTestId('viewfinder').click({ position: { x: 70, y: 250 } });
      await page.getByRole('slider').waitFor();
    },
  },
  {
    name: 'cameraAligned',
    path: '/camera',
    async prepare(page, t) {
      await startCamera(page, t);
      await alignTarget(page, t);
      await pressButton(page, t('camera.flash.off'));
    },
  },
  {
    name: 'cameraLocked',
    path: DARK_SCENE_PATH,
    async prepare(page, t) {
      await startCamera(page, t);
      await pressButton(page, t('camera.styles.blackOutfit.name'));
      await page.getByTestId('viewfinder').click({ position: { x: 80, y: 150 }, delay: 1200 });
      await page.getByText(t('camera.locked')).waitFor();
    },
  },
  {
    name: 'cameraCropped',
    path: '/camera',
    async prepare(page, t) {
      await startCamera(page, t);
      await pressButton(page, t('camera.switchLens'));
      await pressButton(page, t('camera.styles.halfBody.name'));
      await page.getByText(t('camera.framing.guiding')).waitFor();
      await pressButton(page, t('camera.shutter'));
      await page.getByText(t('camera.outcome.savedCropped')).waitFor();
    },
  },
  {
    name: 'cameraSaveFailed',
    path: DARK_SCENE_PATH,
    settings: { failures: ['save'] },
    async prepare(page, t) {
      await startCamera(page, t);
      await page.keyboard.down('s');
      await pressButton(page, t('camera.shutter'));
      await page
        .getByRole('alert')
        .getByText(t('camera.unsaved', { count: 1 }))
        .waitFor();
    },
  },
  {
    name: 'cameraRetryFailed',
    path: '/camera',
    settings: { failures: ['save'] },
    async prepare(page, t) {
      await startCamera(page, t);
      await pressButton(page, t('camera.shutter'));
      await pressButton(page, t('common.retry'));
      await page.getByRole('button', { name: t('camera.discard.action') }).waitFor();
    },
  },
  {
    name: 'cameraDiscard',
    path: '/camera',
    settings: { failures: ['save'] },
    async prepare(page, t) {
      await startCamera(page, t);
      await pressButton(page, t('camera.shutter'));
      await pressButton(page, t('common.retry'));
      await pressButton(page, t('camera.discard.action'));
      await page.getByText(t('camera.discard.confirm')).waitFor();
    },
  },
  {
    name: 'cameraStarting',
    path: '/camera?scene=slow',
    async prepare(page, t) {
      await answerSystemDialog(page, 'Allow');
      await page.getByText(t('camera.starting')).waitFor();
    },
  },
  {
    name: 'cameraFailed',
    path: '/camera?scene=busy',
    async prepare(page, t) {
      await answerSystemDialog(page, 'Allow');
      await page.getByText(t('camera.failed.title')).waitFor();
    },
  },
  { name: 'cameraAsking', path: '/camera', prepare: waitForMessage('camera.asking.title') },
  {
    name: 'cameraDenied',
    path: '/camera',
    settings: { failures: ['cameraPermission'] },
    prepare: waitForMessage('camera.denied.title'),
  },
  {
    name: 'cameraMissing',
    path: '/camera?scene=missing',
    prepare: waitForMessage('camera.noCamera.title'),
  },
];
