import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { SqlConnection } from '@/platform/SqlConnection';
import type { FakeAlbum } from '@test/fakes/FakePhotoLibrary';

import { DEV_SETTINGS_KEY, LIBRARY_ID_KEY } from '../devSettings';
import type { LibraryEntry } from '../library/libraryManifest';

const DATABASE_NAME = 'keeplight.db';
const LIBRARY_EDITS_KEY = 'dev.libraryEdits';

/** What the simulated phone remembers on top of the read-only library directory. */
export interface LibraryEdits {
  deletedIds: string[];
  favoriteById: Record<string, boolean>;
  savedEntries: LibraryEntry[];
  /** Null until they are first changed. */
  selectedIds: string[] | null;
  albums: FakeAlbum[] | null;
}

export function loadLibraryEdits(): LibraryEdits {
  const json = localStorage.getItem(LIBRARY_EDITS_KEY);
  if (json) return JSON.parse(json);
  return { deletedIds: [], favoriteById: {}, savedEntries: [], selectedIds: null, albums: null };
}

export function saveLibraryEdits(edits: LibraryEdits): void {
  localStorage.setItem(LIBRARY_EDITS_KEY, JSON.stringify(edits));
}

export async function openPhoneDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // The browser build has no shared memory, and supports WAL only under an exclusive lock.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}

/** Replaces the app's database with the SQLite file at `url`, which must not be in WAL mode. */
export async function importPhoneDatabase(url: string): Promise<void> {
  const response = await fetch(url);
  const sourceDatabase = await deserializeDatabaseAsync(
    new Uint8Array(await response.arrayBuffer()),
  );
  await deleteDatabaseAsync(DATABASE_NAME);
  const destDatabase = await openDatabaseAsync(DATABASE_NAME);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
}

/** Erases what was stored for another library, and then resolves with true. Keeps the dev settings. */
export async function eraseOtherLibrary(libraryId: string): Promise<boolean> {
  const storedId = localStorage.getItem(LIBRARY_ID_KEY);
  const isOtherLibrary = storedId !== null && storedId !== libraryId;
  if (isOtherLibrary) {
    await deleteDatabaseAsync(DATABASE_NAME);
    Object.keys(localStorage)
      .filter((key) => key !== DEV_SETTINGS_KEY)
      .forEach((key) => localStorage.removeItem(key));
  }
  localStorage.setItem(LIBRARY_ID_KEY, libraryId);
  return isOtherLibrary;
}

/** The database is open now, so the erasure itself happens on the next load. */
export function resetPhone(): void {
  localStorage.removeItem(DEV_SETTINGS_KEY);
  localStorage.setItem(LIBRARY_ID_KEY, 'reset');
  location.assign('/');
}
