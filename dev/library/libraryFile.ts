import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

export const LIBRARY_FILE_NAME = 'library.json';

const fraction = z.number().min(0).max(1);
const box = z.object({ x: fraction, y: fraction, width: fraction, height: fraction });
const dateTime = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      local: true,
      error: 'Expected an ISO 8601 date and time such as "2026-05-01T10:00:00Z"',
    }),
  );

const assetOverridesSchema = z.object({
  file: z.string().min(1),
  createdAt: dateTime.nullish(),
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  isScreenshot: z.boolean().nullish(),
  isFavorite: z.boolean().nullish(),
  labels: z.array(z.string()).nullish(),
  text: z.string().nullish(),
  eyesClosed: z.boolean().nullish(),
  textBlocks: z.array(z.object({ text: z.string(), box })).nullish(),
  faceBoxes: z.array(box).nullish(),
  salientBox: box.nullish(),
  filename: z.string().nullish(),
  mediaType: z.enum(['photo', 'video', 'live']).nullish(),
  videoFile: z.string().nullish(),
  duration: z.number().nonnegative().nullish(),
  fileSize: z.int().nonnegative().nullish(),
  width: z.int().nonnegative().nullish(),
  height: z.int().nonnegative().nullish(),
});

const libraryFileSchema = z.object({
  assets: z.array(assetOverridesSchema).default([]),
  albums: z
    .array(
      z.object({
        title: z.string(),
        origin: z.enum(['system', 'user']).default('user'),
        files: z.array(z.string()),
      }),
    )
    .default([]),
});

export type AssetOverrides = z.infer<typeof assetOverridesSchema>;
export type LibraryFile = z.infer<typeof libraryFileSchema>;

/** Reads the optional `library.json` of `directory`. */
export async function readLibraryFile(directory: string): Promise<LibraryFile> {
  const filePath = path.join(directory, LIBRARY_FILE_NAME);
  if (!existsSync(filePath)) return { assets: [], albums: [] };

  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return libraryFileSchema.parse(JSON.parse(decoder.decode(await readFile(filePath))));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${filePath} is invalid:\n${detail}`, { cause: error });
  }
}
