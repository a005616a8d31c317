import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { AssetFilter } from '@/domain/assetFilter';
import { computeScore } from '@/domain/culling/score';
import { getDayRange, type Day } from '@/domain/day';

import { buildAssetCondition } from '../buildAssetCondition';
import type { SqlExecutor } from '../Database';
import { SCORE_COLUMNS, type ScoreRow } from '../groups/candidateRow';
import { sql } from '../sql';

/** Today's date in one earlier year. */
export interface Memory {
  day: Day;
  filter: AssetFilter;
  count: number;
  /** The best-scoring photo, or the newest while none is scored. */
  coverId: string;
}

const MEMORY_FILTER: AssetFilter = { isScreenshot: false, isPending: false };

/** The most recent year first. Screenshots and pending items are left out. */
export async function getMemories(executor: SqlExecutor, today: Day): Promise<Memory[]> {
  const rows = await executor.getAll<ScoreRow & { id: string; day: Day }>(sql`
    SELECT id, day, ${SCORE_COLUMNS} FROM assets LEFT JOIN asset_analyses ON asset_id = id
    WHERE ${buildAssetCondition(MEMORY_FILTER)} AND day IN (
      SELECT day FROM day_counts WHERE day < ${today} AND substr(day, 5) = ${today.slice(4)})
    ORDER BY day DESC, created_at DESC`);
  return Object.entries(groupBy(rows, ({ day }) => day)).flatMap(([day, dayRows]) => {
    const cover = maxBy(dayRows, (row) => (row.isScored ? computeScore(row) : -1));
    const filter = { ...getDayRange(day), ...MEMORY_FILTER };
    return cover ? [{ day, filter, count: dayRows.length, coverId: cover.id }] : [];
  });
}
