import { sumBy } from 'es-toolkit';

import {
  DERIVED_ALBUMS,
  type Album,
  type AlbumContents,
  type DerivedAlbumId,
} from '@/domain/albums/album';
import type { AssetFilter } from '@/domain/assetFilter';

import { getFirstAssets } from '../assetListRepository';
import { getAssetTotals, getMonthTotals } from '../assetTotalsRepository';
import type { SqlExecutor } from '../Database';
import { sql } from '../sql';

/** The library's albums, newest cover first. Empty ones lead, since they have usually just been created. */
export function getAlbums(executor: SqlExecutor): Promise<Album[]> {
  return executor.getAll<Album>(sql`
    SELECT albums.id, title, origin, asset_count AS assetCount,
      assets.id AS coverAssetId, assets.modified_at AS coverModifiedAt
    FROM albums JOIN album_summaries ON album_id = albums.id
    LEFT JOIN assets ON assets.id = cover_asset_id AND is_accessible
    ORDER BY assets.created_at DESC NULLS FIRST, title, albums.id`);
}

export async function getDerivedAlbums(
  executor: SqlExecutor,
): Promise<(AlbumContents & { id: DerivedAlbumId })[]> {
  const monthTotals = await getMonthTotals(executor);

  async function getContents(filter: AssetFilter): Promise<AlbumContents> {
    const totals = filter.isFavorite
      ? [await getAssetTotals(executor, filter)]
      : monthTotals.filter(({ kind }) => !filter.kind || kind === filter.kind);
    const [cover] = await getFirstAssets(executor, filter, 1);
    return {
      assetCount: sumBy(totals, ({ assetCount }) => assetCount),
      coverAssetId: cover?.id ?? null,
      coverModifiedAt: cover?.modifiedAt ?? null,
    };
  }

  return Promise.all(
    DERIVED_ALBUMS.map(async ({ id, filter }) => ({ id, ...(await getContents(filter)) })),
  );
}

export async function getStaleAlbumIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    sql`SELECT album_id AS id FROM album_summaries WHERE is_stale`,
  );
  return rows.map(({ id }) => id);
}

export async function refreshSummary(executor: SqlExecutor, albumId: string): Promise<void> {
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  await executor.run(sql`
    UPDATE album_summaries SET asset_count = member_count, cover_asset_id = newest_id, is_stale = 0
    FROM (
      SELECT count(*) AS member_count, assets.id AS newest_id, max(created_at)
      FROM album_assets CROSS JOIN assets ON assets.id = asset_id
      WHERE album_id = ${albumId} AND is_accessible)
    WHERE album_id = ${albumId}`);
}
