import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import type { LibraryAccess } from '@/platform/PhotoLibrary';
import type { Services } from '@/platform/Services';

import type { ChangeBus } from './changeBus';
import type { Scheduler } from './scheduler';

/** What a workflow may use. Naming the services it needs lets Node run it without any views. */
export interface WorkflowContext<ServiceName extends keyof Services = never> {
  services: Pick<Services, ServiceName>;
  database: Database;
  changes: ChangeBus;
  scheduler: Scheduler;
  libraryAccess: StoreApi<LibraryAccess>;
}

/** Background work that runs while the app can read the library. It can restart after a stop. */
export interface Workflow {
  /** Subscribes to changes and catches up on outstanding work. */
  start(): void;
  /** Resolves once the workflow no longer touches the database. */
  stop(): Promise<void>;
}
