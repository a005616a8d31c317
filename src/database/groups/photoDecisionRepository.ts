import type { VerdictOverride } from '@/domain/culling/verdict';

import type { SqlExecutor } from '../Database';
import { sql } from '../sql';

export interface PhotoDecision {
  assetId: string;
  override: VerdictOverride | null;
  pickedAt: number | null;
}

/** One entry per member of the group, undecided ones included. */
export function getGroupDecisions(
  executor: SqlExecutor,
  groupId: string,
): Promise<PhotoDecision[]> {
  return executor.getAll(sql`
    SELECT asset_id AS assetId, override, picked_at AS pickedAt
    FROM group_members LEFT JOIN photo_decisions USING (asset_id) WHERE group_id = ${groupId}`);
}

/** Skips assets that have been removed in the meantime. */
export async function saveDecisions(
  executor: SqlExecutor,
  decisions: readonly PhotoDecision[],
): Promise<void> {
  await executor.run(sql`
    REPLACE INTO photo_decisions
    SELECT assets.id, value ->> 'override', value ->> 'pickedAt'
    FROM json_each(${JSON.stringify(decisions)}) JOIN assets ON assets.id = value ->> 'assetId'`);
}
