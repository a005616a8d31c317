import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { LuminanceImage } from '@/domain/analysis/luminanceImage';

import { CACHE_DIRECTORY, getCacheKey } from '../cache';
import { decodePixels, resizeImage } from '../library/decodeImage';
import { getImagePath, type LibraryEntry } from '../library/libraryManifest';

const IMAGE_DIRECTORY = path.join(CACHE_DIRECTORY, 'resized');

/** Resolves with the path of a JPEG copy that has neither side above `maxSize`. */
export function cacheImage(entry: LibraryEntry, maxSize: number): Promise<string> {
  return cacheFile(entry, `${maxSize}.jpg`, (imagePath) =>
    resizeImage(imagePath, maxSize).jpeg({ quality: 85 }).toBuffer(),
  );
}

export async function readCachedPixels(entry: LibraryEntry): Promise<LuminanceImage> {
  const cachedPath = await cacheFile(entry, 'pixels', async (imagePath) =>
    serialize(await decodePixels(imagePath)),
  );
  return deserialize(await readFile(cachedPath));
}

async function cacheFile(
  entry: LibraryEntry,
  suffix: string,
  createContent: (imagePath: string) => Promise<Buffer>,
): Promise<string> {
  const { id, modifiedAt, fileSize } = entry.asset;
  const cacheKey = getCacheKey([id, modifiedAt, fileSize]);
  const cachedPath = path.join(IMAGE_DIRECTORY, `${cacheKey}.${suffix}`);
  if (!existsSync(cachedPath)) {
    await mkdir(IMAGE_DIRECTORY, { recursive: true });
    // The rename keeps a concurrent request from reading a partial file.
    const partialPath = `${cachedPath}.${randomUUID()}`;
    await writeFile(partialPath, await createContent(getImagePath(entry)));
    await rename(partialPath, cachedPath);
  }
  return cachedPath;
}
