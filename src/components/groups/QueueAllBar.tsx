import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/ui';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useGroupSummary, useSuggestionTotals } from '@/hooks/groups/useGroups';
import { useLocale } from '@/i18n/LocaleProvider';

const TITLE_KEYS = {
  similar: 'similar.queueAllSimilar',
  duplicate: 'similar.queueAllCopies',
} as const;

/**
 * The summary also counts the photos that are withheld as the last of another group. Above this
 * count they are a negligible share, and the exact query would delay the screen.
 */
const MAX_EXACT_COUNT = 500;

/** "Keep best, queue rest" for every group. Hidden while there is nothing to queue. */
export function QueueAllBar({ collection }: { collection: keyof typeof TITLE_KEYS }): ReactNode {
  const { t, formatBytes } = useLocale();
  const { data: summary } = useGroupSummary(collection);
  const isExact = summary !== undefined && summary.assetCount <= MAX_EXACT_COUNT;
  const { data: exactTotals } = useSuggestionTotals({ collection }, isExact);
  const { queueSuggestions, isQueueing } = useGroupActions();
  const totals = isExact ? exactTotals : summary;
  if (!totals?.assetCount) return null;
  return (
    <ActionBar>
      <Button
        title={t(TITLE_KEYS[collection], {
          count: totals.assetCount,
          size: formatBytes(totals.byteCount),
        })}
        isLoading={isQueueing}
        onPress={() => queueSuggestions({ collection })}
      />
    </ActionBar>
  );
}
