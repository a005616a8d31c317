import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/ui';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useGroupSummary } from '@/hooks/groups/useGroups';
import { useLocale } from '@/i18n/LocaleProvider';

const TITLE_KEYS = {
  similar: 'similar.queueAllSimilar',
  duplicate: 'similar.queueAllCopies',
} as const;

/** "Keep best, queue rest" for every group. Hidden while there is nothing to queue. */
export function QueueAllBar({ collection }: { collection: keyof typeof TITLE_KEYS }): ReactNode {
  const { t, formatBytes } = useLocale();
  const { data: summary } = useGroupSummary(collection);
  const { queueSuggestions, isQueueing } = useGroupActions();
  if (!summary?.assetCount) return null;
  return (
    <ActionBar>
      <Button
        title={t(TITLE_KEYS[collection], {
          count: summary.assetCount,
          size: formatBytes(summary.byteCount),
        })}
        isLoading={isQueueing}
        onPress={() => queueSuggestions({ collection })}
      />
    </ActionBar>
  );
}
