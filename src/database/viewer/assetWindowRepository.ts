import type { AssetRef } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';
import type { Day } from '@/domain/day';
import type { AssetWindow } from '@/domain/viewer/assetWindow';

import { getFirstAssets } from '../assetListRepository';
import { ASSET_COLUMNS, toAssetRef, type AssetRow } from '../assetRow';
import { buildAssetCondition } from '../buildAssetCondition';
import type { SqlExecutor } from '../Database';
import { joinSql, sql, type SqlQuery } from '../sql';

/** Lists descend by these columns. */
const SORT_COLUMNS = {
  newest: [sql`assets.day`, sql`assets.created_at`, sql`assets.row_id`],
  largest: [sql`assets.file_size`, sql`assets.row_id`],
};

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
    sideFilter: AssetFilter,
    operator: SqlQuery,
    direction: SqlQuery,
    limit: number,
  ): Promise<AssetRef[]> {
    const order = joinSql(
      columns.map((column) => sql`${column} ${direction}`),
      ', ',
    );
    const rows = await executor.getAll<AssetRow>(sql`
      SELECT ${ASSET_COLUMNS} FROM assets
      WHERE ${buildAssetCondition(sideFilter)} AND (${sortKey}) ${operator} ${anchorKey}
      ORDER BY ${order} LIMIT ${limit}`);
    return rows.map(toAssetRef);
  }

  const [anchor] = await getFirstAssets(executor, { ids: [anchorId] }, 1);
  if (!anchor) return null;
  const { newer, older } = splitDayRange(filter, anchor.day);
  const preceding = await getSide(newer, sql`>`, sql`ASC`, radius);
  const fromAnchor = await getSide(older, sql`<=`, sql`DESC`, radius + 1);
  const following = fromAnchor.filter(({ id }) => id !== anchorId).slice(0, radius);
  return {
    assets: [...preceding.reverse(), anchor, ...following],
    isAnchorListed: fromAnchor[0]?.id === anchorId,
  };
}

/** SQLite seeks by a filter's day bounds rather than by the sort key, so they have to start at `day`. */
function splitDayRange(filter: AssetFilter, day: Day): { newer: AssetFilter; older: AssetFilter } {
  if (filter.order === 'largest') return { newer: filter, older: filter };
  const { fromDay, toDay } = filter;
  return {
    newer: fromDay && fromDay < day ? { ...filter, fromDay: day } : filter,
    older: toDay && toDay > day ? { ...filter, toDay: day } : filter,
  };
}
