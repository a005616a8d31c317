import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { sumTotals } from '@/domain/asset';
import { useGroupSummary } from '@/hooks/groups/useGroups';
import { useAssetTotals, useMonthTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

export function CleanupRows(): ReactNode {
  const { t, formatCount, formatBytes } = useLocale();
  const router = useRouter();
  const { data: pending } = useAssetTotals({ isPending: true });
  const { data: duplicates } = useGroupSummary('duplicate');
  const { data: months } = useMonthTotals();
  const screenshots = months && sumTotals(months.filter(({ kind }) => kind === 'screenshot'));

  function formatValue(
    totals: { assetCount: number; byteCount: number } | undefined,
  ): string | undefined {
    if (!totals) return undefined;
    return totals.assetCount === 0
      ? t('cleanup.none')
      : `${formatCount(totals.assetCount)} · ${formatBytes(totals.byteCount)}`;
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
        value={formatValue(duplicates)}
        onPress={() => router.navigate('/duplicates')}
      />
    </ListGroup>
  );
}
