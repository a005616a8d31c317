import { useEffect } from 'react';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { clearSelection, startSelection, useSelectionStore } from '@/store/selectionStore';

/**
 * Ends the selection when the grid loses focus or unmounts, and on Android's back button. A picker
 * selects for as long as it has the focus.
 */
export function useSelectionLifetime(isPicker: boolean): boolean {
  const isFocused = useIsScreenFocused();
  const isSelecting = useSelectionStore((selection) => selection.isActive) && isFocused;

  useEffect(() => (isFocused ? clearSelection : undefined), [isFocused]);
  useEffect(() => {
    if (isPicker && isFocused && !isSelecting) startSelection();
  }, [isFocused, isPicker, isSelecting]);
  useBackHandler(isSelecting && !isPicker, clearSelection);

  return isSelecting;
}
