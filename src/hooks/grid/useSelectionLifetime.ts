import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { clearSelection, useSelectionStore } from '@/store/selectionStore';

/** Ends the selection when the grid loses focus or unmounts, and on Android's back button. */
export function useSelectionLifetime(): boolean {
  const isFocused = useIsScreenFocused();
  const isSelecting = useSelectionStore((selection) => selection.isActive) && isFocused;

  useEffect(() => (isFocused ? clearSelection : undefined), [isFocused]);

  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      clearSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  return isSelecting;
}
