import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { AssetFilter } from '@/domain/assetFilter';

import { sql, type SqlQuery } from '../sql';

const MAX_PROBED_DAY_COUNT = 90;

/**
 * `IN` visits every member, which suits a small album. A page of a large album spans only a few
 * days, and there it is faster to probe the assets of those days.
 */
export function buildAlbumCondition(albumId: string, { fromDay, toDay }: AssetFilter): SqlQuery {
  const isShortRange =
    fromDay !== undefined &&
    toDay !== undefined &&
    differenceInCalendarDays(parseISO(toDay), parseISO(fromDay)) <= MAX_PROBED_DAY_COUNT;
  return isShortRange
    ? sql`EXISTS (SELECT 1 FROM album_assets WHERE album_id = ${albumId} AND asset_id = assets.id)`
    : sql`assets.id IN (SELECT asset_id FROM album_assets WHERE album_id = ${albumId})`;
}
