import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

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
    // Each holds a full-size bitmap, which must not wait for the garbage collector.
    const image = await context
      .crop({ originX: x, originY: y, width, height })
      .renderAsync()
      .finally(() => context.release());
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return uri;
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
