import { renderHook } from '@testing-library/react-native';
import type { GestureResponderEvent } from 'react-native';

import { TOUCH_TIMEOUT_MS, useTouchPause } from '../useTouchPause';

const EVENT = {} as GestureResponderEvent;

function startTouch(): { handlers: ReturnType<typeof useTouchPause>; setPaused: jest.Mock } {
  jest.useFakeTimers();
  const scheduler = { setPaused: jest.fn(), waitForIdle: jest.fn() };
  const handlers = renderHook(() => useTouchPause(scheduler)).result.current;
  handlers.onTouchStart(EVENT);
  return { handlers, setPaused: scheduler.setPaused };
}

it('pauses background work until the finger lifts', () => {
  const { handlers, setPaused } = startTouch();

  handlers.onTouchEnd(EVENT);

  expect(setPaused.mock.calls).toEqual([
    ['touch', true],
    ['touch', false],
  ]);
});

it('resumes after the timeout when the touch end is lost', () => {
  const { setPaused } = startTouch();

  jest.advanceTimersByTime(TOUCH_TIMEOUT_MS);

  expect(setPaused).toHaveBeenLastCalledWith('touch', false);
});

it.each(['onTouchMove', 'onTouchCancel'] as const)('restarts the timeout in %s', (handlerName) => {
  const { handlers, setPaused } = startTouch();
  jest.advanceTimersByTime(TOUCH_TIMEOUT_MS - 1);

  handlers[handlerName](EVENT);
  jest.advanceTimersByTime(TOUCH_TIMEOUT_MS - 1);

  expect(setPaused).toHaveBeenLastCalledWith('touch', true);
});
