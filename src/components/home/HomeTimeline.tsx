import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { EmptyLibraryState } from '@/components/assets/EmptyLibraryState';
import { GridSkeleton } from '@/components/assets/grid/GridSkeleton';
import { OnThisDayRow } from '@/components/review/OnThisDayRow';
import { SyncErrorState } from '@/components/sync/SyncErrorState';
import { setStoredValue } from '@/database/storedValueRepository';
import type { TimelineMode } from '@/domain/grid/gridMetrics';
import { INITIAL_UI_STATE, type UiState } from '@/domain/uiState';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredValue } from '@/hooks/useStoredValue';

const SCROLL_OFFSET_KEY: keyof UiState = 'homeScrollOffset';

interface HomeTimelineProps {
  /** Undefined while the saved mode loads. */
  mode: TimelineMode | undefined;
  onModeChange(mode: TimelineMode): void;
}

export function HomeTimeline({ mode, onModeChange }: HomeTimelineProps): ReactNode {
  const { database } = useRuntime();
  const [savedOffset] = useStoredValue(SCROLL_OFFSET_KEY, INITIAL_UI_STATE.homeScrollOffset);
  // Bypasses `useStoredValue`, so that scrolling renders nothing and a failure raises no toast.
  const saveOffset = useCallback(
    (offset: number) =>
      void setStoredValue(database, SCROLL_OFFSET_KEY, offset).catch(() => undefined),
    [database],
  );

  if (!mode || savedOffset === undefined)
    return <GridSkeleton mode={mode ?? INITIAL_UI_STATE.homeMode} />;
  return (
    <AssetGrid
      filter={{}}
      mode={mode}
      onModeChange={onModeChange}
      initialOffset={savedOffset}
      onScrollSettle={saveOffset}
      header={<OnThisDayRow />}
      empty={<TimelinePlaceholder mode={mode} />}
    />
  );
}

/** An empty index means an empty library only after a sync has succeeded. */
function TimelinePlaceholder({ mode }: { mode: TimelineMode }): ReactNode {
  const { librarySync } = useRuntime();
  const { error, isIndexReady } = useStore(librarySync.status);
  if (error) return <SyncErrorState error={error} />;
  return isIndexReady ? <EmptyLibraryState /> : <GridSkeleton mode={mode} />;
}
