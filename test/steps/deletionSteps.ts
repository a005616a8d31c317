import { queueAssets } from '@/services/assetDecisions';

import type { TestServices } from '../createTestServices';
import type { FakeLibraryOptions } from '../fakes/FakePhotoLibrary';
import { openSyncedContext } from '../openSyncedContext';
import { pressButton, pressLastButton } from './screenSteps';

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

/** Presses Delete all on the screen, then in the in-app confirmation. */
export async function confirmDeleteAll(): Promise<void> {
  await pressButton('Delete all');
  await pressLastButton('Delete all');
}
