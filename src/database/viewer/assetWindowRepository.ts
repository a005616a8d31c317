import type { AssetRef } from '@/domain/asset';
import type { AssetFilter } from '@/domain/assetFilter';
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
      WHERE ${buildAssetCondition(filter)} AND (${sortKey}) ${operator} ${anchorKey}
      ORDER BY ${order} LIMIT ${limit}`);
    return rows.map(toAssetRef);
  }

  const [anchor] = await getFirstAssets(executor, { ids: [anchorId] }, 1);
  if (!anchor) return null;
  const preceding = await getSide(sql`>`, sql`ASC`, radius);
  const fromAnchor = await getSide(sql`<=`, sql`DESC`, radius + 1);
  const following = fromAnchor.filter(({ id }) => id !== anchorId).slice(0, radius);
  return {
    assets: [...preceding.reverse(), anchor, ...following],
    isAnchorListed: fromAnchor[0]?.id === anchorId,
  };
}
