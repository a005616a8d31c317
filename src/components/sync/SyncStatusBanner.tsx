import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner, RetryBanner } from '@/components/ui';
import { classifyFailure } from '@/database/classifyFailure';
import { useAssetOutline } from '@/hooks/useAssetList';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';
import { PAGE_SIZE } from '@/services/sync/syncRun';

export function SyncStatusBanner(): ReactNode {
  const { t } = useLocale();
  const { librarySync } = useRuntime();
  const { phase, indexedCount, totalCount, error } = useStore(librarySync.status);
  const hasAssets = Boolean(useAssetOutline({}).data?.count);

  // Without assets, the timeline shows the error in their place.
  if (error && !hasAssets) return null;
  if (error) {
    return (
      <RetryBanner
        message={t(
          classifyFailure(error) === 'diskFull' ? 'access.syncDiskFull' : 'access.syncError',
        )}
        onRetry={() => void librarySync.requestSync()}
        marginHorizontal="$lg"
      />
    );
  }
  // One page is done so soon that a banner would only make the timeline jump.
  if (phase === 'idle' || totalCount <= PAGE_SIZE) return null;
  return (
    <Banner
      icon="images-outline"
      message={t(`access.progress.${phase}`, { done: indexedCount, total: totalCount })}
      progress={indexedCount / totalCount}
      marginHorizontal="$lg"
    />
  );
}
