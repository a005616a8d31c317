import type { Page } from 'playwright-core';

import type { Point } from '@/domain/geometry';

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 2500;

export interface Touch {
  /** Moves each finger to its point in `targets`, in small steps. */
  moveTo(...targets: Point[]): Promise<void>;
  release(): Promise<void>;
}

/** Puts one finger down at each point. Playwright's own touchscreen can only tap. */
export async function startTouch(page: Page, ...points: Point[]): Promise<Touch> {
  const protocol = await page.context().newCDPSession(page);
  await protocol.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: points });
  return {
    async moveTo(...targets) {
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const touchPoints = points.map((start, index) => {
          const { x, y } = targets[index] ?? start;
          const fraction = step / DRAG_STEP_COUNT;
          return { x: start.x + (x - start.x) * fraction, y: start.y + (y - start.y) * fraction };
        });
        await protocol.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    async release() {
      await protocol.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function performSwipe(page: Page, from: Point, to: Point): Promise<void> {
  const touch = await startTouch(page, from);
  await touch.moveTo(to);
  await touch.release();
}

/** Headless Chromium recognises a long-press, and so selects text, only through its touch emulator. */
export async function performLongPress(page: Page, { x, y }: Point): Promise<void> {
  const protocol = await page.context().newCDPSession(page);
  const event = { x: Math.round(x), y: Math.round(y), button: 'left', clickCount: 1 } as const;
  await protocol.send('Emulation.setEmitTouchEventsForMouse', {
    enabled: true,
    configuration: 'mobile',
  });
  await protocol.send('Input.emulateTouchFromMouseEvent', { type: 'mousePressed', ...event });
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await protocol.send('Input.emulateTouchFromMouseEvent', { type: 'mouseReleased', ...event });
}
