import { subDays } from 'date-fns/subDays';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { getDay } from '@/domain/day';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useAssetTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

const RECENT_DAY_COUNT = 30;

export const ShortcutChips = memo(function ShortcutChips(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { openAssetList } = useAssetNavigation();
  const pendingCount = useAssetTotals({ isPending: true }).data?.assetCount ?? 0;

  function openRecent(): void {
    openAssetList({ fromDay: getDay(subDays(new Date(), RECENT_DAY_COUNT - 1)) }, t('home.recent'));
  }

  return (
    <ChipRow>
      {pendingCount > 0 && (
        <Chip
          icon="trash-outline"
          iconColor="$dangerText"
          title={t('home.pending', { count: pendingCount })}
          onPress={() => router.navigate('/pending')}
        />
      )}
      <Chip icon="time-outline" title={t('home.recent')} onPress={openRecent} />
      <Chip
        icon="document-outline"
        title={t('home.largeFiles')}
        onPress={() => router.navigate('/large-files')}
      />
      <Chip
        icon="copy-outline"
        title={t('home.similar')}
        onPress={() => router.navigate('/similar')}
      />
      <Chip
        icon="pie-chart-outline"
        title={t('home.space')}
        onPress={() => router.navigate('/space')}
      />
    </ChipRow>
  );
});
