import { View } from '@tamagui/core';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from '@/components/ui';
import type { AssetRef, PendingSource } from '@/domain/asset';
import { decodeAssetFilter, encodeAssetFilter, type AssetFilter } from '@/domain/assetFilter';
import type { GridMode, TimelineMode } from '@/domain/grid/gridMetrics';
import { useSelectionLifetime } from '@/hooks/grid/useSelectionLifetime';
import { useAssetOutline } from '@/hooks/useAssetList';
import { useFloatingBarClearance } from '@/hooks/useBottomClearance';

import { EmptyListState } from './EmptyListState';
import { GridScrollView } from './grid/GridScrollView';
import { GridSkeleton } from './grid/GridSkeleton';
import { SelectionBar } from './grid/SelectionBar';

export interface AssetGridProps {
  filter: AssetFilter;
  mode: GridMode;
  /** Enables pinching between Month, Day and Expanded, and opening a year. */
  onModeChange?(mode: TimelineMode): void;
  /** Scrolls away with the assets. */
  header?: ReactNode;
  /** Shown in place of an empty list. */
  empty?: ReactNode;
  /** Recorded for the assets that are queued from this grid's selection. */
  pendingSource?: PendingSource;
  /** Replaces each tile's badges. It positions itself over the tile, and may hold a button. */
  TileOverlay?: ComponentType<{ asset: AssetRef }>;
  /** Makes the grid a picker: a tap always selects, and this replaces the selection bar. */
  pickerBar?: ReactNode;
  /** Both offsets count from the first row, since the header can load later. */
  initialOffset?: number;
  onScrollSettle?(offset: number): void;
}

/**
 * Shows any list of assets, in any mode, with only the visible rows in memory. It reaches to the
 * bottom of the screen, where its selection bar floats: hide an `ActionBar` during a selection.
 */
export function AssetGrid(props: AssetGridProps): ReactNode {
  const filterText = encodeAssetFilter(props.filter);
  const filter = useMemo(() => decodeAssetFilter(filterText), [filterText]);
  // Another list starts at its top, with nothing selected.
  return <FilteredGrid key={filterText} {...props} filter={filter} />;
}

function FilteredGrid(props: AssetGridProps): ReactNode {
  const { filter, mode, header, empty, pickerBar, pendingSource = 'manual' } = props;
  const { data: outline, isPending, isError, refetch } = useAssetOutline(filter);
  const isSelecting = useSelectionLifetime(pickerBar !== undefined);
  const bottomInset = useFloatingBarClearance();

  function renderPlaceholder(): ReactNode {
    if (outline) return empty ?? <EmptyListState />;
    return isError ? <ErrorState onRetry={() => void refetch()} /> : <GridSkeleton mode={mode} />;
  }

  return (
    <View flex={1}>
      {outline && outline.count > 0 ? (
        <GridScrollView {...props} outline={outline} bottomInset={bottomInset} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: isPending ? 0 : bottomInset }}
        >
          {header}
          {renderPlaceholder()}
        </ScrollView>
      )}
      {pickerBar ?? (isSelecting && <SelectionBar pendingSource={pendingSource} />)}
    </View>
  );
}
