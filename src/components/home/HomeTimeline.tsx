import { useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { GridSkeleton } from '@/components/assets/grid/GridSkeleton';
import { OnThisDayRow } from '@/components/review/OnThisDayRow';
import { EmptyState } from '@/components/ui';
import { setStoredValue } from '@/database/storedValueRepository';
import type { TimelineMode } from '@/domain/grid/gridMetrics';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useLocale } from '@/i18n/LocaleProvider';

const SCROLL_OFFSET_KEY = 'homeScrollOffset';

interface HomeTimelineProps {
  /** Undefined while the saved mode loads. */
  mode: TimelineMode | undefined;
  onModeChange(mode: TimelineMode): void;
}

export function HomeTimeline({ mode, onModeChange }: HomeTimelineProps): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const { database, librarySync } = useRuntime();
  const isIndexReady = useStore(librarySync.status, (status) => status.isIndexReady);
  const [savedOffset] = useStoredValue(SCROLL_OFFSET_KEY, 0);
  // Written past the hook, so that scrolling renders nothing and a lost position raises no toast.
  const saveOffset = useCallback(
    (offset: number) =>
      void setStoredValue(database, SCROLL_OFFSET_KEY, offset).catch(() => undefined),
    [database],
  );

  if (!mode || savedOffset === undefined) return <GridSkeleton mode={mode ?? 'day'} />;
  return (
    <AssetGrid
      filter={{}}
      mode={mode}
      onModeChange={onModeChange}
      initialOffset={savedOffset}
      onScrollSettle={saveOffset}
      header={<OnThisDayRow />}
      empty={
        isIndexReady ? (
          <EmptyState
            icon="images-outline"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={{ title: t('home.emptyAction'), onPress: () => router.navigate('/camera') }}
          />
        ) : (
          <GridSkeleton mode={mode} />
        )
      }
    />
  );
}
