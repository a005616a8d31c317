import { startOfToday } from 'date-fns/startOfToday';

import { getCacheKey } from '../cache';
import type { LibraryManifest } from './libraryManifest';
import { readLibraryDirectory } from './readLibraryDirectory';

/** With `assetCount`, the files of `directory` repeat under that many generated assets. */
export async function createManifest(
  directory: string,
  assetCount?: number,
): Promise<LibraryManifest> {
  const contents = await readLibraryDirectory(directory);
  const generation =
    assetCount === undefined ? null : { assetCount, endTime: startOfToday().getTime() };
  return { ...contents, generation, libraryId: getCacheKey([contents, generation]) };
}
