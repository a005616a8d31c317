import { useCallback, useLayoutEffect, useRef } from 'react';

import { getAssetIndexAt, getAssetOffset, type GridLayout } from '@/domain/grid/gridLayout';

import type { ScrollWindow } from './useScrollWindow';

/**
 * Keeps the top asset on top when the mode, the width or the header's height changes. Returns the
 * function that names another asset for the next change of mode.
 */
export function useTopAssetAnchor(
  layout: GridLayout,
  headerHeight: number,
  { offsetStore, scrollToOffset }: ScrollWindow,
): (assetIndex: number) => void {
  const previousLayout = useRef(layout);
  const previousHeaderHeight = useRef(headerHeight);
  // Reused until the user scrolls, so that passing through Year does not lose the position.
  const anchor = useRef<{ assetIndex: number; offset: number } | null>(null);

  useLayoutEffect(() => {
    const previousHeight = previousHeaderHeight.current;
    previousHeaderHeight.current = headerHeight;
    const offset = offsetStore.getState();
    if (headerHeight !== previousHeight && offset > previousHeight) {
      scrollToOffset(offset + headerHeight - previousHeight);
    }
  }, [headerHeight, offsetStore, scrollToOffset]);

  useLayoutEffect(() => {
    const previous = previousLayout.current;
    previousLayout.current = layout;
    if (previous.metrics === layout.metrics) return;

    const offset = offsetStore.getState();
    const assetIndex =
      anchor.current && Math.abs(anchor.current.offset - offset) <= 1
        ? anchor.current.assetIndex
        : getAssetIndexAt(previous, offset - headerHeight + 1);
    scrollToOffset(assetIndex === 0 ? 0 : headerHeight + getAssetOffset(layout, assetIndex));
    anchor.current = { assetIndex, offset: offsetStore.getState() };
  }, [headerHeight, layout, offsetStore, scrollToOffset]);

  return useCallback(
    (assetIndex) => {
      anchor.current = { assetIndex, offset: offsetStore.getState() };
    },
    [offsetStore],
  );
}
