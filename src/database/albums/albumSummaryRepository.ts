import {
  DERIVED_ALBUMS,
  type Album,
  type AlbumContents,
  type DerivedAlbumId,
} from '@/domain/albums/album';
import type { AssetFilter } from '@/domain/assetFilter';

import { getFirstAssets } from '../assetListRepository';
import { getAssetTotals } from '../assetTotalsRepository';
import type { SqlExecutor } from '../Database';
import { sql } from '../sql';

/** The library's albums, newest cover first. Empty ones lead, since they have usually just been created. */
export function getAlbums(executor: SqlExecutor): Promise<Album[]> {
  return executor.getAll<Album>(sql`
    SELECT albums.id, title, origin, assets.id AS coverAssetId, assets.modified_at AS coverModifiedAt,
      (SELECT total(asset_count) FROM album_day_counts WHERE album_id = albums.id) AS assetCount
    FROM albums LEFT JOIN assets ON assets.row_id = (
      SELECT row_id FROM assets AS member
      WHERE is_accessible
        AND day = (SELECT max(day) FROM album_day_counts WHERE album_id = albums.id AND asset_count > 0)
        AND EXISTS (SELECT 1 FROM album_assets WHERE album_id = albums.id AND asset_id = +member.id)
      ORDER BY created_at DESC LIMIT 1)
    ORDER BY assets.created_at DESC NULLS FIRST, title, albums.id`);
}

export async function getDerivedAlbums(
  executor: SqlExecutor,
): Promise<(AlbumContents & { id: DerivedAlbumId })[]> {
  async function getContents(filter: AssetFilter): Promise<AlbumContents> {
    const { assetCount } = await getAssetTotals(executor, filter);
    const [cover] = await getFirstAssets(executor, filter, 1);
    return {
      assetCount,
      coverAssetId: cover?.id ?? null,
      coverModifiedAt: cover?.modifiedAt ?? null,
    };
  }

  return Promise.all(
    DERIVED_ALBUMS.map(async ({ id, filter }) => ({ id, ...(await getContents(filter)) })),
  );
}
