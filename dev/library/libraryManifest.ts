import type { FakeAlbum, FakeAsset } from '@test/fakes/FakePhotoLibrary';

import type { EntryRecognition } from '../DevContext';
import type { GeneratedAsset, GeneratorOptions } from './generateAssets';

/** One file of a library directory. `asset.id` is its path relative to the directory. */
export interface LibraryEntry {
  asset: FakeAsset;
  recognition: EntryRecognition;
  /** Absolute paths. A video without a poster has no `imagePath`; a still has no `videoPath`. */
  imagePath: string | null;
  videoPath: string | null;
}

export interface LibraryContents {
  entries: LibraryEntry[];
  albums: FakeAlbum[];
}

/** What the media server tells the browser. */
export interface LibraryManifest extends LibraryContents {
  /** Changes whenever any other field does. */
  libraryId: string;
  /** The metadata under which `entries` repeat, or options to generate it. Null uses them as they are. */
  generation: GeneratorOptions | { assets: GeneratedAsset[]; albums: FakeAlbum[] } | null;
}

export function indexEntries(entries: readonly LibraryEntry[]): Map<string, LibraryEntry> {
  return new Map(entries.map((entry) => [entry.asset.id, entry]));
}

export function getEntry(entriesById: ReadonlyMap<string, LibraryEntry>, id: string): LibraryEntry {
  const entry = entriesById.get(id);
  if (!entry) throw new Error(`No library entry has id "${id}"`);
  return entry;
}

export function getImagePath({ asset, imagePath }: LibraryEntry): string {
  if (!imagePath) throw new Error(`Library entry "${asset.id}" has no imagePath`);
  return imagePath;
}
