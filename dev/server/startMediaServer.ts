import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type ErrorRequestHandler, type Express, type Router } from 'express';

import { CACHE_DIRECTORY } from '../cache';
import { getEntry, indexEntries, type LibraryManifest } from '../library/libraryManifest';
import { readLibraryDirectory, readLibraryEntry } from '../library/readLibraryDirectory';
import { cacheImage, readCachedPixels } from './imageCache';

const SAVED_DIRECTORY = path.join(CACHE_DIRECTORY, 'saved');
const SEND_OPTIONS = { dotfiles: 'allow', maxAge: '1h' } as const;

/** Serves the files of `manifest` to scripts from `appOrigin` only, and resolves with its own origin. */
export async function startMediaServer(
  manifest: LibraryManifest,
  appOrigin: string,
): Promise<string> {
  const app = express();
  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', appOrigin);
    response.set('Access-Control-Expose-Headers', 'Image-Width, Image-Height');
    next();
  });
  app.use(await createMediaRouter(manifest));
  return listenOnLoopback(app);
}

/** Resolves with the origin, whose port is a free one. */
export async function listenOnLoopback(app: Express): Promise<string> {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A request names an entry of `manifest`, and never a path. */
export async function createMediaRouter(manifest: LibraryManifest): Promise<Router> {
  await mkdir(SAVED_DIRECTORY, { recursive: true });
  const { entries: savedEntries } = await readLibraryDirectory(SAVED_DIRECTORY);
  const entriesById = indexEntries([...savedEntries, ...manifest.entries]);

  const router = express.Router();
  router.get('/manifest', (_request, response) => {
    response.json(manifest);
  });
  router.get('/image/:maxSize/:id', async ({ params }, response) => {
    response.sendFile(
      await cacheImage(getEntry(entriesById, params.id), Number(params.maxSize)),
      SEND_OPTIONS,
    );
  });
  router.get('/pixels/:id', async ({ params }, response) => {
    const { width, height, pixels } = await readCachedPixels(getEntry(entriesById, params.id));
    response.set({ 'Image-Width': width, 'Image-Height': height });
    response.set('Cache-Control', 'max-age=3600').send(pixels);
  });
  router.get('/video/:id', ({ params }, response) => {
    const { videoPath } = getEntry(entriesById, params.id);
    if (!videoPath) throw new Error(`Entry "${params.id}" has no video`);
    response.sendFile(videoPath, SEND_OPTIONS);
  });
  router.post(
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
  router.use(sendError);
  return router;
}

/** A missing or undecodable file gets an ordinary 404, for which the app draws a placeholder. */
const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (!response.headersSent) response.status(404).type('text').send(String(error));
};
