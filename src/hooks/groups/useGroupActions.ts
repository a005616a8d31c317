import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { SuggestionScope } from '@/database/groups/suggestionRepository';
import type { VerdictOverride } from '@/domain/culling/verdict';
import { useLocale } from '@/i18n/LocaleProvider';
import {
  choosePick,
  clearOverrides,
  keepGroup,
  overrideVerdict,
  queueSuggestions,
  restoreSuggestions,
  undoDecision,
  type DecisionUndo,
} from '@/services/groups/groupDecisions';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/theme/metrics';

import { useAction } from '../useAction';
import { useAssetActions } from '../useAssetActions';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

interface GroupActions {
  /** The only bulk action: it applies the safety rules as it queues. */
  queueSuggestions(scope: SuggestionScope): void;
  isQueueing: boolean;
  restoreSuggestions(assetIds: readonly string[]): void;
  choosePick(groupId: string, assetId: string): void;
  keepGroup(groupId: string): void;
  clearOverrides(groupId: string): void;
  overrideVerdict(groupId: string, assetId: string, override: VerdictOverride | null): void;
}

/** Each action reports its outcome in a toast, with an undo, also after the caller unmounts. */
export function useGroupActions(): GroupActions {
  const runtime = useRuntime();
  const { t } = useLocale();
  const runAction = useAction();
  const showToast = useToast();
  const { showQueuedToast } = useAssetActions();
  const queueing = useMutation({
    mutationFn: (scope: SuggestionScope) => queueSuggestions(runtime, scope),
    networkMode: 'always',
  });
  const lastQueueTime = useRef(-Infinity);

  /** Ignores the second tap of a double tap, whose empty result would replace the undo. */
  function queueWithUndo(scope: SuggestionScope): void {
    if (performance.now() - lastQueueTime.current < DOUBLE_TAP_TIMEOUT_MS) return;
    lastQueueTime.current = performance.now();
    runAction(async () => showQueuedToast(await queueing.mutateAsync(scope)));
  }

  function decideWithUndo(message: string, saveDecision: () => Promise<DecisionUndo>): void {
    runAction(async () => {
      const undo = await saveDecision();
      const onPress = (): void => runAction(() => undoDecision(runtime, undo));
      showToast(message, { icon: 'checkmark', action: { title: t('common.undo'), onPress } });
    });
  }

  return {
    isQueueing: queueing.isPending,
    queueSuggestions: queueWithUndo,
    restoreSuggestions: (assetIds) => runAction(() => restoreSuggestions(runtime, assetIds)),
    choosePick: (groupId, assetId) =>
      decideWithUndo(t('similar.pickChanged'), () => choosePick(runtime, groupId, assetId)),
    keepGroup: (groupId) =>
      decideWithUndo(t('similar.groupKept'), () => keepGroup(runtime, groupId)),
    clearOverrides: (groupId) => runAction(() => clearOverrides(runtime, groupId)),
    overrideVerdict: (groupId, assetId, override) =>
      decideWithUndo(t('similar.verdictChanged'), () =>
        overrideVerdict(runtime, groupId, assetId, override),
      ),
  };
}
