import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBackgroundTask, type BackgroundTask } from '../backgroundTask';
import type { Workflow, WorkflowContext } from '../workflow';
import { syncDetails } from './syncDetails';
import { syncListing } from './syncListing';
import type { SyncRun, SyncStatus } from './syncRun';

/** Mirrors the system library's metadata into the database. */
export interface LibrarySync extends Workflow {
  status: StoreApi<SyncStatus>;
  /** Resolves when the listing and the details are done. A failure goes to `status.error`. */
  requestSync(): Promise<void>;
}

export function createLibrarySync(context: WorkflowContext<'photoLibrary'>): LibrarySync {
  const status = createStore<SyncStatus>(() => ({
    phase: 'idle',
    indexedCount: 0,
    totalCount: 0,
    error: null,
    isIndexReady: false,
    isSelectionApplied: false,
  }));
  let unsubscribers: (() => void)[] = [];

  function createPhaseTask(
    phase: SyncStatus['phase'],
    work: (run: SyncRun) => Promise<void>,
  ): BackgroundTask {
    return createBackgroundTask(async (signal) => {
      try {
        await work({ ...context, status, signal });
      } catch (error) {
        if (!signal.aborted) status.setState({ error });
      } finally {
        if (status.getState().phase === phase) status.setState({ phase: 'idle' });
      }
    });
  }

  // Two tasks, because details can take minutes on iOS and a new photo must not wait for them.
  const detailsTask = createPhaseTask('details', syncDetails);
  let detailsCompletion = Promise.resolve();
  const listingTask = createPhaseTask('listing', async (run) => {
    status.setState({ error: null });
    function requestDetails(): void {
      if (!run.signal.aborted) detailsCompletion = detailsTask.requestRun();
    }
    // The first page of a scan gets its details at once, so that the map need not wait for the rest.
    const unsubscribe = status.subscribe(({ phase, indexedCount, totalCount }, previous) => {
      const isFirstPage = phase === 'listing' && previous.phase !== 'listing';
      if (isFirstPage && indexedCount < totalCount) requestDetails();
    });
    await syncListing(run).finally(unsubscribe);
    requestDetails();
  });

  async function requestSync(): Promise<void> {
    await listingTask.requestRun();
    await detailsCompletion;
  }

  return {
    status,
    requestSync,
    start() {
      unsubscribers.push(
        context.services.photoLibrary.addChangeListener(requestSync),
        context.libraryAccess.subscribe(requestSync),
      );
      void requestSync();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      // Before the wait, which also covers any run that a restart requests meanwhile.
      status.setState({ isSelectionApplied: false });
      await Promise.all([listingTask.cancel(), detailsTask.cancel()]);
    },
  };
}
