import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBackgroundTask } from '../backgroundTask';
import type { Workflow } from '../workflow';
import { mirrorAlbums, type AlbumContext } from './mirrorAlbums';

/** Mirrors the system library's albums and their members into the database. */
export interface AlbumSync extends Workflow {
  /** The outcome of the last finished sync; `loading` until the first one ends. */
  status: StoreApi<'loading' | 'ready' | 'failed'>;
  /** Resolves when albums and members are current. A failure goes to `status`. */
  requestSync(): Promise<void>;
}

export function createAlbumSync(context: AlbumContext): AlbumSync {
  const status: AlbumSync['status'] = createStore(() => 'loading');
  let unsubscribers: (() => void)[] = [];

  const mirrorTask = createBackgroundTask(async (signal) => {
    try {
      await mirrorAlbums(context, signal);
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
      );
      void mirrorTask.requestRun();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      await mirrorTask.cancel();
    },
  };
}
