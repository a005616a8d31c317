import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 280;

/** True when the text is too large for the window to fit two columns of it in one row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS;
}
