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

/** The most recent year first. Screenshots and pending items are left out. */
export async function getMemories(executor: SqlExecutor, today: Day): Promise<Memory[]> {
  const days = await executor.getAll<{ day: Day }>(sql`
    SELECT day FROM day_counts
    WHERE day < ${today} AND substr(day, 5) = ${today.slice(4)} AND asset_count > 0 ORDER BY day DESC`);
  const memories: Memory[] = [];
  for (const { day } of days) {
    const filter: AssetFilter = { ...getDayRange(day), isScreenshot: false, isPending: false };
    const rows = await executor.getAll<ScoreRow & { id: string }>(sql`
      SELECT id, ${SCORE_COLUMNS} FROM assets LEFT JOIN asset_analyses ON asset_id = id
      WHERE ${buildAssetCondition(filter)} ORDER BY created_at DESC`);
    const cover = maxBy(rows, (row) => (row.isScored ? computeScore(row) : -1));
    if (cover) memories.push({ day, filter, count: rows.length, coverId: cover.id });
  }
  return memories;
}
