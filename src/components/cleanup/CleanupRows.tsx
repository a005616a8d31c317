import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { sumTotals } from '@/domain/asset';
import { useGroupSummary } from '@/hooks/groups/useGroups';
import { useIsFindingGroups } from '@/hooks/groups/useIsFindingGroups';
import { useAssetTotals, useMonthTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

export function CleanupRows(): ReactNode {
  const { t, formatCount, formatBytes } = useLocale();
  const router = useRouter();
  const { data: pending } = useAssetTotals({ isPending: true });
  const { data: duplicates } = useGroupSummary('duplicate');
  const { data: months } = useMonthTotals();
  const isFindingGroups = useIsFindingGroups();
  const screenshots = months && sumTotals(months.filter(({ kind }) => kind === 'screenshot'));

  function formatValue(
    totals: { assetCount: number; byteCount: number; unsizedCount?: number } | undefined,
  ): string | undefined {
    if (!totals) return undefined;
    if (totals.assetCount === 0) return t('cleanup.none');
    const count = formatCount(totals.assetCount);
    return totals.unsizedCount ? count : `${count} · ${formatBytes(totals.byteCount)}`;
  }

  return (
    <ListGroup>
      <ListRow
        icon="trash-outline"
        iconColor="$dangerText"
        title={t('pending.title')}
        value={formatValue(pending)}
        onPress={() => router.navigate('/pending')}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={t('common.kinds.screenshot')}
        value={formatValue(screenshots)}
        onPress={() => router.navigate('/screenshots')}
      />
      <ListRow
        icon="duplicate-outline"
        title={t('cleanup.duplicates')}
        value={
          isFindingGroups && !duplicates?.assetCount
            ? t('cleanup.searching')
            : formatValue(duplicates)
        }
        onPress={() => router.navigate('/duplicates')}
      />
    </ListGroup>
  );
}
