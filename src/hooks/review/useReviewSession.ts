import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { getAllAssetIds } from '@/database/assetListRepository';
import type { PendingItem } from '@/domain/asset';
import { getDayRange, type Month } from '@/domain/day';
import type { ReviewEntry } from '@/domain/review/reviewDecision';
import { applyReviewEntry, revertReviewEntry } from '@/services/review/reviewDecisions';

import { useAction } from '../useAction';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useRuntime } from '../useRuntime';

export interface ReviewSession {
  status: 'pending' | 'error' | 'success';
  reload(): void;
  /** The cards still to decide, top first. */
  remainingIds: readonly string[];
  /** The reviewed part of the whole month, 0–1. */
  progress: number;
  /** This session's decisions, oldest first, including those whose asset has been deleted since. */
  entries: readonly ReviewEntry[];
  /** The latest decision whose asset still exists. */
  undoableEntry: ReviewEntry | undefined;
  applyDecision(entry: ReviewEntry): void;
  undoDecision(): void;
}

/** Cards move at once. Writes follow in order, and one that fails moves its card back. */
export function useReviewSession(month: Month): ReviewSession {
  const runtime = useRuntime();
  const runAction = useAction();
  const [session] = useState(() => ({
    startedAt: Date.now(),
    entryStore: createStore<readonly ReviewEntry[]>(() => []),
    // Only grows, so that a card stays after an undo or after it was viewed in Detail.
    deckIds: new Set<string>(),
    restoredItemsByEntry: new Map<ReviewEntry, PendingItem[]>(),
    writeMutex: new Mutex(),
  }));
  const { entryStore, deckIds, restoredItemsByEntry, writeMutex } = session;
  const entries = useStore(entryStore);
  const { data, status, refetch } = useDatabaseQuery({
    queryKey: ['reviewDeck', month, session.startedAt],
    topics: ['assets'],
    async load(database) {
      const range = getDayRange(month);
      (await getAllAssetIds(database, { ...range, isReviewed: false })).forEach((id) =>
        deckIds.add(id),
      );
      const monthIds = await getAllAssetIds(database, range);
      return { monthAssetCount: monthIds.length, ids: monthIds.filter((id) => deckIds.has(id)) };
    },
  });
  const { monthAssetCount = 0, ids = [] } = data ?? {};

  function findUndoableEntry(candidates: readonly ReviewEntry[]): ReviewEntry | undefined {
    return candidates.findLast(({ asset }) => ids.includes(asset.id));
  }

  function addEntry(entry: ReviewEntry): void {
    entryStore.setState((current) => [...current, entry], true);
  }

  function removeEntry(entry: ReviewEntry): void {
    entryStore.setState((current) => current.filter((other) => other !== entry), true);
  }

  function runWrite(writeDecision: () => Promise<unknown>, rollBack: () => void): void {
    runAction(() =>
      writeMutex.runExclusive(writeDecision).catch((error: unknown) => {
        rollBack();
        throw error;
      }),
    );
  }

  const decidedIds = new Set(entries.map(({ asset }) => asset.id));
  const remainingIds = ids.filter((id) => !decidedIds.has(id));
  return {
    status,
    entries,
    remainingIds,
    progress: 1 - remainingIds.length / Math.max(1, monthAssetCount),
    undoableEntry: findUndoableEntry(entries),
    reload: () => void refetch(),
    applyDecision(entry) {
      if (entryStore.getState().some(({ asset }) => asset.id === entry.asset.id)) return;
      addEntry(entry);
      runWrite(
        async () => restoredItemsByEntry.set(entry, await applyReviewEntry(runtime, entry)),
        () => removeEntry(entry),
      );
    },
    undoDecision() {
      const entry = findUndoableEntry(entryStore.getState());
      if (!entry) return;
      removeEntry(entry);
      runWrite(
        () => revertReviewEntry(runtime, entry, restoredItemsByEntry.get(entry) ?? []),
        () => addEntry(entry),
      );
    },
  };
}
