import { useEffect } from 'react';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { clearSelection, useSelectionStore } from '@/store/selectionStore';

/** Ends the selection when the grid loses focus or unmounts, and on Android's back button. */
export function useSelectionLifetime(): boolean {
  const isFocused = useIsScreenFocused();
  const isSelecting = useSelectionStore((selection) => selection.isActive) && isFocused;

  useEffect(() => (isFocused ? clearSelection : undefined), [isFocused]);
  useBackHandler(isSelecting, clearSelection);

  return isSelecting;
}
