import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Outlasts the throttling of background changes. */
export const UPDATE_DURATION_MS = 1500;

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(UPDATE_DURATION_MS);
}

export function runCulling(): Promise<void> {
  return pressButton(/^Analyze \d+ photos?$/);
}
