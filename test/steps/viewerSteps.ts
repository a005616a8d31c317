import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { encodeAssetFilter, type AssetFilter } from '@/domain/assetFilter';
import type { Point } from '@/domain/geometry';

import { advanceTime } from '../renderApp';

const LAYOUT_DURATION_MS = 200;
const HOLD_DURATION_MS = 500;

/** Opens Detail in a 400 × 800 viewport. */
export async function openViewer(assetId: string, filter: AssetFilter = {}): Promise<void> {
  act(() =>
    router.push({ pathname: '/viewer', params: { assetId, filter: encodeAssetFilter(filter) } }),
  );
  fireEvent(screen.getByTestId('viewer'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
  await advanceTime(LAYOUT_DURATION_MS);
}

/** Rests a finger on the open photo, and returns the function that lifts it. */
export async function holdPhoto(assetId: string, point: Point): Promise<() => void> {
  const { handlerTag } = getByGestureTestId(`hold-${assetId}`);
  // `fireGestureHandler` always runs a gesture to its end, and so cannot keep a finger down.
  function changeState(oldState: State, state: State): void {
    act(() => {
      DeviceEventEmitter.emit('onGestureHandlerStateChange', {
        handlerTag,
        oldState,
        state,
        ...point,
      });
    });
  }
  changeState(State.UNDETERMINED, State.BEGAN);
  await advanceTime(HOLD_DURATION_MS);
  return () => changeState(State.BEGAN, State.FAILED);
}
