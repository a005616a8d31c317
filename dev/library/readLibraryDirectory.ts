import { statSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import type { EntryRecognition } from '../DevContext';
import { LIBRARY_FILE_NAME, readLibraryFile, type AssetOverrides } from './libraryFile';
import type { LibraryContents, LibraryEntry } from './libraryManifest';
import { EMPTY_METADATA, readImageMetadata } from './readImageMetadata';

const IMAGE_PATTERN =
  /\.(jpe?g|jpe|jfif|png|gif|webp|avif|hei[cf]|hif|tiff?|bmp|dng|cr[23]|nef|arw|raf|orf|rw2|pef)$/i;
const VIDEO_PATTERN = /\.(mp4|m4v|mov|webm|3gp|avi|mkv|mts|mpe?g)$/i;
const HIDDEN_PATTERN = /(^|\/)\./;

const DEFAULT_TEXT_BOX = { x: 0.1, y: 0.45, width: 0.8, height: 0.1 };
const DEFAULT_FACE_BOX = { x: 0.35, y: 0.2, width: 0.3, height: 0.4 };

/** Reads `directory` and its subdirectories. Never writes to them. */
export async function readLibraryDirectory(directory: string): Promise<LibraryContents> {
  const files = await listMediaFiles(directory);
  const libraryFile = await readLibraryFile(directory);
  const filesByKey = new Map(files.map((file) => [getPathKey(file), file]));
  const resolveFile = (file: string): string => filesByKey.get(getPathKey(file)) ?? file;
  const overridesByFile = new Map(
    libraryFile.assets.map((overrides) => [resolveFile(overrides.file), overrides]),
  );

  const entries: LibraryEntry[] = [];
  for (const file of files) {
    entries.push(await readLibraryEntry(directory, { ...overridesByFile.get(file), file }));
    overridesByFile.delete(file);
  }
  for (const file of overridesByFile.keys()) {
    console.warn(
      `${LIBRARY_FILE_NAME} lists "${file}", which is no photo or video in ${directory}`,
    );
  }

  const albums = libraryFile.albums.map(({ title, origin, files: albumFiles }, index) => ({
    id: `directory-album-${index + 1}`,
    title,
    origin,
    assetIds: albumFiles.map(resolveFile),
  }));
  return { entries, albums };
}

export async function readLibraryEntry(
  directory: string,
  overrides: AssetOverrides,
): Promise<LibraryEntry> {
  const filePath = path.resolve(directory, overrides.file);
  const isVideoFile = VIDEO_PATTERN.test(filePath);
  const { size, mtime } = await stat(filePath);
  const metadata = isVideoFile ? EMPTY_METADATA : await readImageMetadata(filePath);
  const companionPath = overrides.videoFile ? path.resolve(directory, overrides.videoFile) : null;

  return {
    asset: {
      id: overrides.file,
      filename: overrides.filename ?? path.basename(filePath),
      mediaType: overrides.mediaType ?? (isVideoFile ? 'video' : 'photo'),
      capturedAt: overrides.createdAt ? Date.parse(overrides.createdAt) : metadata.capturedAt,
      modifiedAt: mtime.getTime(),
      addedAt: mtime.getTime(),
      width: overrides.width ?? metadata.width,
      height: overrides.height ?? metadata.height,
      duration: overrides.duration ?? null,
      isScreenshot: overrides.isScreenshot ?? false,
      isFavorite: overrides.isFavorite ?? false,
      fileSize: overrides.fileSize ?? size,
      lat: overrides.lat ?? metadata.lat,
      lon: overrides.lon ?? metadata.lon,
    },
    recognition: getRecognition(overrides),
    imagePath: isVideoFile ? null : filePath,
    videoPath: isVideoFile ? filePath : companionPath,
  };
}

function getRecognition(overrides: AssetOverrides): EntryRecognition {
  const { labels, text, textBlocks, faceBoxes, eyesClosed, salientBox } = overrides;
  const boxes = faceBoxes ?? (eyesClosed ? [DEFAULT_FACE_BOX] : []);
  return {
    labels: labels ?? [],
    textBlocks: textBlocks ?? (text ? [{ text, box: DEFAULT_TEXT_BOX }] : []),
    faces: boxes.map((box) => ({ box, eyesClosed: eyesClosed ?? false })),
    salientBox: salientBox ?? null,
  };
}

async function listMediaFiles(directory: string): Promise<string[]> {
  const files = await readdir(directory, { recursive: true });
  return files
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => IMAGE_PATTERN.test(file) || VIDEO_PATTERN.test(file))
    .filter((file) => !HIDDEN_PATTERN.test(file))
    .filter((file) => statSync(path.join(directory, file), { throwIfNoEntry: false })?.isFile())
    .sort();
}

/** Equal for the ways in which Windows and macOS write one path: separators and accents. */
function getPathKey(file: string): string {
  return path.posix.normalize(file.replaceAll('\\', '/')).normalize('NFC');
}
