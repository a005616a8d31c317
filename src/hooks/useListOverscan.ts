import { useState } from 'react';

/** `windowSize` counts viewports: 1 for the visible rows, and half of the rest on each side. */
const INITIAL_WINDOW_SIZE = 2;
const SCROLLED_WINDOW_SIZE = 5;

interface ListOverscan {
  windowSize: number;
  onScroll(): void;
}

/**
 * Props for a `FlatList` whose rows are costly. It opens with half a viewport of rows ahead,
 * and renders two viewports ahead from its first scroll event.
 */
export function useListOverscan(initialWindowSize = INITIAL_WINDOW_SIZE): ListOverscan {
  const [hasScrolled, setHasScrolled] = useState(false);
  return {
    windowSize: hasScrolled ? SCROLLED_WINDOW_SIZE : initialWindowSize,
    onScroll: () => setHasScrolled(true),
  };
}
