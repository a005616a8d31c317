import type { AssetFilter } from '@/domain/assetFilter';

import { buildAlbumCondition } from './albums/buildAlbumCondition';
import { buildPlaceCondition } from './places/buildPlaceCondition';
import { buildSearchCondition } from './search/buildSearchCondition';
import { joinSql, sql, sqlList, type SqlQuery } from './sql';

const PENDING_IDS = sql`(SELECT asset_id FROM pending_items)`;

/** The `WHERE` condition of a query over `assets`. Its terms match the partial indexes literally. */
export function buildAssetCondition(filter: AssetFilter): SqlQuery {
  const conditions = [sql`assets.is_accessible`];
  if (filter.fromDay) conditions.push(sql`assets.day >= ${filter.fromDay}`);
  if (filter.toDay) conditions.push(sql`assets.day <= ${filter.toDay}`);
  // The unary plus keeps a list ordered by size on the size index.
  const kind = filter.order === 'largest' ? sql`+assets.kind` : sql`assets.kind`;
  if (filter.kind) conditions.push(sql`${kind} = ${filter.kind}`);
  if (filter.isScreenshot === false) conditions.push(sql`assets.kind <> 'screenshot'`);
  if (filter.isFavorite) conditions.push(sql`assets.is_favorite`);
  if (filter.isPending === true) conditions.push(sql`assets.id IN ${PENDING_IDS}`);
  if (filter.isPending === false) conditions.push(sql`assets.id NOT IN ${PENDING_IDS}`);
  if (filter.isReviewed !== undefined)
    conditions.push(sql`assets.is_reviewed = ${filter.isReviewed}`);
  if (filter.order === 'largest') conditions.push(sql`assets.file_size IS NOT NULL`);
  if (filter.minFileSize !== undefined)
    conditions.push(sql`assets.file_size >= ${filter.minFileSize}`);
  if (filter.albumId) conditions.push(buildAlbumCondition(filter.albumId, filter));
  if (filter.ids) conditions.push(sql`assets.id IN ${sqlList(filter.ids)}`);
  if (filter.place) conditions.push(buildPlaceCondition(filter.place, filter));
  if (filter.search) conditions.push(buildSearchCondition(filter.search, filter));
  return joinSql(conditions, ' AND ');
}
