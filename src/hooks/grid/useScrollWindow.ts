import { clamp } from 'es-toolkit/math/clamp';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCanvasOrigin, MAX_CANVAS_HEIGHT } from '@/domain/grid/scrollCanvas';

/** Rows are chosen again each time the offset crosses a multiple of this distance. */
const WINDOW_STEP = 160;
/** Rows this far outside the viewport are rendered ahead. */
const OVERSCAN = 400;
/** The overscan on opening and after a jump, when every row is new. It lasts until a scroll. */
const JUMP_OVERSCAN = 120;
const SETTLE_DELAY_MS = 300;

interface ScrollWindowOptions {
  scrollViewRef: RefObject<ScrollView | null>;
  contentHeight: number;
  viewportHeight: number;
  initialOffset: number;
  onSettle?(offset: number): void;
}

export interface ScrollWindow {
  /** The exact offset into the content. It changes on every frame of a scroll. */
  offsetStore: StoreApi<number>;
  /** The content offsets between which rows are rendered. */
  renderRange: { top: number; bottom: number };
  /** The content offset of the canvas's top edge. */
  canvasOrigin: number;
  canvasHeight: number;
  scrollToOffset(offset: number): void;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag' | 'onContentSizeChange'>;
}

/** Tracks which part of a list of known height is on screen, and moves it. */
export function useScrollWindow(options: ScrollWindowOptions): ScrollWindow {
  const { scrollViewRef, contentHeight, viewportHeight, initialOffset, onSettle } = options;
  const maxOffset = Math.max(0, contentHeight - viewportHeight);
  const [offsetStore] = useState(() => createStore<number>(() => initialOffset));
  // The offset, rounded down to `WINDOW_STEP`. Null until the list scrolls away from `jump`.
  const [windowOffset, setWindowOffset] = useState<number | null>(null);
  const [jump, setJump] = useState({
    offset: initialOffset,
    origin: getCanvasOrigin(initialOffset, contentHeight),
  });
  const isJumpUnsettled = useRef(true);

  const scrollToOffset = useCallback(
    (requestedOffset: number) => {
      const offset = clamp(requestedOffset, 0, maxOffset);
      isJumpUnsettled.current = true;
      offsetStore.setState(offset);
      setWindowOffset(null);
      setJump({ offset, origin: getCanvasOrigin(offset, contentHeight) });
    },
    [contentHeight, maxOffset, offsetStore],
  );

  const applyJump = useCallback(() => {
    scrollViewRef.current?.scrollTo({ y: jump.offset - jump.origin, animated: false });
  }, [jump, scrollViewRef]);
  useLayoutEffect(applyJump, [applyJump]);

  useEffect(() => {
    function handleSettle(): void {
      const offset = offsetStore.getState();
      isJumpUnsettled.current = false;
      onSettle?.(offset);
      if (offset > maxOffset + 1 || getCanvasOrigin(offset, contentHeight) !== jump.origin)
        scrollToOffset(offset);
    }
    let timer = setTimeout(handleSettle, SETTLE_DELAY_MS);
    const unsubscribe = offsetStore.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(handleSettle, SETTLE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [contentHeight, jump, maxOffset, offsetStore, onSettle, scrollToOffset]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = jump.origin + Math.max(0, nativeEvent.contentOffset.y);
    offsetStore.setState(offset);
    // A jump also emits a scroll event, at its offset rounded to a pixel.
    const isAtJump = Math.abs(offset - jump.offset) <= 1;
    // An updater, because a late event from an earlier offset can precede it before any render.
    setWindowOffset((current) =>
      current === null && isAtJump ? null : offset - (offset % WINDOW_STEP),
    );
  }

  const top = Math.min(windowOffset ?? jump.offset, maxOffset);
  const bottom = top + viewportHeight;
  return {
    offsetStore,
    renderRange:
      windowOffset === null
        ? { top: top - JUMP_OVERSCAN, bottom: bottom + JUMP_OVERSCAN }
        : { top: top - OVERSCAN, bottom: bottom + WINDOW_STEP + OVERSCAN },
    canvasOrigin: jump.origin,
    canvasHeight: Math.min(contentHeight, MAX_CANVAS_HEIGHT),
    scrollToOffset,
    scrollViewProps: {
      onScroll: handleScroll,
      onScrollBeginDrag: () => {
        isJumpUnsettled.current = false;
      },
      // Android runs a scroll command before it mounts a new height, and clamps it to the old one.
      onContentSizeChange: () => {
        if (isJumpUnsettled.current) applyJump();
      },
    },
  };
}
