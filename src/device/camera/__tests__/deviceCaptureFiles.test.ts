import { File, Paths } from 'expo-file-system';

import { deviceCaptureFiles } from '../deviceCaptureFiles';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { crop: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('@modules/camera-controls', () => ({ CameraControls: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BYTES = Uint8Array.from([0xff, 0xd8, 0x00, 0x80]);
const PHOTO_URI = 'file:///cache/photo.jpg';
const RECT = { x: 10, y: 20, width: 300, height: 400 };

// jest-expo gives expo-file-system an in-memory file system.
describe('files', () => {
  afterEach(async () => {
    for (const uri of await deviceCaptureFiles.listUnsaved()) new File(uri).delete();
  });

  async function createUnsavedFile(): Promise<{ temporaryUri: string; unsavedUri: string }> {
    const temporaryUri = await deviceCaptureFiles.writeTemporary(BYTES);
    const unsavedUri = await deviceCaptureFiles.moveToUnsaved(temporaryUri, 'IMG_1.jpg');
    return { temporaryUri, unsavedUri };
  }

  it('keeps the bytes of an unsaved photo', async () => {
    const { unsavedUri } = await createUnsavedFile();

    expect(await deviceCaptureFiles.readBytes(unsavedUri)).toEqual(BYTES);
  });

  it('lists an unsaved photo in the documents directory', async () => {
    await createUnsavedFile();

    expect(await deviceCaptureFiles.listUnsaved()).toEqual([
      new File(Paths.document, 'unsaved-photos', 'IMG_1.jpg').uri,
    ]);
  });

  it('leaves no temporary file after a move', async () => {
    const { temporaryUri } = await createUnsavedFile();

    expect(new File(temporaryUri).exists).toBe(false);
  });

  it('does not list a deleted photo', async () => {
    const { unsavedUri } = await createUnsavedFile();

    await deviceCaptureFiles.deleteFile(unsavedUri);

    expect(await deviceCaptureFiles.listUnsaved()).toEqual([]);
  });
});

describe('cropImage', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    mockContext.crop.mockReturnValue(mockContext);
    mockContext.renderAsync.mockResolvedValue(mockImage);
    mockImage.saveAsync.mockResolvedValue({ uri: 'file:///cache/cropped.jpg' });
  });

  it('passes the rectangle as an origin and a size', async () => {
    await deviceCaptureFiles.cropImage(PHOTO_URI, RECT);

    expect(mockContext.crop).toHaveBeenCalledWith({
      originX: 10,
      originY: 20,
      width: 300,
      height: 400,
    });
  });

  it('returns the URI of the cropped file', async () => {
    expect(await deviceCaptureFiles.cropImage(PHOTO_URI, RECT)).toBe('file:///cache/cropped.jpg');
  });

  it('releases both bitmaps when the file cannot be written', async () => {
    mockImage.saveAsync.mockRejectedValue(new Error('No space'));

    await expect(deviceCaptureFiles.cropImage(PHOTO_URI, RECT)).rejects.toThrow('No space');

    expect(mockContext.release).toHaveBeenCalledTimes(1);
    expect(mockImage.release).toHaveBeenCalledTimes(1);
  });
});
