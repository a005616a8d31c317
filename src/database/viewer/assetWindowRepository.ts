import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { AssetRef } from '@/domain/asset';
import { narrowToDays, type AssetFilter } from '@/domain/assetFilter';
import { getDay, type Day } from '@/domain/day';
import type { AssetWindow } from '@/domain/viewer/assetWindow';

import { ASSET_COLUMNS, toAssetRef, type AssetRow } from '../assetRow';
import { buildAssetCondition } from '../buildAssetCondition';
import type { SqlExecutor } from '../Database';
import { joinSql, sql, type SqlQuery } from '../sql';

/** Lists descend by these columns. */
const SORT_COLUMNS = {
  newest: [sql`assets.day`, sql`assets.created_at`, sql`assets.row_id`],
  largest: [sql`assets.file_size`, sql`assets.row_id`],
};

const NEARBY_DAY_COUNT = 60;

/**
 * Up to `radius` assets on each side of `anchorId`, or null when the anchor is gone or inaccessible.
 * Seeks from the anchor's sort key, so it needs neither the anchor's index nor its membership.
 */
export async function getAssetWindow(
  executor: SqlExecutor,
  filter: AssetFilter,
  anchorId: string,
  radius: number,
): Promise<AssetWindow | null> {
  const columns = SORT_COLUMNS[filter.order ?? 'newest'];
  const sortKey = joinSql(columns, ', ');
  const anchorKey = sql`(SELECT ${sortKey} FROM assets WHERE id = ${anchorId})`;

  async function getSide(
    sideFilters: readonly AssetFilter[],
    operator: SqlQuery,
    direction: SqlQuery,
    limit: number,
  ): Promise<AssetRef[]> {
    const order = joinSql(
      columns.map((column) => sql`${column} ${direction}`),
      ', ',
    );
    let rows: AssetRow[] = [];
    for (const sideFilter of sideFilters) {
      rows = await executor.getAll<AssetRow>(sql`
        SELECT ${ASSET_COLUMNS} FROM assets
        WHERE ${buildAssetCondition(sideFilter)} AND (${sortKey}) ${operator} ${anchorKey}
        ORDER BY ${order} LIMIT ${limit}`);
      if (rows.length === limit) break;
    }
    return rows.map(toAssetRef);
  }

  const anchor = await executor.getFirst<AssetRow>(
    sql`SELECT ${ASSET_COLUMNS} FROM assets WHERE id = ${anchorId} AND is_accessible`,
  );
  if (!anchor) return null;
  const { newer, older } = listSideFilters(filter, anchor.day);
  const preceding = await getSide(newer, sql`>`, sql`ASC`, radius);
  const fromAnchor = await getSide(older, sql`<=`, sql`DESC`, radius + 1);
  const following = fromAnchor.filter(({ id }) => id !== anchorId).slice(0, radius);
  return {
    assets: [...preceding.reverse(), toAssetRef(anchor), ...following],
    isAnchorListed: fromAnchor[0]?.id === anchorId,
  };
}

/**
 * The filters to try on each side of `day`, the narrowest first. SQLite seeks by day bounds rather
 * than by the sort key, and a search reads all of its matches between those bounds.
 */
function listSideFilters(filter: AssetFilter, day: Day): Record<'newer' | 'older', AssetFilter[]> {
  if (filter.order === 'largest') return { newer: [filter], older: [filter] };
  const newer = narrowToDays(filter, { fromDay: day });
  const older = narrowToDays(filter, { toDay: day });
  const shiftDay = (dayCount: number): Day => getDay(addDays(parseISO(day), dayCount));
  return {
    newer: [narrowToDays(newer, { toDay: shiftDay(NEARBY_DAY_COUNT) }), newer],
    older: [narrowToDays(older, { fromDay: shiftDay(-NEARBY_DAY_COUNT) }), older],
  };
}
