import type { CullRun, CullRunStatus } from '@/domain/culling/cullRun';
import { getPeriodId, type Period } from '@/domain/culling/period';

import type { SqlExecutor } from '../Database';
import { sql } from '../sql';

const SELECT_RUNS = sql`
  SELECT id, granularity, period_start AS periodStart, period_end AS periodEnd, status, progress,
    updated_at AS updatedAt
  FROM cull_runs`;

export function getCullRun(executor: SqlExecutor, period: Period): Promise<CullRun | null> {
  return executor.getFirst(sql`${SELECT_RUNS} WHERE id = ${getPeriodId(period)}`);
}

/** An interrupted run, or else the one that has been queued the longest. */
export function getNextCullRun(executor: SqlExecutor): Promise<CullRun | null> {
  return executor.getFirst(sql`${SELECT_RUNS} WHERE status IN ('queued', 'running')
    ORDER BY status = 'running' DESC, updated_at LIMIT 1`);
}

/** Replaces the period's earlier run. */
export async function queueCullRun(executor: SqlExecutor, period: Period): Promise<void> {
  await executor.run(sql`
    REPLACE INTO cull_runs VALUES (${getPeriodId(period)}, ${period.granularity},
      ${period.fromDay}, ${period.toDay}, 'queued', 0, ${Date.now()})`);
}

/** Leaves a run that has already ended as it is. */
export async function updateActiveCullRun(
  executor: SqlExecutor,
  runId: string,
  status: CullRunStatus,
  progress: number,
): Promise<void> {
  await executor.run(sql`
    UPDATE cull_runs SET status = ${status}, progress = ${progress}, updated_at = ${Date.now()}
    WHERE id = ${runId} AND status IN ('queued', 'running')`);
}
