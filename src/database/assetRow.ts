import type { AssetRef } from '@/domain/asset';

import { sql } from './sql';

type FlagName = 'hasCaptureTime' | 'isScreenshot' | 'isFavorite' | 'isPending';

export type AssetRow = Omit<AssetRef, FlagName> & Record<FlagName, number>;

/** The select list that yields an `AssetRow` from a query over `assets`. */
export const ASSET_COLUMNS = sql`
  assets.id, assets.filename, assets.media_type AS mediaType, assets.kind,
  assets.created_at AS createdAt, assets.has_capture_time AS hasCaptureTime,
  assets.modified_at AS modifiedAt, assets.day, assets.file_size AS fileSize,
  assets.width, assets.height, assets.duration, assets.lat, assets.lon, assets.geo_key AS geoKey,
  assets.is_screenshot AS isScreenshot, assets.is_favorite AS isFavorite,
  EXISTS (SELECT 1 FROM pending_items WHERE asset_id = assets.id) AS isPending`;

export function toAssetRef(row: AssetRow): AssetRef {
  return {
    ...row,
    hasCaptureTime: row.hasCaptureTime === 1,
    isScreenshot: row.isScreenshot === 1,
    isFavorite: row.isFavorite === 1,
    isPending: row.isPending === 1,
  };
}
