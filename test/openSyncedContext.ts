import { createWorkflowContext } from '@/services/createWorkflowContext';
import { createLibrarySync, type LibrarySync } from '@/services/sync/librarySync';
import type { WorkflowContext } from '@/services/workflow';

import { createTestServices, type TestServices } from './createTestServices';
import type { FakeLibraryOptions } from './fakes/FakePhotoLibrary';
import { syncLibrary } from './syncLibrary';

export interface SyncedContext extends WorkflowContext {
  services: TestServices;
  /** Not started: call `requestSync` after changing `services.photoLibrary`. */
  librarySync: LibrarySync;
}

const openContexts: WorkflowContext[] = [];

// A throttled change leaves a timer running.
afterAll(() => openContexts.forEach(({ changes }) => changes.dispose()));

/** A workflow context over fakes and real SQLite, with the library already indexed. */
export async function openSyncedContext(
  libraryOptions: FakeLibraryOptions = {},
): Promise<SyncedContext> {
  const context = await createWorkflowContext(createTestServices(libraryOptions));
  openContexts.push(context);
  const librarySync = createLibrarySync(context);
  await syncLibrary({ librarySync });
  return { ...context, librarySync };
}
