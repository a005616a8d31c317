import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { PendingActionBar } from '@/components/deletion/PendingActionBar';
import { PendingTileOverlay } from '@/components/deletion/PendingTileOverlay';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import type { AssetFilter } from '@/domain/assetFilter';
import { useAssetTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSelectionStore } from '@/store/selectionStore';

const PENDING_FILTER: AssetFilter = { isPending: true };

export default function PendingScreen(): ReactNode {
  const { t, formatItemsAndSize } = useLocale();
  const router = useRouter();
  const { data: totals } = useAssetTotals(PENDING_FILTER);
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  const hasItems = totals !== undefined && totals.assetCount > 0;
  return (
    <Screen gap="$xs">
      <ScreenHeader
        title={t('pending.title')}
        subtitle={hasItems ? formatItemsAndSize(totals) : undefined}
      />
      <AssetGrid
        filter={PENDING_FILTER}
        mode="flat"
        TileOverlay={PendingTileOverlay}
        empty={
          <EmptyState
            icon="trash-outline"
            title={t('pending.emptyTitle')}
            message={t('pending.emptyMessage')}
            action={{ title: t('pending.emptyAction'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
      <PendingActionBar isVisible={hasItems && !isSelecting} />
    </Screen>
  );
}
