import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompareView } from '@/components/compare/CompareView';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
} from '@/components/ui';
import { useComparedMembers } from '@/hooks/compare/useComparedMembers';
import { useGroup } from '@/hooks/groups/useGroups';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

export default function CompareScreen(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const { groupId = '' } = useLocalSearchParams<{ groupId?: string }>();
  const { data: group, isPending, isError, refetch } = useGroup(groupId);
  const comparedMembers = useComparedMembers(group?.members ?? []);

  function renderFallback(): ReactNode {
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (isPending) {
      return (
        <>
          <Skeleton flex={1} borderRadius="$card" />
          <Skeleton flex={1} borderRadius="$card" marginBottom="$huge" />
        </>
      );
    }
    return (
      <EmptyState
        icon="copy-outline"
        title={t('culling.compare.goneTitle')}
        message={t('culling.compare.goneMessage')}
        action={{ title: t('common.back'), onPress: goBack }}
      />
    );
  }

  return (
    <Screen>
      {/* From iOS 26 a swipe anywhere goes back by default, which would compete with panning. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {group && comparedMembers ? (
        <CompareView group={group} comparedMembers={comparedMembers} />
      ) : (
        <>
          <ScreenHeader title={t('culling.compare.title')} />
          <ScreenScrollView>{renderFallback()}</ScreenScrollView>
        </>
      )}
    </Screen>
  );
}
