import { createStore } from 'zustand/vanilla';

import { openDatabase } from '@/database/openDatabase';
import type { LibraryAccess } from '@/platform/PhotoLibrary';
import type { Services } from '@/platform/Services';

import { createChangeBus } from './changeBus';
import { createScheduler } from './scheduler';
import type { WorkflowContext } from './workflow';

/** Opens and migrates the database, and reads the current library access. Starts no work. */
export async function createWorkflowContext<
  GivenServices extends Pick<Services, 'photoLibrary' | 'openDatabase'>,
>(services: GivenServices): Promise<WorkflowContext & { services: GivenServices }> {
  const access = await services.photoLibrary.getAccess();
  return {
    services,
    database: await openDatabase(await services.openDatabase()),
    changes: createChangeBus(),
    scheduler: createScheduler(),
    libraryAccess: createStore<LibraryAccess>(() => access),
  };
}
