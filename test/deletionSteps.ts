import { fireEvent, screen } from '@testing-library/react-native';

import { queueAssets } from '@/services/assetDecisions';

import type { TestServices } from './createTestServices';
import type { FakeLibraryOptions } from './fakes/FakePhotoLibrary';
import { openSyncedContext } from './openSyncedContext';
import { advanceTime } from './renderApp';

/** Outlasts a sheet's animation, and ends before a toast hides. */
const SETTLE_DURATION_MS = 500;

/** Services as an earlier launch left them: the library indexed, and `pendingIds` queued. */
export async function createServicesWithPending(
  libraryOptions: FakeLibraryOptions,
  pendingIds: readonly string[],
): Promise<TestServices> {
  // `renderApp` leaves the fake clock on, under which the sync would never yield back.
  jest.useRealTimers();
  const context = await openSyncedContext(libraryOptions);
  await queueAssets(context, pendingIds, 'manual');
  context.changes.dispose();
  return context.services;
}

/** Presses the last button called `name`, which is the sheet's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons[buttons.length - 1] as (typeof buttons)[number]);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Presses Delete all on the screen, then in the in-app confirmation. */
export async function confirmDeleteAll(): Promise<void> {
  await pressButton('Delete all');
  await pressButton('Delete all');
}
