import type { CaptureFiles } from '@/platform/CameraServices';

const UNSAVED_KEY = 'dev.unsavedPhotos';

/** A file is its own data URL, so an unsaved one survives a reload in localStorage. */
export const browserCaptureFiles: CaptureFiles = {
  readBytes: async (fileUri) => new Uint8Array(await (await fetch(fileUri)).arrayBuffer()),

  async writeTemporary(bytes) {
    const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    return `data:image/jpeg;base64,${btoa(binary)}`;
  },

  async cropImage(fileUri, { x, y, width, height }) {
    const blob = await (await fetch(fileUri)).blob();
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(await createImageBitmap(blob), -x, -y);
    return canvas.toDataURL('image/jpeg');
  },

  async moveToUnsaved(fileUri) {
    localStorage.setItem(UNSAVED_KEY, JSON.stringify([...readUnsavedUris(), fileUri]));
    return fileUri;
  },

  listUnsaved: async () => readUnsavedUris(),

  async deleteFile(fileUri) {
    const remainingUris = readUnsavedUris().filter((uri) => uri !== fileUri);
    localStorage.setItem(UNSAVED_KEY, JSON.stringify(remainingUris));
  },
};

function readUnsavedUris(): string[] {
  return JSON.parse(localStorage.getItem(UNSAVED_KEY) ?? '[]');
}
