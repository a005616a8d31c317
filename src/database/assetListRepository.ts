import type { AssetRef } from '@/domain/asset';
import { hasOnlyCriteria, type AssetFilter } from '@/domain/assetFilter';
import { buildOutline, findDayBucket, type AssetListOutline } from '@/domain/assetListOutline';
import type { Day } from '@/domain/day';

import { buildAlbumDayCountQuery } from './albums/buildAlbumCondition';
import { ASSET_COLUMNS, toAssetRef, type AssetRow } from './assetRow';
import { buildAssetCondition } from './buildAssetCondition';
import { buildDayCondition } from './buildDayCondition';
import type { SqlExecutor } from './Database';
import { buildPlaceDayCountQuery } from './places/buildPlaceCondition';
import { getCount, getIds } from './queryResults';
import { buildSearchDayCountQuery } from './search/buildSearchCondition';
import { sql, type SqlQuery } from './sql';

export interface IndexRange {
  startIndex: number;
  count: number;
}

export async function getAssetListOutline(
  executor: SqlExecutor,
  filter: AssetFilter,
): Promise<AssetListOutline> {
  if (filter.order === 'largest') {
    const count = await getCount(
      executor,
      sql`SELECT count(*) AS count FROM assets WHERE ${buildAssetCondition(filter)}`,
    );
    return { count, days: [] };
  }
  // Two flat JSON arrays cross the native boundary much faster than thousands of rows or pairs.
  // Oldest first, the only order in which SQLite groups merged search postings without sorting.
  const row = await executor.getFirst<{ days: string; counts: string }>(
    sql`SELECT json_group_array(day) AS days, json_group_array(asset_count) AS counts
      FROM (${buildDayCountQuery(filter)} ORDER BY day)`,
  );
  const days = JSON.parse(row?.days ?? '[]') as Day[];
  const counts = JSON.parse(row?.counts ?? '[]') as number[];
  return buildOutline(days.map((day, index) => [day, counts[index] ?? 0] as const).reverse());
}

/** Selects `day` and `asset_count`, from stored counts or the search index where they suffice. */
function buildDayCountQuery(filter: AssetFilter): SqlQuery {
  const { search, albumId, place } = filter;
  const hasOnlyDaysAnd = (...names: (keyof AssetFilter)[]): boolean =>
    hasOnlyCriteria(filter, ['order', 'fromDay', 'toDay', ...names]);
  if (search && hasOnlyDaysAnd('search')) return buildSearchDayCountQuery(search, filter);
  if (albumId && hasOnlyDaysAnd('albumId')) return buildAlbumDayCountQuery(albumId, filter);
  if (place && hasOnlyDaysAnd('place')) return buildPlaceDayCountQuery(place, filter);
  if (hasOnlyDaysAnd()) {
    return sql`SELECT day, asset_count FROM day_counts
      WHERE ${buildDayCondition(filter)} AND asset_count > 0`;
  }
  return sql`SELECT day, count(*) AS asset_count FROM assets
    WHERE ${buildAssetCondition(filter)} GROUP BY day`;
}

export async function getAssetRange(
  executor: SqlExecutor,
  filter: AssetFilter,
  outline: AssetListOutline,
  range: IndexRange,
): Promise<AssetRef[]> {
  const rows = await executor.getAll<AssetRow>(
    sql`SELECT ${ASSET_COLUMNS} ${buildRangeClauses(filter, outline, range)}`,
  );
  return rows.map(toAssetRef);
}

export function getAssetIdRange(
  executor: SqlExecutor,
  filter: AssetFilter,
  outline: AssetListOutline,
  range: IndexRange,
): Promise<string[]> {
  return getIds(executor, sql`SELECT id ${buildRangeClauses(filter, outline, range)}`);
}

/** Seeks to the day that holds `startIndex`, so that `OFFSET` skips at most one day's assets. */
function buildRangeClauses(
  filter: AssetFilter,
  outline: AssetListOutline,
  { startIndex, count }: IndexRange,
): SqlQuery {
  const firstBucket = findDayBucket(outline, startIndex);
  const lastBucket = findDayBucket(outline, startIndex + count - 1);
  const boundedFilter =
    firstBucket && lastBucket
      ? { ...filter, toDay: firstBucket.day, fromDay: lastBucket.day }
      : filter;
  return sql`FROM assets WHERE ${buildAssetCondition(boundedFilter)} ORDER BY ${buildOrder(filter)}
    LIMIT ${count} OFFSET ${startIndex - (firstBucket?.startIndex ?? 0)}`;
}

function buildOrder(filter: AssetFilter): SqlQuery {
  return filter.order === 'largest'
    ? sql`assets.file_size DESC, assets.row_id DESC`
    : sql`assets.day DESC, assets.created_at DESC, assets.row_id DESC`;
}

/** The first `limit` assets of a list, for covers and short lists. */
export async function getFirstAssets(
  executor: SqlExecutor,
  filter: AssetFilter,
  limit: number,
): Promise<AssetRef[]> {
  return getAssetRange(executor, filter, buildOutline([]), { startIndex: 0, count: limit });
}

export function getAllAssetIds(executor: SqlExecutor, filter: AssetFilter): Promise<string[]> {
  // SQLite reads a negative LIMIT as no limit.
  return getAssetIdRange(executor, filter, buildOutline([]), { startIndex: 0, count: -1 });
}
