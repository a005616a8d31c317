import { sumTotals, type AssetTotals, type MonthTotals } from '@/domain/asset';
import { hasOnlyCriteria, type AssetFilter } from '@/domain/assetFilter';

import { buildAssetCondition } from './buildAssetCondition';
import type { SqlExecutor } from './Database';
import { sql } from './sql';

/** One row per month and kind that has assets, newest month first. */
export function getMonthTotals(executor: SqlExecutor): Promise<MonthTotals[]> {
  return executor.getAll<MonthTotals>(sql`
    SELECT month, kind, asset_count AS assetCount, byte_count AS byteCount,
      unsized_count AS unsizedCount, reviewed_count AS reviewedCount
    FROM month_totals WHERE asset_count > 0 ORDER BY month DESC`);
}

export function getLibraryTotals(executor: SqlExecutor): Promise<AssetTotals> {
  return getAssetTotals(executor, {});
}

/** Visits every matching asset, unless `filter` names at most a kind. */
export async function getAssetTotals(
  executor: SqlExecutor,
  filter: AssetFilter,
): Promise<AssetTotals> {
  const query = hasOnlyCriteria(filter, ['kind'])
    ? sql`SELECT total(asset_count) AS assetCount, total(byte_count) AS byteCount,
        total(unsized_count) AS unsizedCount, total(reviewed_count) AS reviewedCount
      FROM month_totals WHERE kind = ifnull(${filter.kind ?? null}, kind)`
    : sql`SELECT count(*) AS assetCount, total(file_size) AS byteCount,
        total(file_size IS NULL) AS unsizedCount, total(is_reviewed) AS reviewedCount
      FROM assets WHERE ${buildAssetCondition(filter)}`;
  return sumTotals(await executor.getAll<AssetTotals>(query));
}
