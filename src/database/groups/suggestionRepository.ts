import type { DayRange } from '@/domain/day';
import type { SuggestionTotals } from '@/domain/groups/photoGroup';

import type { SqlExecutor } from '../Database';
import { getIds } from '../queryResults';
import { sql, type SqlQuery } from '../sql';
import { buildMembersInRange } from './groupListRepository';

/** What a bulk action covers. Retakes have no collection-wide scope: they go group by group. */
export type SuggestionScope =
  /** "Keep best, queue rest" in one group. */
  | { groupId: string }
  /** "Keep best, queue rest" in every group. */
  | { collection: 'similar' | 'duplicate' }
  /** "Queue suggested": the photos of a period whose verdict is `delete`. */
  | { dayRange: DayRange };

function selectScopeIds(scope: SuggestionScope): SqlQuery {
  if ('dayRange' in scope) {
    return sql`SELECT asset_id FROM ${buildMembersInRange(scope.dayRange)} WHERE is_suggested`;
  }
  const condition =
    'groupId' in scope ? sql`group_id = ${scope.groupId}` : sql`collection = ${scope.collection}`;
  return sql`SELECT asset_id FROM group_members WHERE is_redundant AND ${condition}`;
}

/**
 * Each collection protects its own picks, but one collection's suggestions can cover all that is
 * left of a group in another. The best remaining member of such a group is withheld.
 */
function selectQueueableAssets(scope: SuggestionScope, columns: SqlQuery): SqlQuery {
  return sql`
    WITH suggested AS MATERIALIZED (${selectScopeIds(scope)}),
    last_members AS (
      SELECT asset_id, min(rank) FROM group_members
      WHERE asset_id NOT IN (SELECT asset_id FROM pending_items) AND group_id IN (
        SELECT group_id FROM suggested CROSS JOIN group_members USING (asset_id)
        CROSS JOIN photo_groups ON id = group_id WHERE kind <> 'lone')
      GROUP BY group_id HAVING min(asset_id IN suggested))
    SELECT ${columns} FROM assets
    WHERE id IN suggested AND id NOT IN (SELECT asset_id FROM last_members)`;
}

/** Reflects the last regrouping. Call it in a transaction that leaves no candidate dirty. */
export function getQueueableIds(executor: SqlExecutor, scope: SuggestionScope): Promise<string[]> {
  return getIds(executor, selectQueueableAssets(scope, sql`id`));
}

export async function getSuggestionTotals(
  executor: SqlExecutor,
  scope: SuggestionScope,
): Promise<SuggestionTotals> {
  const totals = await executor.getFirst<SuggestionTotals>(
    selectQueueableAssets(scope, sql`count(*) AS assetCount, total(file_size) AS byteCount`),
  );
  return totals ?? { assetCount: 0, byteCount: 0 };
}
