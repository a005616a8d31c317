import type { DayRange } from '@/domain/day';

import { buildDayCondition } from '../buildDayCondition';
import { sql, type SqlQuery } from '../sql';

/** Walks the album's days in list order and probes their assets, so it reads no other member. */
export function buildAlbumCondition(albumId: string, bounds: Partial<DayRange>): SqlQuery {
  return sql`assets.day IN (SELECT day FROM (${buildAlbumDayCountQuery(albumId, bounds)}))
    AND EXISTS (SELECT 1 FROM album_assets WHERE album_id = ${albumId} AND asset_id = +assets.id)`;
}

/** Selects `day` and `asset_count`. */
export function buildAlbumDayCountQuery(albumId: string, bounds: Partial<DayRange>): SqlQuery {
  return sql`SELECT day, asset_count FROM album_day_counts
    WHERE album_id = ${albumId} AND ${buildDayCondition(bounds)} AND asset_count > 0`;
}
