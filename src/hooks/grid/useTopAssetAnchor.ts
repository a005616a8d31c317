import { useCallback, useLayoutEffect, useRef } from 'react';

import { getAssetIndexAt, getAssetOffset, type GridLayout } from '@/domain/grid/gridLayout';

import type { ScrollWindow } from './useScrollWindow';

/**
 * Keeps the top asset on top when the mode or the width changes. Returns the function that names
 * another asset for the next such change.
 */
export function useTopAssetAnchor(
  layout: GridLayout,
  headerHeight: number,
  { offsetStore, scrollToOffset }: ScrollWindow,
): (assetIndex: number) => void {
  const previousLayout = useRef(layout);
  // Reused until the user scrolls, so that passing through Year does not lose the position.
  const anchor = useRef<{ assetIndex: number; offset: number } | null>(null);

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
