import type { MediaType } from '@/domain/asset';

export type LibraryAccess = 'undetermined' | 'denied' | 'limited' | 'all';

/** An asset as the system library reports it. Times are epoch milliseconds; null or 0 is missing. */
export interface LibraryAsset {
  id: string;
  filename: string;
  mediaType: MediaType;
  capturedAt: number | null;
  modifiedAt: number | null;
  addedAt: number | null;
  width: number;
  height: number;
  /** Seconds, for videos. */
  duration: number | null;
  isScreenshot: boolean;
  isFavorite: boolean;
}

export interface AssetPage {
  assets: LibraryAsset[];
  /** Null after the last page. Stays usable after a relaunch. */
  nextCursor: string | null;
  totalCount: number;
}

/** The fields that cost a file access per asset, and so are read after the listing. */
export interface AssetDetails {
  id: string;
  fileSize: number | null;
  lat: number | null;
  lon: number | null;
}

export interface LibraryChanges {
  /** Inserted or updated assets. */
  changedIds: string[];
  /** Null when the platform does not report deletions, as on Android: compare `listAssetIds`. */
  deletedIds: string[] | null;
  nextToken: string;
}

export interface LibraryAlbum {
  id: string;
  title: string;
  origin: 'system' | 'user';
}

/** An album's members in brief. A digest depends only on the set of their ids. */
export interface AlbumDigest {
  albumId: string;
  /** Of all the members. */
  digest: string;
  /** The members that the caller named as new. */
  newMemberIds: string[];
  /** Of the other members. */
  otherDigest: string;
  otherCount: number;
}

export type ImageSize = 'thumbnail' | 'full';

/** The system photo library. Calls that take ids omit the ones that are missing or inaccessible. */
export interface PhotoLibrary {
  /** iOS moves deleted assets to Recently Deleted; Android removes them for good. */
  readonly deletionEffect: 'recoverable' | 'permanent';
  readonly maxDeletionBatchSize: number;
  /** An iOS album references its assets; an Android album is the directory that holds them. */
  readonly albumModel: 'collection' | 'directory';

  getAccess(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  presentLimitedPicker(): Promise<void>;

  /** Photos and videos, newest first. */
  listAssets(cursor: string | null, limit: number): Promise<AssetPage>;
  listAssetIds(): Promise<string[]>;
  countAssets(): Promise<number>;
  getAssets(ids: readonly string[]): Promise<LibraryAsset[]>;
  getAssetDetails(ids: readonly string[]): Promise<AssetDetails[]>;

  getChangeToken(): Promise<string>;
  /** Null when the history since `token` is unavailable and a full scan is required. */
  getChanges(token: string): Promise<LibraryChanges | null>;
  /** Returns the function that removes the listener. */
  addChangeListener(listener: () => void): () => void;

  /** Shows the system confirmation and rejects when it is declined. Resolving proves nothing. */
  deleteAssets(ids: readonly string[]): Promise<void>;
  setFavorite(ids: readonly string[], isFavorite: boolean): Promise<void>;
  /** Imports the file unchanged, metadata included, and returns the new asset's id. */
  savePhoto(fileUri: string): Promise<string>;
  shareAsset(id: string): Promise<void>;

  /** Rejects on iOS under limited access. */
  listAlbums(): Promise<LibraryAlbum[]>;
  listAlbumAssetIds(albumId: string): Promise<string[]>;
  /** One entry per album, computed off the JavaScript thread. A missing album counts as empty. */
  getAlbumDigests(albumIds: readonly string[], newIds: readonly string[]): Promise<AlbumDigest[]>;
  /** Returns the new album's id. */
  createAlbum(title: string, assetIds: readonly string[]): Promise<string>;
  addToAlbum(albumId: string, assetIds: readonly string[]): Promise<void>;

  /** A source for expo-image; for a video, its poster frame. A new `version` bypasses its cache. */
  getImageUri(id: string, size: ImageSize, version?: number): string;
  /** A source for expo-video's `replaceAsync`. */
  getVideoUri(id: string): Promise<string>;
}
