import type { LibraryEntry } from '../libraryManifest';
import { readLibraryDirectory } from '../readLibraryDirectory';
import { createJpeg, createLibraryDirectory } from './createLibraryDirectory';

async function readEntries(
  contentByFile: Record<string, string | Buffer>,
): Promise<LibraryEntry[]> {
  return (await readLibraryDirectory(await createLibraryDirectory(contentByFile))).entries;
}

describe('readLibraryDirectory', () => {
  it('reads an EXIF time without an offset as local time', async () => {
    const [entry] = await readEntries({
      'a.jpg': await createJpeg({ DateTimeOriginal: '2021:04:11 23:30:00' }),
    });

    expect(entry?.asset.capturedAt).toBe(new Date(2021, 3, 11, 23, 30).getTime());
  });

  it('applies the EXIF time offset', async () => {
    const exifTags = { DateTimeOriginal: '2021:04:11 23:30:00', OffsetTimeOriginal: '-05:00' };

    const [entry] = await readEntries({ 'a.jpg': await createJpeg(exifTags) });

    expect(entry?.asset.capturedAt).toBe(Date.UTC(2021, 3, 12, 4, 30));
  });

  it('reports no capture time for an all-zero EXIF date', async () => {
    const [entry] = await readEntries({
      'a.jpg': await createJpeg({ DateTimeOriginal: '0000:00:00 00:00:00' }),
    });

    expect(entry?.asset.capturedAt).toBeNull();
  });

  it('reports upright dimensions for a rotated file', async () => {
    const [entry] = await readEntries({ 'a.jpg': await createJpeg({}, 6) });

    expect(entry?.asset).toMatchObject({ width: 40, height: 60 });
  });

  it('lists an undecodable file with zero dimensions', async () => {
    const [entry] = await readEntries({ 'a.jpg': 'not an image' });

    expect(entry?.asset).toMatchObject({ id: 'a.jpg', width: 0, height: 0, fileSize: 12 });
  });

  it('skips hidden files and files that are not media', async () => {
    const entries = await readEntries({ '._a.jpg': '', 'notes.txt': '', 'clip.MOV': '' });

    expect(entries.map(({ asset }) => [asset.id, asset.mediaType])).toEqual([
      ['clip.MOV', 'video'],
    ]);
  });

  it('prefers the fields of library.json to EXIF', async () => {
    const [entry] = await readEntries({
      'a.jpg': await createJpeg({ DateTimeOriginal: '2021:04:11 23:30:00' }),
      'library.json': JSON.stringify({
        assets: [{ file: 'a.jpg', createdAt: '2026-05-01T10:00:00Z' }],
      }),
    });

    expect(entry?.asset.capturedAt).toBe(Date.UTC(2026, 4, 1, 10));
  });

  it('does not take a directory with the extension of an image for one', async () => {
    const entries = await readEntries({ 'trip.jpg/a.JPG': '' });

    expect(entries.map(({ asset }) => asset.id)).toEqual(['trip.jpg/a.JPG']);
  });

  it.each([
    ['Windows separators', 'trip/a.jpg', '.\\trip\\a.jpg'],
    ['composed accents', 'cafe\u0301.jpg', 'caf\u00e9.jpg'],
  ])('finds the file of an entry written with %s', async (_form, file, listedFile) => {
    const libraryJson = JSON.stringify({ assets: [{ file: listedFile, labels: ['cat'] }] });

    const [entry] = await readEntries({ [file]: '', 'library.json': libraryJson });

    expect(entry?.recognition.labels).toEqual(['cat']);
  });

  it('reads a library.json with a byte order mark and Windows line ends', async () => {
    const libraryJson = '\ufeff{\r\n"assets": [{ "file": "a.jpg", "isFavorite": true }]\r\n}\r\n';

    const [entry] = await readEntries({ 'a.jpg': '', 'library.json': libraryJson });

    expect(entry?.asset.isFavorite).toBe(true);
  });

  it('reads a time offset without a colon', async () => {
    const assets = [{ file: 'a.jpg', createdAt: '2026-05-01T10:00:00+0200' }];

    const [entry] = await readEntries({ 'a.jpg': '', 'library.json': JSON.stringify({ assets }) });

    expect(entry?.asset.capturedAt).toBe(Date.UTC(2026, 4, 1, 8));
  });

  it('names the invalid field of library.json', async () => {
    const libraryJson = JSON.stringify({ assets: [{ file: 'a.jpg', createdAt: '01/02/2024' }] });

    await expect(readEntries({ 'library.json': libraryJson })).rejects.toThrow(
      'assets[0].createdAt',
    );
  });
});
