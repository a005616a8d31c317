import { runInThisContext } from 'node:vm';

import { getAssetListOutline } from '@/database/assetListRepository';
import { buildAsset } from '@test/builders';
import { countAssetWrites, getIndexedAssets } from '@test/indexQueries';
import { openSyncedContext } from '@test/openSyncedContext';

// Jest hands tests a copy of process.env, and only a write to the real one changes the zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const EVENING_PHOTO = buildAsset({ capturedAt: Date.parse('2026-05-01T20:00Z') });
const MORNING_PHOTO = buildAsset({ capturedAt: Date.parse('2026-05-01T08:00Z') });

afterEach(() => {
  env.TZ = initialTimeZone;
});

describe('days', () => {
  it('follow daylight saving time', async () => {
    env.TZ = 'Europe/London';
    const times = ['2026-07-01T23:30Z', '2026-01-01T23:30Z'];

    const context = await openSyncedContext({
      assets: times.map((time) => buildAsset({ capturedAt: Date.parse(time) })),
    });

    expect(await getIndexedAssets(context)).toMatchObject([
      { day: '2026-07-02' },
      { day: '2026-01-01' },
    ]);
  });

  it('are recomputed, with their counts, when the time zone changes', async () => {
    env.TZ = 'Europe/London';
    const context = await openSyncedContext({ assets: [EVENING_PHOTO, MORNING_PHOTO] });

    env.TZ = 'Asia/Shanghai';
    await context.librarySync.requestSync();

    expect((await getAssetListOutline(context.database, {})).days).toMatchObject([
      { day: '2026-05-02', count: 1 },
      { day: '2026-05-01', count: 1 },
    ]);
  });

  it('are rewritten only where the new time zone changes them', async () => {
    env.TZ = 'Europe/London';
    const context = await openSyncedContext({ assets: [EVENING_PHOTO, MORNING_PHOTO] });

    env.TZ = 'Asia/Shanghai';

    expect(await countAssetWrites(context, context.librarySync.requestSync)).toBe(1);
  });
});
