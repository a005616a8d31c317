import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '../renderApp';

/** Outlasts a sheet's animation and the queries of a screen, and ends before a toast hides. */
export const SETTLE_DURATION_MS = 500;
/** Outlasts the throttling of background changes. */
export const UPDATE_DURATION_MS = 1500;

type GestureEvents = Parameters<typeof fireGestureHandler>[1];

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

/** For a button whose result comes from a workflow. */
export async function pressAndAwaitUpdate(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceTime(UPDATE_DURATION_MS - SETTLE_DURATION_MS);
}

/** For a sheet's button that repeats the name of one beneath it. */
export async function pressLastButton(name: string): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  buttons.slice(-1).forEach((button) => fireEvent.press(button));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function performGesture(testId: string, events: GestureEvents): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function scrollGrid(y: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('asset-grid'), { nativeEvent: { contentOffset: { y } } });
  await advanceTime(SETTLE_DURATION_MS);
}

/** The assets of the rendered tiles, from the top. */
export function getTileIds(): string[] {
  return screen.queryAllByTestId(/^tile-/).map((tile) => tile.props.testID.slice('tile-'.length));
}
