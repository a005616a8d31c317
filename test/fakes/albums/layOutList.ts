import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../renderApp';

/** A virtualised list draws its rows only after a layout event. */
export async function layOutList(testID: string): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 2000 };
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } });
  await advanceTime(300);
}
