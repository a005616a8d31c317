import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import type { LibraryAccess } from '@/platform/PhotoLibrary';
import type { Services } from '@/platform/Services';

import type { BackgroundTask } from './backgroundTask';
import type { ChangeBus, ChangeTopic } from './changeBus';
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

/** Runs `task` at the start, and after each change to one of `sourceTopics`. */
export function createTaskWorkflow(
  task: BackgroundTask,
  changes: ChangeBus,
  sourceTopics: readonly ChangeTopic[],
): Workflow {
  let unsubscribe: (() => void) | undefined;
  return {
    start() {
      unsubscribe ??= changes.subscribe((topics) => {
        if (topics.some((topic) => sourceTopics.includes(topic))) void task.requestRun();
      });
      void task.requestRun();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      return task.cancel();
    },
  };
}
