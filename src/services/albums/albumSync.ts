import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBackgroundTask } from '../backgroundTask';
import type { Workflow } from '../workflow';
import { mirrorAlbums, refreshStaleSummaries, type AlbumContext } from './mirrorAlbums';

/** Mirrors the system library's albums and their members into the database. */
export interface AlbumSync extends Workflow {
  /** The outcome of the last finished sync; `loading` until the first one ends. */
  status: StoreApi<'loading' | 'ready' | 'failed'>;
  /** Resolves when albums, members and summaries are current. A failure goes to `status`. */
  requestSync(): Promise<void>;
}

export function createAlbumSync(context: AlbumContext): AlbumSync {
  const status: AlbumSync['status'] = createStore(() => 'loading');
  let unsubscribers: (() => void)[] = [];

  const summaryTask = createBackgroundTask((signal) => refreshStaleSummaries(context, signal));
  const mirrorTask = createBackgroundTask(async (signal) => {
    try {
      await mirrorAlbums(context, signal);
      await summaryTask.requestRun();
      status.setState('ready');
    } catch {
      if (!signal.aborted) status.setState('failed');
    }
  });

  return {
    status,
    requestSync: mirrorTask.requestRun,
    start() {
      unsubscribers.push(
        context.services.photoLibrary.addChangeListener(mirrorTask.requestRun),
        context.libraryAccess.subscribe(mirrorTask.requestRun),
        context.changes.subscribe((topics) => {
          if (topics.includes('assets')) void summaryTask.requestRun();
        }),
      );
      void mirrorTask.requestRun();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      await Promise.all([mirrorTask.cancel(), summaryTask.cancel()]);
    },
  };
}
