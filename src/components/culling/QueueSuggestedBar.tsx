import { XStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button, Icon, Skeleton, Text } from '@/components/ui';
import type { DayRange } from '@/domain/day';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useSuggestionTotals } from '@/hooks/groups/useGroups';
import { useFirstAssets } from '@/hooks/useAssetList';
import { useLocale } from '@/i18n/LocaleProvider';

const BUTTON_HEIGHT = 50;

export function QueueSuggestedBar({ range }: { range: DayRange }): ReactNode {
  const { t, formatBytes } = useLocale();
  const { data: totals, isError, refetch } = useSuggestionTotals({ dayRange: range });
  const { queueSuggestions, isQueueing } = useGroupActions();

  function renderContent(): ReactNode {
    if (isError) {
      return (
        <Button variant="secondary" title={t('common.retry')} onPress={() => void refetch()} />
      );
    }
    if (!totals) return <Skeleton height={BUTTON_HEIGHT} borderRadius="$full" />;
    if (totals.assetCount === 0) return <NoSuggestions range={range} />;
    return (
      <Button
        title={t('culling.queueSuggested', {
          count: totals.assetCount,
          size: formatBytes(totals.byteCount),
        })}
        isLoading={isQueueing}
        onPress={() => queueSuggestions({ dayRange: range })}
      />
    );
  }

  return <ActionBar>{renderContent()}</ActionBar>;
}

function NoSuggestions({ range }: { range: DayRange }): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { data: pendingAssets } = useFirstAssets({ ...range, isPending: true }, 1);
  if (pendingAssets?.length) {
    return (
      <Button
        variant="secondary"
        icon="trash-outline"
        title={t('similar.openPending')}
        onPress={() => router.push('/pending')}
      />
    );
  }
  return (
    <XStack minHeight={BUTTON_HEIGHT} gap="$sm" alignItems="center" justifyContent="center">
      <Icon name="checkmark-circle-outline" size={20} color="$textSecondary" />
      <Text weight={500} color="$textSecondary" flexShrink={1}>
        {t('culling.nothingSuggested')}
      </Text>
    </XStack>
  );
}
