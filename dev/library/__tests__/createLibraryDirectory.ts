import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

const directories: string[] = [];

afterEach(() =>
  Promise.all(directories.splice(0).map((directory) => rm(directory, { recursive: true }))),
);

/** A temporary directory with `contentByFile`, removed after the test. */
export async function createLibraryDirectory(
  contentByFile: Record<string, string | Buffer>,
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'keeplight-'));
  directories.push(directory);
  for (const [file, content] of Object.entries(contentByFile)) {
    const filePath = path.join(directory, file);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return directory;
}

/** A JPEG that is stored as 60×40 pixels. */
export function createJpeg(
  exifTags: Record<string, string> = {},
  orientation = 1,
): Promise<Buffer> {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD2: exifTags })
    .jpeg()
    .toBuffer();
}
