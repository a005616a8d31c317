import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';

import { computeScore } from '@/domain/culling/score';
import type { Reason, Verdict, VerdictOverride } from '@/domain/culling/verdict';
import type { DayRange } from '@/domain/day';
import type {
  GroupCollection,
  GroupMember,
  GroupSummary,
  PhotoGroup,
} from '@/domain/groups/photoGroup';

import { ASSET_COLUMNS, toAssetRef, type AssetRow } from '../assetRow';
import type { SqlExecutor } from '../Database';
import { getIds } from '../queryResults';
import { sql, sqlList, type SqlQuery } from '../sql';
import { SCORE_COLUMNS, toScoreParts, type ScoreRow } from './candidateRow';

type GroupRow = Omit<PhotoGroup, 'assetIds' | 'bestId' | 'best' | 'members' | 'isResolved'> & {
  isResolved: number;
};

interface MemberRow extends AssetRow, ScoreRow {
  groupId: string;
  verdict: Verdict;
  reasons: string;
  isSuggested: number;
  isRedundant: number;
  override: VerdictOverride | null;
}

function selectReviewGroups(collection: GroupCollection, columns: SqlQuery): SqlQuery {
  return sql`SELECT ${columns} FROM photo_groups WHERE collection = ${collection} AND kind <> 'lone'`;
}

/** The `similar` members captured in `range`, joined to `assets`. */
export function buildMembersInRange({ fromDay, toDay }: DayRange): SqlQuery {
  return sql`assets CROSS JOIN group_members ON asset_id = assets.id AND collection = 'similar'
    AND assets.is_accessible AND assets.day BETWEEN ${fromDay} AND ${toDay}`;
}

/** The groups of several photos, newest first. */
export function getGroupIds(
  executor: SqlExecutor,
  collection: GroupCollection,
  { isResolved, limit }: { isResolved: boolean; limit: number },
): Promise<string[]> {
  return getIds(
    executor,
    sql`${selectReviewGroups(collection, sql`id`)} AND is_resolved = ${isResolved}
      ORDER BY created_at DESC, id LIMIT ${limit}`,
  );
}

/** Every burst, similar group and lone photo with a member in `range`, oldest first. */
export function getGroupOutline(
  executor: SqlExecutor,
  range: DayRange,
): Promise<Pick<PhotoGroup, 'id' | 'kind'>[]> {
  return executor.getAll(sql`
    SELECT id, kind FROM photo_groups
    WHERE id IN (SELECT group_id FROM ${buildMembersInRange(range)}) ORDER BY created_at, id`);
}

/** One entry per id, in the order of `groupIds`; null for a group that no longer exists. */
export async function getGroups(
  executor: SqlExecutor,
  groupIds: readonly string[],
): Promise<(PhotoGroup | null)[]> {
  const groupRows = await executor.getAll<GroupRow>(sql`
    SELECT id, kind, day, created_at AS createdAt, redundant_count AS redundantCount,
      redundant_bytes AS redundantByteCount, is_resolved AS isResolved
    FROM photo_groups WHERE id IN ${sqlList(groupIds)}`);
  const memberRows = await executor.getAll<MemberRow>(sql`
    SELECT ${ASSET_COLUMNS}, ${SCORE_COLUMNS}, verdict, reasons, override,
      is_suggested AS isSuggested, is_redundant AS isRedundant, group_id AS groupId
    FROM group_members
    JOIN asset_analyses USING (asset_id)
    LEFT JOIN photo_decisions USING (asset_id)
    JOIN assets ON assets.id = group_members.asset_id
    WHERE group_id IN ${sqlList(groupIds)} ORDER BY group_id, rank`);
  const groupRowById = keyBy(groupRows, ({ id }) => id);
  const memberRowsByGroupId = groupBy(memberRows, ({ groupId }) => groupId);
  return groupIds.map((groupId) => {
    const row = groupRowById[groupId];
    const members = (memberRowsByGroupId[groupId] ?? []).map(toMember);
    const [best] = members;
    if (!row || !best) return null;
    const assetIds = members.map(({ assetId }) => assetId);
    const isResolved = row.isResolved === 1;
    return { ...row, assetIds, bestId: best.assetId, best, members, isResolved };
  });
}

export async function getGroupSummary(
  executor: SqlExecutor,
  collection: GroupCollection,
): Promise<GroupSummary> {
  const newestGroupId = sql`${selectReviewGroups(collection, sql`id`)} AND is_resolved = 0
    ORDER BY created_at DESC, id LIMIT 1`;
  // One statement, since during a sync each would wait for a batch of the background work.
  const columns = sql`count(*) AS groupCount, total(redundant_count) AS assetCount,
    total(redundant_bytes) AS byteCount, (
      SELECT json_group_array(asset_id) FROM (
        SELECT asset_id FROM group_members WHERE group_id = (${newestGroupId}) ORDER BY rank LIMIT 2)
    ) AS coverIds`;
  const row = await executor.getFirst<Omit<GroupSummary, 'coverIds'> & { coverIds: string }>(
    sql`${selectReviewGroups(collection, columns)} AND is_resolved = 0`,
  );
  const coverIds = JSON.parse(row?.coverIds ?? '[]') as string[];
  return { groupCount: 0, assetCount: 0, byteCount: 0, ...row, coverIds };
}

export interface AssetVerdict {
  assetId: string;
  /** Null for a lone photo. */
  groupId: string | null;
  retakeGroupId: string | null;
  verdict: Verdict;
  score: number;
  reasons: Reason[];
}

/** The culling verdict of every scored photo in the library. For reports, not for screens. */
export async function getAllAssetVerdicts(executor: SqlExecutor): Promise<AssetVerdict[]> {
  type Row = Omit<AssetVerdict, 'score' | 'reasons'> & ScoreRow & { reasons: string };
  const rows = await executor.getAll<Row>(sql`
    SELECT own.asset_id AS assetId, iif(kind = 'lone', NULL, own.group_id) AS groupId,
      retake.group_id AS retakeGroupId, own.verdict, own.reasons, ${SCORE_COLUMNS}
    FROM group_members own
    JOIN photo_groups ON photo_groups.id = own.group_id
    JOIN asset_analyses ON asset_analyses.asset_id = own.asset_id AND status = 'done'
    LEFT JOIN group_members retake ON retake.asset_id = own.asset_id AND retake.collection = 'retake'
    WHERE own.collection = 'similar'`);
  return rows.map((row) => ({
    assetId: row.assetId,
    groupId: row.groupId,
    retakeGroupId: row.retakeGroupId,
    verdict: row.verdict,
    score: computeScore(row),
    reasons: JSON.parse(row.reasons) as Reason[],
  }));
}

function toMember(row: MemberRow): GroupMember {
  const reasons = JSON.parse(row.reasons) as Reason[];
  // A score is stored before its group is judged again, and is withheld until then.
  const parts = row.isScored && !reasons.includes('unscored') ? toScoreParts(row) : null;
  return {
    assetId: row.id,
    groupId: row.groupId,
    asset: toAssetRef(row),
    verdict: row.verdict,
    reasons,
    isSuggested: row.isSuggested === 1,
    isRedundant: row.isRedundant === 1,
    override: row.override,
    score: parts && computeScore(parts),
    parts,
  };
}
