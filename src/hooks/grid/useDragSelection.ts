import * as Haptics from 'expo-haptics';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { IndexRange } from '@/database/assetListRepository';
import type { Point, Size } from '@/domain/geometry';
import { findTargetAt, getAssetIndexAt, type GridLayout } from '@/domain/grid/gridLayout';
import { setDragRange, useSelectionStore } from '@/store/selectionStore';

import type { ScrollWindow } from './useScrollWindow';

export const LONG_PRESS_DELAY_MS = 300;

const AUTO_SCROLL_INTERVAL_MS = 32;
const AUTO_SCROLL_MARGIN = 100;
const AUTO_SCROLL_GAIN = 0.3;

interface DragSelectionOptions extends Pick<ScrollWindow, 'offsetStore' | 'scrollToOffset'> {
  layout: GridLayout;
  headerHeight: number;
  viewport: Size;
  selectRange(range: IndexRange): void;
}

interface DragController {
  setOptions(options: DragSelectionOptions): void;
  startDrag(point: Point): void;
  moveDrag(point: Point): void;
  finishDrag(): void;
}

function createDragController(initialOptions: DragSelectionOptions): DragController {
  let options = initialOptions;
  let drag: { anchorIndex: number; point: Point; timer: ReturnType<typeof setInterval> } | null =
    null;

  function getIndexAt({ x, y }: Point): number {
    const { layout, offsetStore, headerHeight, viewport } = options;
    return getAssetIndexAt(layout, offsetStore.getState() + y - headerHeight, x / viewport.width);
  }

  function moveDrag(point: Point): void {
    if (!drag) return;
    drag.point = point;
    const index = getIndexAt(point);
    if (index === drag.anchorIndex && !useSelectionStore.getState().dragRange) return;
    setDragRange({
      firstIndex: Math.min(index, drag.anchorIndex),
      lastIndex: Math.max(index, drag.anchorIndex),
    });
  }

  function scrollNearEdges(): void {
    // Waiting for a range keeps a plain long press near an edge from scrolling.
    if (!drag || !useSelectionStore.getState().dragRange) return;
    const { viewport, offsetStore, scrollToOffset } = options;
    const topDepth = Math.max(0, AUTO_SCROLL_MARGIN - drag.point.y);
    const bottomDepth = Math.max(0, drag.point.y - (viewport.height - 1.5 * AUTO_SCROLL_MARGIN));
    if (topDepth === bottomDepth) return;
    scrollToOffset(offsetStore.getState() + (bottomDepth - topDepth) * AUTO_SCROLL_GAIN);
    moveDrag(drag.point);
  }

  return {
    moveDrag,
    setOptions(nextOptions) {
      options = nextOptions;
    },
    startDrag(point) {
      const { layout, offsetStore, headerHeight, viewport } = options;
      const offset = offsetStore.getState() + point.y - headerHeight;
      const target = findTargetAt(layout, offset, point.x / viewport.width);
      if (!target) return;
      if ('section' in target) {
        void Haptics.selectionAsync();
        options.selectRange(target.section);
        return;
      }
      drag = {
        anchorIndex: target.assetIndex,
        point,
        timer: setInterval(scrollNearEdges, AUTO_SCROLL_INTERVAL_MS),
      };
    },
    finishDrag() {
      if (!drag) return;
      clearInterval(drag.timer);
      drag = null;
      const range = useSelectionStore.getState().dragRange;
      if (range)
        options.selectRange({
          startIndex: range.firstIndex,
          count: range.lastIndex - range.firstIndex + 1,
        });
    },
  };
}

/**
 * After a long press on an asset, selects every asset between it and the finger. A long press on a
 * header selects its section.
 */
export function useDragSelection(options: DragSelectionOptions): PanGesture {
  const [controller] = useState(() => createDragController(options));
  useEffect(() => controller.setOptions(options));
  useEffect(() => controller.finishDrag, [controller]);
  const isEnabled =
    Number.isFinite(options.layout.metrics.columnCount) && options.layout.assetCount > 0;

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('drag-selection')
        .enabled(isEnabled)
        .runOnJS(true)
        .maxPointers(1)
        // Later than the tile's own long press, which selects the first asset.
        .activateAfterLongPress(LONG_PRESS_DELAY_MS + 60)
        .onStart(controller.startDrag)
        .onUpdate(controller.moveDrag)
        .onFinalize(controller.finishDrag),
    [controller, isEnabled],
  );
}
