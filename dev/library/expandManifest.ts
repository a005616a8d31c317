import { groupBy } from 'es-toolkit';

import type { FakeAlbum, FakeAsset } from '@test/fakes/FakePhotoLibrary';

import { generateAssets } from './generateAssets';
import { indexEntries, type LibraryEntry, type LibraryManifest } from './libraryManifest';

/** Albums draw on this many of the newest generated assets, so that they fit in localStorage. */
const ALBUM_CANDIDATE_COUNT = 2000;

export interface ExpandedLibrary {
  assets: FakeAsset[];
  albums: FakeAlbum[];
  /** The file behind each asset. Generated assets share files. */
  entriesByAssetId: Map<string, LibraryEntry>;
}

/** Applies `generation`, if any: each generated asset shows a file of its own type. */
export function expandManifest({ entries, albums, generation }: LibraryManifest): ExpandedLibrary {
  if (!generation) {
    return {
      assets: entries.map(({ asset }) => asset),
      albums,
      entriesByAssetId: indexEntries(entries),
    };
  }

  const entriesByType = groupBy(entries, ({ asset }) => getFileType(asset));
  const entriesByAssetId = new Map<string, LibraryEntry>();
  const metadata = 'assets' in generation ? generation.assets : generateAssets(generation);
  const assets = metadata.map(({ sceneIndex, ...asset }) => {
    const candidates = entriesByType[getFileType(asset)] ?? entries;
    // A prime stride keeps the frames of one sample burst apart.
    const entry = candidates[(sceneIndex * 1009) % candidates.length];
    if (!entry) throw new Error('LIBRARY_SIZE requires a library with at least one file');
    entriesByAssetId.set(asset.id, entry);
    return { ...asset, width: entry.asset.width, height: entry.asset.height };
  });
  if ('albums' in generation) return { assets, albums: generation.albums, entriesByAssetId };

  const candidateEntries = [...entriesByAssetId].slice(0, ALBUM_CANDIDATE_COUNT);
  const generatedAlbums = albums.map((album) => ({
    ...album,
    assetIds: candidateEntries
      .filter(([, entry]) => album.assetIds.includes(entry.asset.id))
      .map(([assetId]) => assetId),
  }));
  return { assets, albums: generatedAlbums, entriesByAssetId };
}

function getFileType({ isScreenshot, mediaType }: FakeAsset): string {
  return isScreenshot ? 'screenshot' : mediaType;
}
