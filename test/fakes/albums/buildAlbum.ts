import type { FakeAlbum } from '../FakePhotoLibrary';

/** A user album whose id is its title in lower case. */
export function buildAlbum(title: string, assetIds: string[] = []): FakeAlbum {
  return { id: title.toLowerCase(), title, origin: 'user', assetIds };
}
