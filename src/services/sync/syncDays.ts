import { getStoredValue, setStoredValue } from '@/database/storedValueRepository';
import { getAssetDays, setAssetDays } from '@/database/sync/assetIndexRepository';
import { getDay } from '@/domain/day';
import { getTimeZoneKey } from '@/domain/sync/timeZoneKey';

import { PAGE_SIZE, type SyncRun } from './syncRun';

const TIME_ZONE_KEY = 'librarySync.timeZone';

/** Recomputes every asset's day when the time zone has changed, and writes the ones that differ. */
export async function syncDays({ database, changes, scheduler, signal }: SyncRun): Promise<void> {
  const timeZoneKey = getTimeZoneKey();
  if ((await getStoredValue<string>(database, TIME_ZONE_KEY)) === timeZoneKey) return;

  // An interrupted pass leaves days of two zones, and must run again even in the previous zone.
  await setStoredValue(database, TIME_ZONE_KEY, null);
  let rows = await getAssetDays(database, 0, PAGE_SIZE);
  for (let lastRow = rows.at(-1); lastRow; lastRow = rows.at(-1)) {
    const changedRows = rows.flatMap((row) => {
      const day = getDay(row.createdAt);
      return day === row.day ? [] : [{ ...row, day }];
    });
    if ((await setAssetDays(database, changedRows)) > 0) changes.publishThrottled('assets');
    await scheduler.waitForIdle(signal);
    rows = await getAssetDays(database, lastRow.rowId, PAGE_SIZE);
  }
  await setStoredValue(database, TIME_ZONE_KEY, timeZoneKey);
}
