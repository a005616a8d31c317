import { fireEvent, screen } from '@testing-library/react-native';
import exifr from 'exifr';

import type { TestServices } from '../createTestServices';
import { advanceTime } from '../renderApp';

/** Long enough for steadiness, several detections or a save. */
export const SETTLE_DURATION_MS = 1000;

export async function pressControl(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Reads the file that the library imported last, with a reader that the app does not use. */
export function readSavedExif(services: TestServices): Promise<Record<string, unknown>> {
  const fileUri = services.photoLibrary.savedFileUris.at(-1);
  if (!fileUri) throw new Error('The library has imported no photo');
  return exifr.parse(services.captureFiles.getLastContent(fileUri));
}
