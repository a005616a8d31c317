import type { ReactNode } from 'react';

import { ListGroup, ListRow, Skeleton } from '@/components/ui';
import { summarizeEntries, type ReviewEntry } from '@/domain/review/reviewDecision';
import { useFirstAssets } from '@/hooks/useAssetList';
import { useLocale } from '@/i18n/LocaleProvider';

export function OutcomeList({ entries }: { entries: readonly ReviewEntry[] }): ReactNode {
  const { t, formatCount, formatBytes } = useLocale();
  const ids = entries.map(({ asset }) => asset.id);
  const { data: currentAssets, isError } = useFirstAssets({ ids }, ids.length);
  if (!currentAssets) return !isError && <Skeleton height={158} borderRadius="$card" />;

  const { kept, favorited, queued, deleted } = summarizeEntries(entries, currentAssets);

  function formatCountAndSize({ count, byteCount }: typeof queued): string {
    return byteCount === 0
      ? formatCount(count)
      : `${formatCount(count)} · ${formatBytes(byteCount)}`;
  }

  return (
    <ListGroup>
      <ListRow icon="checkmark" title={t('review.kept')} value={formatCount(kept.count)} />
      <ListRow
        icon="heart"
        iconColor="$accentText"
        title={t('review.favorited')}
        value={formatCount(favorited.count)}
      />
      {(queued.count > 0 || deleted.count === 0) && (
        <ListRow
          icon="trash-outline"
          iconColor="$dangerText"
          title={t('review.queued')}
          value={formatCountAndSize(queued)}
        />
      )}
      {deleted.count > 0 && (
        <ListRow
          icon="trash"
          iconColor="$dangerText"
          title={t('review.deleted')}
          value={formatCountAndSize(deleted)}
        />
      )}
    </ListGroup>
  );
}
