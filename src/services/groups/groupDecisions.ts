import {
  addPendingItems,
  reinsertPendingItems,
  removePendingItems,
} from '@/database/assetDecisionRepository';
import type { SqlExecutor } from '@/database/Database';
import {
  getGroupDecisions,
  saveDecisions,
  type PhotoDecision,
} from '@/database/groups/photoDecisionRepository';
import { getQueueableIds, type SuggestionScope } from '@/database/groups/suggestionRepository';
import type { PendingItem } from '@/domain/asset';
import type { VerdictOverride } from '@/domain/culling/verdict';

import type { WorkflowContext } from '../workflow';
import type { GroupUpdater } from './groupUpdater';
import { regroupNextBatch, regroupPhotos } from './regroupBatch';

type GroupContext = WorkflowContext & { groupUpdater: GroupUpdater };

/** What `undoDecision` needs to reverse a decision. */
export interface DecisionUndo {
  previousDecisions: PhotoDecision[];
  restoredItems: PendingItem[];
}

/**
 * Queues what `scope` offers and returns the ids that became pending. The verdicts are brought up
 * to date in the same transaction, so the safety rules hold for the library as it is now.
 */
export async function queueSuggestions(
  { database, changes, groupUpdater }: GroupContext,
  scope: SuggestionScope,
): Promise<string[]> {
  // Clears a backlog in the background first, which keeps the transaction short.
  await groupUpdater.runUntilIdle();
  const queuedIds = await database.runTransaction(async (transaction) => {
    while (await regroupNextBatch(transaction));
    const assetIds = await getQueueableIds(transaction, scope);
    return addPendingItems(transaction, assetIds, 'dayRange' in scope ? 'cull' : 'similar');
  });
  // The counts are already current, and the group updater judges the groups again meanwhile.
  changes.publish('pending', 'groups');
  return queuedIds;
}

/** Reverses `queueSuggestions`, or restores a group's pending members. */
export async function restoreSuggestions(
  { database, changes, groupUpdater }: GroupContext,
  assetIds: readonly string[],
): Promise<void> {
  await removePendingItems(database, assetIds);
  changes.publish('pending');
  await groupUpdater.runUntilIdle();
  changes.publish('groups');
}

export function choosePick(
  context: WorkflowContext,
  groupId: string,
  assetId: string,
): Promise<DecisionUndo> {
  const isKept = (memberId: string): boolean => memberId === assetId;
  return updateDecisions(context, groupId, isKept, (decision) => {
    if (decision.assetId === assetId) {
      const override = decision.override === 'keep' ? 'keep' : null;
      return { assetId, override, pickedAt: Date.now() };
    }
    return decision.pickedAt === null ? null : { ...decision, pickedAt: null };
  });
}

export function keepGroup(context: WorkflowContext, groupId: string): Promise<DecisionUndo> {
  return updateDecisions(
    context,
    groupId,
    () => true,
    (decision) => ({ ...decision, override: 'keep' }),
  );
}

/** Lets the rules judge every member again. A chosen pick stays. */
export function clearOverrides(context: WorkflowContext, groupId: string): Promise<DecisionUndo> {
  return updateDecisions(
    context,
    groupId,
    () => false,
    (decision) => (decision.override === null ? null : { ...decision, override: null }),
  );
}

/** `override` null returns the photo to the rules. `groupId` may name a lone photo's group. */
export function overrideVerdict(
  context: WorkflowContext,
  groupId: string,
  assetId: string,
  override: VerdictOverride | null,
): Promise<DecisionUndo> {
  return updateDecisions(
    context,
    groupId,
    () => override === 'keep',
    (decision) => (decision.assetId === assetId ? { assetId, override, pickedAt: null } : null),
  );
}

export async function undoDecision(
  { database, changes }: WorkflowContext,
  { previousDecisions, restoredItems }: DecisionUndo,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await reinsertPendingItems(transaction, restoredItems);
    await saveAndRegroup(transaction, previousDecisions);
  });
  changes.publish('groups', 'pending');
}

/**
 * `getNextDecision` returns null for a member that stays as it is. A changed member for which
 * `isKept` is true leaves the pending list.
 */
async function updateDecisions(
  { database, changes }: WorkflowContext,
  groupId: string,
  isKept: (assetId: string) => boolean,
  getNextDecision: (decision: PhotoDecision) => PhotoDecision | null,
): Promise<DecisionUndo> {
  const undo = await database.runTransaction(async (transaction) => {
    const previousDecisions = await getGroupDecisions(transaction, groupId);
    if (previousDecisions.length === 0) throw new Error(`Group ${groupId} no longer exists`);
    const decisions = previousDecisions.flatMap((decision) => getNextDecision(decision) ?? []);
    const keptIds = decisions.map(({ assetId }) => assetId).filter(isKept);
    const restoredItems = await removePendingItems(transaction, keptIds);
    await saveAndRegroup(transaction, decisions);
    return { previousDecisions, restoredItems };
  });
  changes.publish('groups', 'pending');
  return undo;
}

async function saveAndRegroup(transaction: SqlExecutor, decisions: PhotoDecision[]): Promise<void> {
  await saveDecisions(transaction, decisions);
  await regroupPhotos(
    transaction,
    decisions.map(({ assetId }) => assetId),
  );
}
