import { useState } from 'react';

import type { GroupMember } from '@/domain/groups/photoGroup';

export type PaneName = 'first' | 'second';

export interface ComparedMembers extends Record<PaneName, GroupMember> {
  /** Swaps the panes when the other one shows `assetId`. */
  selectMember(paneName: PaneName, assetId: string): void;
}

/**
 * Starts with the two best members and keeps them in their panes when the ranking changes. The best
 * remaining member replaces one that leaves. Null with fewer than two members.
 */
export function useComparedMembers(members: readonly GroupMember[]): ComparedMembers | null {
  const [ids, setIds] = useState<Partial<Record<PaneName, string>>>({});
  const first =
    members.find(({ assetId }) => assetId === ids.first) ??
    members.find(({ assetId }) => assetId !== ids.second);
  const second =
    members.find(({ assetId }) => assetId === ids.second) ??
    members.find((member) => member !== first);
  if (!first || !second) return null;

  const shownIds = { first: first.assetId, second: second.assetId };
  if (ids.first !== shownIds.first || ids.second !== shownIds.second) setIds(shownIds);
  return {
    first,
    second,
    selectMember(paneName, assetId) {
      const otherName = paneName === 'first' ? 'second' : 'first';
      const otherId = shownIds[otherName] === assetId ? shownIds[paneName] : shownIds[otherName];
      setIds({ [paneName]: assetId, [otherName]: otherId });
    },
  };
}
