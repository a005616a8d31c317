import { sumBy } from 'es-toolkit/math/sumBy';

import type { GroupCandidate, GroupCollection, JudgedGroup } from '@/domain/groups/photoGroup';
import { SIMILARITY_WINDOW_MS } from '@/domain/groups/similarity';

import type { SqlExecutor } from '../Database';
import { getIds } from '../queryResults';
import { sql, sqlList } from '../sql';
import { SELECT_CANDIDATES, toCandidate, type CandidateRow } from './candidateRow';

/** Newest first, so that a batch is contiguous in time and recent groups appear first. */
export function getDirtyIds(executor: SqlExecutor, limit: number): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT asset_id AS id FROM group_candidates WHERE is_dirty
      ORDER BY created_at DESC LIMIT ${limit}`,
  );
}

export async function clearDirtyFlags(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<void> {
  await executor.run(
    sql`UPDATE group_candidates SET is_dirty = 0 WHERE asset_id IN ${sqlList(assetIds)}`,
  );
}

/** `assetIds` and up to `neighborCount` photos on either side of each, within the similarity window. */
export function getNeighborIds(
  executor: SqlExecutor,
  assetIds: readonly string[],
  neighborCount: number,
): Promise<string[]> {
  const pairs = sql`
    SELECT neighbor.asset_id AS id FROM group_candidates own CROSS JOIN group_candidates neighbor
    WHERE own.asset_id IN ${sqlList(assetIds)}`;
  return getIds(
    executor,
    sql`${pairs} AND neighbor.asset_id IN (
        SELECT asset_id FROM group_candidates
        WHERE created_at >= own.created_at - ${SIMILARITY_WINDOW_MS}
          AND (created_at, asset_id) <= (own.created_at, own.asset_id)
        ORDER BY created_at DESC, asset_id DESC LIMIT ${neighborCount + 1})
      UNION ${pairs} AND neighbor.asset_id IN (
        SELECT asset_id FROM group_candidates
        WHERE created_at <= own.created_at + ${SIMILARITY_WINDOW_MS}
          AND (created_at, asset_id) > (own.created_at, own.asset_id)
        ORDER BY created_at, asset_id LIMIT ${neighborCount})`,
  );
}

/** `assetIds` and the photos that share a dHash and a file size with one of them. */
export function getPossibleCopyIds(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT other.asset_id AS id FROM group_candidates own
      CROSS JOIN group_candidates other USING (d_hash, file_size)
      WHERE own.asset_id IN ${sqlList(assetIds)}
      UNION SELECT asset_id FROM group_candidates WHERE asset_id IN ${sqlList(assetIds)}`,
  );
}

/** `assetIds` and all members of their stored groups in `collection`. */
export function expandToGroups(
  executor: SqlExecutor,
  collection: GroupCollection,
  assetIds: readonly string[],
): Promise<string[]> {
  return getIds(
    executor,
    sql`SELECT value AS id FROM ${sqlList(assetIds)}
      UNION SELECT asset_id FROM group_members WHERE group_id IN (
        SELECT group_id FROM group_members
        WHERE asset_id IN ${sqlList(assetIds)} AND collection = ${collection})`,
  );
}

/** In capture order. */
export async function getCandidates(
  executor: SqlExecutor,
  assetIds: readonly string[],
): Promise<GroupCandidate[]> {
  const rows = await executor.getAll<CandidateRow>(
    sql`${SELECT_CANDIDATES} WHERE id IN ${sqlList(assetIds)} ORDER BY created_at, id`,
  );
  return rows.map(toCandidate);
}

/** Replaces the groups of `assetIds` in `collection`. `assetIds` must hold whole stored groups. */
export async function replaceGroups(
  executor: SqlExecutor,
  collection: GroupCollection,
  assetIds: readonly string[],
  groups: readonly JudgedGroup[],
): Promise<void> {
  await executor.run(sql`
    DELETE FROM group_members WHERE asset_id IN ${sqlList(assetIds)} AND collection = ${collection}`);
  if (groups.length === 0) return;

  const rows = groups.map((group) => toRows(collection, group));
  await executor.run(sql`
    INSERT INTO photo_groups
    SELECT value ->> 0, ${collection}, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
      value ->> 5, value ->> 6
    FROM json_each(${JSON.stringify(rows.map(({ groupRow }) => groupRow))})`);
  await executor.run(sql`
    INSERT INTO group_members
    SELECT value ->> 0, ${collection}, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
      value ->> 5, value ->> 6
    FROM json_each(${JSON.stringify(rows.flatMap(({ memberRows }) => memberRows))})`);
}

/** The values of `photo_groups` and `group_members` in column order, without `collection`. */
function toRows(
  collection: GroupCollection,
  { kind, photos, verdicts }: JudgedGroup,
): { groupRow: unknown[]; memberRows: unknown[][] } {
  const [earliest] = photos;
  const groupId = `${collection}:${earliest?.id}`;
  const redundantIds = new Set(
    verdicts.filter(({ isRedundant }) => isRedundant).map(({ assetId }) => assetId),
  );
  return {
    groupRow: [
      groupId,
      kind,
      earliest?.day,
      earliest?.createdAt,
      redundantIds.size,
      sumBy(photos, ({ id, fileSize }) => (redundantIds.has(id) ? (fileSize ?? 0) : 0)),
      redundantIds.size === 0 && photos.every(({ isScored }) => isScored),
    ],
    memberRows: verdicts.map(({ assetId, verdict, reasons, isSuggested, isRedundant }, rank) => [
      assetId,
      groupId,
      rank,
      verdict,
      reasons,
      isSuggested,
      isRedundant,
    ]),
  };
}
