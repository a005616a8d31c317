import type { LibrarySync } from '@/services/sync/librarySync';

/** Unlike `requestSync`, rejects if the sync fails. */
export async function syncLibrary({ librarySync }: { librarySync: LibrarySync }): Promise<void> {
  await librarySync.requestSync();
  const { error } = librarySync.status.getState();
  if (error) throw error;
}
