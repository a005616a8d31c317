import type { Rect, Size } from '@/domain/geometry';
import type { CaptureFiles } from '@/platform/CameraServices';

const UNSAVED_DIRECTORY = 'file:///documents/unsaved/';

/** The segments of a greyscale JPEG without image data, which needs no asynchronous encoder. */
export function buildEmptyJpeg({ width, height }: Size): Uint8Array {
  const size = [height >> 8, height & 0xff, width >> 8, width & 0xff];
  const startOfFrame = [0xff, 0xc0, 0, 11, 8, ...size, 1, 1, 0x11, 0];
  const startOfScan = [0xff, 0xda, 0, 8, 1, 1, 0, 0, 63, 0];
  return Uint8Array.from([0xff, 0xd8, ...startOfFrame, ...startOfScan, 0xff, 0xd9]);
}

export class FakeCaptureFiles implements CaptureFiles {
  readonly existingUris = new Set<string>();
  private readonly contentsByUri = new Map<string, Uint8Array>();

  /** Also answers for a deleted file, so that a test can inspect what the library imported. */
  getLastContent(fileUri: string): Uint8Array {
    const bytes = this.contentsByUri.get(fileUri);
    if (!bytes) throw new Error(`No file was ever written at ${fileUri}`);
    return bytes;
  }

  async readBytes(fileUri: string): Promise<Uint8Array> {
    if (!this.existingUris.has(fileUri)) throw new Error(`No file exists at ${fileUri}`);
    return this.getLastContent(fileUri);
  }

  async writeTemporary(bytes: Uint8Array): Promise<string> {
    return this.writeFile(`file:///cache/${this.contentsByUri.size}.jpg`, bytes);
  }

  async cropImage(_fileUri: string, rect: Rect): Promise<string> {
    return this.writeTemporary(buildEmptyJpeg(rect));
  }

  async moveToUnsaved(fileUri: string, filename: string): Promise<string> {
    const bytes = await this.readBytes(fileUri);
    this.existingUris.delete(fileUri);
    return this.writeFile(UNSAVED_DIRECTORY + filename, bytes);
  }

  async listUnsaved(): Promise<string[]> {
    return [...this.existingUris].filter((uri) => uri.startsWith(UNSAVED_DIRECTORY));
  }

  async deleteFile(fileUri: string): Promise<void> {
    if (!this.existingUris.delete(fileUri)) throw new Error(`No file exists at ${fileUri}`);
  }

  private writeFile(fileUri: string, bytes: Uint8Array): string {
    this.contentsByUri.set(fileUri, bytes);
    this.existingUris.add(fileUri);
    return fileUri;
  }
}
