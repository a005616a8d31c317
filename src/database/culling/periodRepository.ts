import { BLURRY_SHARPNESS } from '@/domain/analysis/sharpness';
import type { PeriodCounts, PeriodSummary } from '@/domain/culling/cullRun';
import type { Period } from '@/domain/culling/period';
import type { Day, DayCount, DayRange } from '@/domain/day';

import type { SqlExecutor } from '../Database';
import { buildMembersInRange } from '../groups/groupListRepository';
import { getIds } from '../queryResults';
import { sql, type SqlQuery } from '../sql';
import { getCullRun } from './cullRunRepository';

const COVER_COUNT = 3;

/** The unary plus keeps SQLite on the day index, which also supplies the order. */
const IS_CULLABLE = sql`is_accessible AND +kind IN ('photo', 'live')`;

function buildRangeCondition({ fromDay, toDay }: DayRange): SqlQuery {
  return sql`${IS_CULLABLE} AND day BETWEEN ${fromDay} AND ${toDay}`;
}

async function findDay(executor: SqlExecutor, clauses: SqlQuery): Promise<Day | null> {
  const row = await executor.getFirst<{ day: Day }>(
    sql`SELECT day FROM assets WHERE ${IS_CULLABLE} ${clauses} LIMIT 1`,
  );
  return row?.day ?? null;
}

export function getNewestPhotoDay(executor: SqlExecutor): Promise<Day | null> {
  return findDay(executor, sql`ORDER BY day DESC`);
}

/** The days that have photos, newest first. Visits only the index entries of the excluded kinds. */
export function getPhotoDayCounts(executor: SqlExecutor): Promise<DayCount[]> {
  return executor.getAll(sql`
    WITH photo_counts AS MATERIALIZED (
      SELECT day, asset_count - (SELECT count(*) FROM assets INDEXED BY assets_by_kind
        WHERE is_accessible AND kind IN ('video', 'screenshot') AND day = day_counts.day) AS count
      FROM day_counts)
    SELECT day, count FROM photo_counts WHERE count > 0 ORDER BY day DESC`);
}

/** In capture order. */
export function getPeriodPhotoIds(executor: SqlExecutor, range: DayRange): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT id FROM assets WHERE ${buildRangeCondition(range)} ORDER BY day, created_at`,
  );
}

export async function getPeriodSummary(
  executor: SqlExecutor,
  period: Period,
): Promise<PeriodSummary> {
  const run = await getCullRun(executor, period);
  const counts = await executor.getFirst<PeriodCounts>(sql`
    SELECT count(*) AS photoCount, total(status = 'failed') AS failedCount,
      total(status = 'cloudOnly') AS cloudOnlyCount,
      total(status IS NULL OR status = 'hashed' OR analyzed_at > ${run?.updatedAt ?? 0}) AS changedCount
    FROM assets LEFT JOIN asset_analyses ON asset_id = id WHERE ${buildRangeCondition(period)}`);
  return {
    photoCount: 0,
    failedCount: 0,
    cloudOnlyCount: 0,
    changedCount: 0,
    ...counts,
    run,
    previousDay: await findDay(executor, sql`AND day < ${period.fromDay} ORDER BY day DESC`),
    nextDay: await findDay(executor, sql`AND day > ${period.toDay} ORDER BY day`),
    coverIds: await getIds(
      executor,
      sql`SELECT id FROM assets WHERE ${buildRangeCondition(period)}
        ORDER BY day, created_at LIMIT ${COVER_COUNT}`,
    ),
  };
}

/** The ids of the groups, lone ones included, whose best member is blurry. */
export function getBlurryGroupIds(executor: SqlExecutor, range: DayRange): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT group_id AS id FROM ${buildMembersInRange(range)} WHERE rank = 0 AND (
      SELECT sharpness FROM asset_analyses WHERE asset_analyses.asset_id = assets.id
    ) < ${BLURRY_SHARPNESS}`,
  );
}
