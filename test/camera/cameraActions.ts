import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../renderApp';

/** Long enough for steadiness, several detections or a save. */
export const SETTLE_DURATION_MS = 1000;

export async function pressControl(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}
