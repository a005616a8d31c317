import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type ErrorRequestHandler } from 'express';

import { CACHE_DIRECTORY, getCacheKey } from '../cache';
import { decodePixels, resizeImage } from '../library/decodeImage';
import {
  getEntry,
  getImagePath,
  indexEntries,
  type LibraryEntry,
  type LibraryManifest,
} from '../library/libraryManifest';
import { readLibraryDirectory, readLibraryEntry } from '../library/readLibraryDirectory';

const IMAGE_DIRECTORY = path.join(CACHE_DIRECTORY, 'resized');
const SAVED_DIRECTORY = path.join(CACHE_DIRECTORY, 'saved');
const SEND_OPTIONS = { dotfiles: 'allow', maxAge: '1h' } as const;

/**
 * Serves the files of `manifest` on a free loopback port, and resolves with its origin.
 * A request names an entry and never a path, and only scripts from `appOrigin` can read a response.
 */
export async function startMediaServer(
  manifest: LibraryManifest,
  appOrigin: string,
): Promise<string> {
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  await mkdir(SAVED_DIRECTORY, { recursive: true });
  const { entries: savedEntries } = await readLibraryDirectory(SAVED_DIRECTORY);
  const entriesById = indexEntries([...savedEntries, ...manifest.entries]);

  const app = express();
  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', appOrigin);
    response.set('Access-Control-Expose-Headers', 'Image-Width, Image-Height');
    next();
  });
  app.get('/manifest', (_request, response) => {
    response.json(manifest);
  });
  app.get('/image/:maxSize/:id', async ({ params }, response) => {
    response.sendFile(
      await cacheImage(getEntry(entriesById, params.id), Number(params.maxSize)),
      SEND_OPTIONS,
    );
  });
  app.get('/pixels/:maxSize/:id', async ({ params }, response) => {
    const image = await decodePixels(
      getImagePath(getEntry(entriesById, params.id)),
      Number(params.maxSize),
    );
    response.set({ 'Image-Width': image.width, 'Image-Height': image.height });
    response.set('Cache-Control', 'max-age=3600').send(image.data);
  });
  app.get('/video/:id', ({ params }, response) => {
    const { videoPath } = getEntry(entriesById, params.id);
    if (!videoPath) throw new Error(`Entry "${params.id}" has no video`);
    response.sendFile(videoPath, SEND_OPTIONS);
  });
  app.post(
    '/saved',
    express.raw({ type: () => true, limit: '50mb' }),
    async (request, response) => {
      const file = `IMG_${Date.now()}.JPG`;
      await writeFile(path.join(SAVED_DIRECTORY, file), request.body);
      const entry = await readLibraryEntry(SAVED_DIRECTORY, { file });
      entriesById.set(file, entry);
      response.json(entry);
    },
  );
  app.use(sendError);

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A missing or undecodable file is an ordinary answer, for which the app draws a placeholder. */
const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (!response.headersSent) response.status(404).type('text').send(String(error));
};

async function cacheImage(entry: LibraryEntry, maxSize: number): Promise<string> {
  const { id, modifiedAt, fileSize } = entry.asset;
  const cacheKey = getCacheKey([id, modifiedAt, fileSize, maxSize]);
  const cachedPath = path.join(IMAGE_DIRECTORY, `${cacheKey}.jpg`);
  if (!existsSync(cachedPath)) {
    // The rename keeps a concurrent request from reading a partial file.
    const partialPath = `${cachedPath}.${randomUUID()}`;
    await resizeImage(getImagePath(entry), maxSize).jpeg({ quality: 85 }).toFile(partialPath);
    await rename(partialPath, cachedPath);
  }
  return cachedPath;
}
