import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState, ErrorState } from '@/components/ui';
import type { GroupCollection } from '@/domain/groups/photoGroup';
import { useAnalysisProgress } from '@/hooks/analysis/useAnalysisProgress';
import { useIsFindingGroups } from '@/hooks/groups/useIsFindingGroups';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

const ICONS = {
  similar: 'copy-outline',
  retake: 'camera-outline',
  duplicate: 'duplicate-outline',
} as const;

/** Says that there are no groups only once every photo has been hashed and grouped. */
export function NoGroupsState({ collection }: { collection: GroupCollection }): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { groupUpdater } = useRuntime();
  const hasFailed = useStore(groupUpdater.state, ({ error }) => error !== null);
  const progress = useAnalysisProgress();
  const isFindingGroups = useIsFindingGroups();

  if (hasFailed) return <ErrorState onRetry={() => void groupUpdater.requestUpdate()} />;
  if (!progress) return null;
  if (isFindingGroups) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('similar.searchingTitle')}
        message={t('similar.searchingMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[collection]}
      title={t(`similar.empty.${collection}.title`)}
      message={t(`similar.empty.${collection}.message`)}
      action={{ title: t('similar.backToCleanup'), onPress: () => router.dismissTo('/cleanup') }}
    />
  );
}
