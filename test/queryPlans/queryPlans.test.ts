// The app never runs ANALYZE, so a plan does not depend on the size of the library.
import { getAssetListOutline, getAssetRange } from '@/database/assetListRepository';
import type { SqlExecutor } from '@/database/Database';
import { getGroupIds, getGroups } from '@/database/groups/groupListRepository';
import { sql } from '@/database/sql';
import { getAssetWindow } from '@/database/viewer/assetWindowRepository';
import type { AssetFilter } from '@/domain/assetFilter';
import { buildOutline } from '@/domain/assetListOutline';
import { getLargeFileFilter } from '@/domain/cleanup/cleanupFilters';
import { getDayRange } from '@/domain/day';
import { resolveSearchQuery } from '@/services/search/resolveSearchQuery';
import { buildAsset } from '@test/builders';
import { openSyncedContext } from '@test/openSyncedContext';

import { explainQueries, findFullScans, findTemporarySorts } from './explainQueries';

const ASSET_ID = 'anchor';
const OUTLINE = buildOutline([
  ['2026-05-02', 100],
  ['2026-05-01', 100],
]);

const PAGE = { startIndex: 60, count: 60 };

let database: SqlExecutor;

beforeAll(async () => {
  ({ database } = await openSyncedContext({ assets: [buildAsset({ id: ASSET_ID })] }));
});

/** The plans of a list's outline, of one page, and of the viewer's window. */
function explainList(filter: AssetFilter): Promise<string[]> {
  return explainQueries(database, async (executor) => {
    const outline = await getAssetListOutline(executor, filter);
    await getAssetRange(executor, filter, filter.order === 'largest' ? outline : OUTLINE, PAGE);
    await getAssetWindow(executor, filter, ASSET_ID, 20);
  });
}

async function explainSearch(query: string): Promise<string[]> {
  return explainList((await resolveSearchQuery(database, query)).filter);
}

function findSlowSteps(steps: readonly string[]): string[] {
  return [...findFullScans(steps), ...findTemporarySorts(steps)];
}

describe('scrolling and paging', () => {
  it.each<[string, AssetFilter]>([
    ['the timeline', {}],
    ['one month', getDayRange('2026-05')],
    ['screenshots', { kind: 'screenshot' }],
    ['large files', getLargeFileFilter(20)],
    ['large videos', getLargeFileFilter(20, 'video')],
    ['an album', { albumId: 'album' }],
    ['a city', { place: { kind: 'city', countryCode: 'FR', city: 'Paris' } }],
    ['a map pin', { place: { kind: 'area', rectangles: [[2, 48, 3, 49]] } }],
  ])('reads %s with no full scan and no sort', async (_name, filter) => {
    expect(findSlowSteps(await explainList(filter))).toEqual([]);
  });

  it('seeks to the days of a page instead of skipping the assets before it', async () => {
    const steps = await explainQueries(database, (executor) =>
      getAssetRange(executor, {}, OUTLINE, PAGE),
    );

    expect(steps).toContain('SEARCH assets USING INDEX assets_by_day (day>? AND day<?)');
  });

  it('scans only the index of favourites for the favourites', async () => {
    expect(findSlowSteps(await explainList({ isFavorite: true }))).toEqual([
      'SCAN assets USING COVERING INDEX favorite_assets_by_day',
    ]);
  });

  it('reads the pending list with no full scan', async () => {
    expect(findFullScans(await explainList({ isPending: true }))).toEqual([]);
  });

  it('reads a page of groups with no full scan and no sort', async () => {
    const steps = await explainQueries(database, async (executor) => {
      await getGroupIds(executor, 'similar', { isResolved: false, limit: 20 });
      await getGroups(executor, ['similar:anchor']);
    });

    expect(findSlowSteps(steps)).toEqual([]);
  });
});

describe('search', () => {
  it.each(['dog', '猫', 'France'])('finds "%s" with no full scan and no sort', async (query) => {
    expect(findSlowSteps(await explainSearch(query))).toEqual([]);
  });

  // These combine the postings of many terms, and so sort their own matches.
  it.each(['invoi', 'dog beach', 'video 2026', 'last week', 'dog summer', 'favorite 中关村'])(
    'finds "%s" with no full scan',
    async (query) => {
      expect(findFullScans(await explainSearch(query))).toEqual([]);
    },
  );

  it('seeks to the documents of a page for a broad prefix', async () => {
    const steps = await explainList({ search: { type: 'documentPrefix', prefix: 'w:th' } });

    expect(findFullScans(steps)).toEqual([]);
  });
});

describe('the checks themselves', () => {
  it('report a query that no index serves', async () => {
    const steps = await explainQueries(database, (executor) =>
      executor.getAll(sql`SELECT id FROM assets ORDER BY filename`),
    );

    expect(findSlowSteps(steps)).toEqual(['SCAN assets', 'USE TEMP B-TREE FOR ORDER BY']);
  });
});
