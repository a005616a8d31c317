import type { AnalysisProgress, SkipReason } from '@/domain/analysis/analysisProgress';

import type { SqlExecutor } from '../Database';
import { sql, sqlList } from '../sql';
import { getStoredValue, setStoredValue } from '../storedValueRepository';

const PAUSED_KEY = 'analysisPaused';

type WaitingState = 'unhashed' | 'hashed';

interface BacklogSection {
  state: WaitingState;
  isPrioritized: boolean;
}

/** The revision of an asset that an analysis result belongs to. */
export interface AssetRevision {
  id: string;
  modifiedAt: number;
}

/** The newest assets of one section of the backlog. */
export function listNextAssets(
  executor: SqlExecutor,
  { state, isPrioritized }: BacklogSection,
  limit: number,
): Promise<AssetRevision[]> {
  return executor.getAll(sql`
    SELECT id, modified_at AS modifiedAt
    FROM analysis_backlog AS backlog JOIN assets ON row_id = asset_row_id
    WHERE state = ${state} AND is_prioritized = ${isPrioritized}
    ORDER BY backlog.created_at DESC LIMIT ${limit}`);
}

/** The members of `assetIds` that are neither done, skipped nor inaccessible, in the given order. */
export function listWaitingAssets(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<AssetRevision[]> {
  return executor.getAll(sql`
    SELECT assets.id, modified_at AS modifiedAt
    FROM json_each(${JSON.stringify(assetIds)}) AS requested
    CROSS JOIN assets ON assets.id = requested.value
    CROSS JOIN analysis_backlog ON asset_row_id = row_id
    WHERE state IN ('unhashed', 'hashed') ORDER BY requested.key`);
}

/** Puts hashed assets, such as the members of a group, ahead of both passes. */
export async function prioritizeRecognition(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<void> {
  // The unary plus keeps SQLite from walking every hashed asset through the state index.
  await executor.run(sql`
    UPDATE analysis_backlog SET is_prioritized = 1
    WHERE asset_row_id IN (SELECT row_id FROM assets WHERE id IN ${sqlList(assetIds)})
      AND +state = 'hashed'`);
}

export async function isAnalysisPaused(executor: SqlExecutor): Promise<boolean> {
  return (await getStoredValue<boolean>(executor, PAUSED_KEY)) ?? false;
}

export function setAnalysisPaused(executor: SqlExecutor, isPaused: boolean): Promise<void> {
  return setStoredValue(executor, PAUSED_KEY, isPaused);
}

export async function getAnalysisProgress(executor: SqlExecutor): Promise<AnalysisProgress> {
  const rows = await executor.getAll<{ state: string; assetCount: number }>(sql`
    SELECT state, asset_count AS assetCount FROM analysis_backlog_counts
    UNION ALL SELECT 'total', total(asset_count) FROM month_totals`);
  const getCount = (state: WaitingState | SkipReason | 'total'): number =>
    rows.find((row) => row.state === state)?.assetCount ?? 0;
  const remainingCount = getCount('unhashed') + getCount('hashed');
  return {
    totalCount: getCount('total'),
    doneCount: getCount('total') - remainingCount - getCount('failed') - getCount('cloudOnly'),
    remainingCount,
    unhashedCount: getCount('unhashed'),
    failedCount: getCount('failed'),
    cloudOnlyCount: getCount('cloudOnly'),
    isPaused: await isAnalysisPaused(executor),
  };
}
