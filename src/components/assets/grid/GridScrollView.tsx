import { clamp } from 'es-toolkit/math/clamp';
import { useScrollToTop } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAssetIdRange, type IndexRange } from '@/database/assetListRepository';
import type { AssetListOutline } from '@/domain/assetListOutline';
import type { Size } from '@/domain/geometry';
import { buildGridLayout, getVisibleRows } from '@/domain/grid/gridLayout';
import { getGridMetrics, getZoomedMode } from '@/domain/grid/gridMetrics';
import { buildScrubberStops } from '@/domain/grid/scrubberScale';
import { useDragSelection } from '@/hooks/grid/useDragSelection';
import { GridContext, type GridContextValue } from '@/hooks/grid/useGridContext';
import { useScrollWindow } from '@/hooks/grid/useScrollWindow';
import { useTopAssetAnchor } from '@/hooks/grid/useTopAssetAnchor';
import { useAction } from '@/hooks/useAction';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { setAssetsSelected, setDragRange } from '@/store/selectionStore';
import { TEXT_VARIANTS } from '@/theme/typography';

import type { AssetGridProps } from '../AssetGrid';
import { DateScrubber } from './DateScrubber';
import { GridRowView } from './GridRowView';

const MIN_SCREEN_COUNT_FOR_SCRUBBER = 3;

interface GridScrollViewProps extends AssetGridProps {
  outline: AssetListOutline;
  bottomInset: number;
}

export function GridScrollView(props: GridScrollViewProps): ReactNode {
  const {
    filter,
    mode,
    outline,
    header,
    bottomInset,
    initialOffset = 0,
    TileOverlay,
    onModeChange,
    onScrollSettle,
  } = props;
  const { database } = useRuntime();
  const { openViewer } = useAssetNavigation();
  const runAction = useAction();
  const windowSize = useWindowDimensions();
  const fontScale = clamp(windowSize.fontScale, 1, TEXT_VARIANTS.body.maxScale);
  const [viewport, setViewport] = useState<Size>(windowSize);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { width } = viewport;
  const metrics = useMemo(
    () => getGridMetrics(mode, { width, fontScale }),
    [mode, width, fontScale],
  );
  const layout = useMemo(() => buildGridLayout(outline, metrics), [outline, metrics]);
  const stops = useMemo(() => buildScrubberStops(outline, layout), [outline, layout]);

  const onSettle = useCallback(
    (offset: number) => onScrollSettle?.(Math.max(0, offset - headerHeight)),
    [headerHeight, onScrollSettle],
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollWindow = useScrollWindow({
    scrollViewRef,
    contentHeight: headerHeight + layout.height + bottomInset,
    viewportHeight: viewport.height,
    initialOffset,
    onSettle,
  });
  const { offsetStore, scrollToOffset, canvasOrigin, renderRange } = scrollWindow;
  const setAnchor = useTopAssetAnchor(layout, headerHeight, scrollWindow);

  const scrollToTopRef = useRef({ scrollToTop: () => scrollToOffset(0) });
  useScrollToTop(scrollToTopRef);

  const loadAssetIds = useCallback(
    (range: IndexRange) => getAssetIdRange(database, filter, outline, range),
    [database, filter, outline],
  );
  const context = useMemo<GridContextValue>(
    () => ({
      filter,
      TileOverlay,
      loadAssetIds,
      openAsset: (assetId) => openViewer(filter, assetId),
      openYear(assetIndex) {
        setAnchor(assetIndex);
        onModeChange?.('month');
      },
    }),
    [filter, TileOverlay, loadAssetIds, onModeChange, openViewer, setAnchor],
  );

  const dragGesture = useDragSelection({
    layout,
    headerHeight,
    viewport,
    offsetStore,
    scrollToOffset,
    selectRange: (range) =>
      runAction(() =>
        loadAssetIds(range)
          .then((ids) => setAssetsSelected(ids, true))
          .finally(() => setDragRange(null)),
      ),
  });
  const gesture = useMemo(() => {
    const pinchGesture = Gesture.Pinch()
      .withTestId('grid-pinch')
      .enabled(onModeChange !== undefined)
      .runOnJS(true)
      .onEnd(({ scale }) => {
        const zoomedMode = getZoomedMode(mode, scale);
        if (zoomedMode) onModeChange?.(zoomedMode);
      });
    return Gesture.Race(dragGesture, Gesture.Simultaneous(pinchGesture, Gesture.Native()));
  }, [dragGesture, mode, onModeChange]);

  const rows = getVisibleRows(
    layout,
    renderRange.top - headerHeight,
    renderRange.bottom - headerHeight,
  );
  const hasScrubber =
    mode !== 'year' &&
    layout.height > MIN_SCREEN_COUNT_FOR_SCRUBBER * viewport.height &&
    stops.length > 0;

  return (
    <GridContext value={context}>
      <View
        style={styles.container}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setViewport(nativeEvent.layout)
        }
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <ScrollView
            ref={scrollViewRef}
            testID="asset-grid"
            scrollEventThrottle={16}
            showsVerticalScrollIndicator={!hasScrubber}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ height: scrollWindow.canvasHeight, overflow: 'hidden' }}
            {...scrollWindow.scrollViewProps}
          >
            {canvasOrigin === 0 && (
              <View
                testID="grid-header"
                onLayout={({ nativeEvent }) =>
                  nativeEvent.layout.width > 0 && setHeaderHeight(nativeEvent.layout.height)
                }
              >
                {header}
              </View>
            )}
            {rows.map(({ key, top, ...row }) => (
              <GridRowView
                key={`${mode}:${key}`}
                {...row}
                top={headerHeight + top - canvasOrigin}
                mode={mode}
                columnCount={metrics.columnCount}
                width={width}
                fontScale={fontScale}
              />
            ))}
          </ScrollView>
        </GestureDetector>
        {hasScrubber && (
          <DateScrubber
            stops={stops}
            offsetStore={offsetStore}
            headerHeight={headerHeight}
            height={viewport.height - bottomInset}
            scrollToOffset={scrollToOffset}
          />
        )}
      </View>
    </GridContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
