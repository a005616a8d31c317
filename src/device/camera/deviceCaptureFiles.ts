import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { CaptureFiles } from '@/platform/CameraServices';

import { JPEG_QUALITY } from './openCameraSession';

function openUnsavedDirectory(): Directory {
  const directory = new Directory(Paths.document, 'unsaved-photos');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceCaptureFiles: CaptureFiles = {
  readBytes: (fileUri) => new File(fileUri).bytes(),

  async writeTemporary(bytes) {
    const file = new File(Paths.cache, `capture-${Date.now()}.jpg`);
    file.write(bytes);
    return file.uri;
  },

  async cropImage(fileUri, { x, y, width, height }) {
    const context = ImageManipulator.manipulate(fileUri);
    let image: ImageRef | undefined;
    try {
      image = await context.crop({ originX: x, originY: y, width, height }).renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // These hold a full-size bitmap, which must not wait for the garbage collector.
      context.release();
      image?.release();
    }
  },

  async moveToUnsaved(fileUri, filename) {
    const destination = new File(openUnsavedDirectory(), filename);
    await new File(fileUri).move(destination);
    return destination.uri;
  },

  listUnsaved: async () =>
    openUnsavedDirectory()
      .list()
      .map((file) => file.uri),

  deleteFile: async (fileUri) => new File(fileUri).delete(),
};
