import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useScrollWindow, type ScrollWindow } from '../useScrollWindow';

const JUMP_OFFSET = 32_000;

function renderAfterJump(): { current: ScrollWindow } {
  jest.useFakeTimers();
  const options = {
    scrollViewRef: { current: null },
    contentHeight: 100_000,
    viewportHeight: 800,
    initialOffset: 0,
  };
  const { result } = renderHook(() => useScrollWindow(options));
  act(() => result.current.scrollToOffset(JUMP_OFFSET));
  return result;
}

/** Delivers one event per offset, with no render in between. */
function emitScrollEvents({ scrollViewProps }: ScrollWindow, offsets: number[]): void {
  act(() => {
    for (const y of offsets) {
      const event = { nativeEvent: { contentOffset: { x: 0, y } } };
      scrollViewProps.onScroll?.(event as NativeSyntheticEvent<NativeScrollEvent>);
    }
  });
}

it('renders little beyond the viewport after the scroll event of a jump', () => {
  const result = renderAfterJump();

  emitScrollEvents(result.current, [JUMP_OFFSET]);

  expect(result.current.renderRange).toEqual({ top: 31_880, bottom: 32_920 });
});

it('renders further ahead once the list scrolls away from a jump', () => {
  const result = renderAfterJump();

  emitScrollEvents(result.current, [JUMP_OFFSET + 10]);

  expect(result.current.renderRange).toEqual({ top: 31_600, bottom: 33_360 });
});

it('renders the rows of a jump whose event follows a late event from an earlier offset', () => {
  const result = renderAfterJump();

  emitScrollEvents(result.current, [5000, JUMP_OFFSET]);

  expect(result.current.renderRange).toEqual({ top: 31_600, bottom: 33_360 });
});
