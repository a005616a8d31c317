import { subDays } from 'date-fns/subDays';

import type { AssetKind } from '../asset';
import type { AssetFilter } from '../assetFilter';
import { getDay } from '../day';

const BYTES_PER_MEGABYTE = 1_000_000;

export const LARGE_FILE_THRESHOLDS_MB = [10, 20, 50, 100] as const;
export const DEFAULT_LARGE_FILE_THRESHOLD_MB = 20;
export const OLD_SCREENSHOT_AGE_DAYS = 30;

export function getLargeFileFilter(thresholdMb: number, kind?: AssetKind): AssetFilter {
  return { order: 'largest', minFileSize: thresholdMb * BYTES_PER_MEGABYTE, kind };
}

export function getOldScreenshotFilter(now: number): AssetFilter {
  return { kind: 'screenshot', toDay: getDay(subDays(now, OLD_SCREENSHOT_AGE_DAYS + 1)) };
}
