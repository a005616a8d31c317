import type { Locator } from 'playwright-core';

import { getCenter, type Point } from '@/domain/geometry';

export async function getElementCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return getCenter(box);
}
