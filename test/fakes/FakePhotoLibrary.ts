import type {
  AlbumDigest,
  AssetDetails,
  AssetPage,
  ImageSize,
  LibraryAccess,
  LibraryAlbum,
  LibraryAsset,
  LibraryChanges,
  PhotoLibrary,
} from '@/platform/PhotoLibrary';

import { buildAlbumDigest } from './albums/buildAlbumDigest';

export type FakeAsset = LibraryAsset & AssetDetails;

export interface FakeAlbum extends LibraryAlbum {
  assetIds: string[];
}

export interface FakeLibraryOptions {
  platform?: 'ios' | 'android';
  access?: LibraryAccess;
  assets?: readonly FakeAsset[];
  albums?: readonly FakeAlbum[];
  /** A token from another history is invalid, as an expired one is. Random by default. */
  historyId?: string;
}

/** An in-memory system library that keeps each platform's differences. */
export class FakePhotoLibrary implements PhotoLibrary {
  readonly platform: 'ios' | 'android';
  readonly deletionEffect: PhotoLibrary['deletionEffect'];
  readonly maxDeletionBatchSize: number;
  readonly albumModel: PhotoLibrary['albumModel'];

  /** The user's answers to the system dialogs. */
  answerAccessRequest = async (): Promise<LibraryAccess> => 'all';
  answerDeletionRequest = async (_ids: readonly string[]): Promise<boolean> => true;

  readonly deletionRequests: (readonly string[])[] = [];
  readonly sharedIds: string[] = [];
  readonly savedFileUris: string[] = [];
  readonly albums: FakeAlbum[];

  private access: LibraryAccess;
  private selectedIds = new Set<string>();
  private readonly assetsById = new Map<string, FakeAsset>();
  private sortedAssets: FakeAsset[] | null = null;
  private readonly changeLog: string[] = [];
  private readonly historyId: string;
  private readonly listeners = new Set<() => void>();

  constructor({
    platform = 'ios',
    access = 'all',
    assets = [],
    albums = [],
    historyId = Math.random().toString(36),
  }: FakeLibraryOptions = {}) {
    this.platform = platform;
    this.deletionEffect = platform === 'ios' ? 'recoverable' : 'permanent';
    this.maxDeletionBatchSize = platform === 'ios' ? Infinity : 2000;
    this.albumModel = platform === 'ios' ? 'collection' : 'directory';
    this.access = access;
    this.historyId = historyId;
    this.albums = [...albums];
    assets.forEach((asset) => this.assetsById.set(asset.id, asset));
  }

  /** Adds or replaces assets, as another app would. */
  putAssets(assets: readonly FakeAsset[]): void {
    assets.forEach((asset) => this.assetsById.set(asset.id, asset));
    this.recordChange(assets.map(({ id }) => id));
  }

  /** Removes assets without a dialog, as another app would. */
  removeAssets(ids: readonly string[]): void {
    ids.forEach((id) => this.assetsById.delete(id));
    this.recordChange(ids);
  }

  /** `selectedIds` are the assets that stay accessible under limited access. */
  setAccess(access: LibraryAccess, selectedIds: readonly string[] = []): void {
    this.access = access;
    this.selectedIds = new Set(selectedIds);
    this.sortedAssets = null;
  }

  /** Ignores the access level. */
  findAsset(id: string): FakeAsset | undefined {
    return this.assetsById.get(id);
  }

  async getAccess(): Promise<LibraryAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LibraryAccess> {
    this.setAccess(await this.answerAccessRequest(), [...this.selectedIds]);
    return this.access;
  }

  async presentLimitedPicker(): Promise<void> {
    this.recordChange([]);
  }

  async listAssets(cursor: string | null, limit: number): Promise<AssetPage> {
    const assets = this.getSortedAssets();
    const endIndex = Number(cursor) + limit;
    return {
      assets: assets.slice(Number(cursor), endIndex),
      nextCursor: endIndex < assets.length ? String(endIndex) : null,
      totalCount: assets.length,
    };
  }

  async listAssetIds(): Promise<string[]> {
    return this.getSortedAssets().map(({ id }) => id);
  }

  async countAssets(): Promise<number> {
    return this.getSortedAssets().length;
  }

  async getAssets(ids: readonly string[]): Promise<LibraryAsset[]> {
    return this.findAccessibleAssets(ids);
  }

  async getAssetDetails(ids: readonly string[]): Promise<AssetDetails[]> {
    return this.findAccessibleAssets(ids);
  }

  async getChangeToken(): Promise<string> {
    return `${this.historyId}:${this.changeLog.length}`;
  }

  async getChanges(token: string): Promise<LibraryChanges | null> {
    const [historyId, logIndex] = token.split(':');
    if (this.access !== 'all' || historyId !== this.historyId) return null;
    const ids = [...new Set(this.changeLog.slice(Number(logIndex)))];
    return {
      changedIds: ids.filter((id) => this.assetsById.has(id)),
      deletedIds: this.platform === 'ios' ? ids.filter((id) => !this.assetsById.has(id)) : null,
      nextToken: await this.getChangeToken(),
    };
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async deleteAssets(ids: readonly string[]): Promise<void> {
    if (ids.length > this.maxDeletionBatchSize) {
      throw new Error(`ids.length ${ids.length} exceeds ${this.maxDeletionBatchSize}`);
    }
    this.deletionRequests.push(ids);
    if (!(await this.answerDeletionRequest(ids))) throw new Error('Deletion request was declined');
    this.removeAssets(this.findAccessibleAssets(ids).map(({ id }) => id));
  }

  async setFavorite(ids: readonly string[], isFavorite: boolean): Promise<void> {
    this.putAssets(this.findAccessibleAssets(ids).map((asset) => ({ ...asset, isFavorite })));
  }

  async savePhoto(fileUri: string): Promise<string> {
    const id = `saved-${this.savedFileUris.push(fileUri)}`;
    const now = Date.now();
    this.selectedIds.add(id);
    this.putAssets([
      {
        id,
        filename: `${id}.jpg`,
        mediaType: 'photo',
        capturedAt: now,
        modifiedAt: now,
        addedAt: now,
        width: 3024,
        height: 4032,
        duration: null,
        isScreenshot: false,
        isFavorite: false,
        fileSize: null,
        lat: null,
        lon: null,
      },
    ]);
    return id;
  }

  async shareAsset(id: string): Promise<void> {
    this.sharedIds.push(id);
  }

  async listAlbums(): Promise<LibraryAlbum[]> {
    if (this.platform === 'ios' && this.access !== 'all') {
      throw new Error(`Listing albums requires access "all", not "${this.access}"`);
    }
    return this.albums.map(({ id, title, origin }) => ({ id, title, origin }));
  }

  async listAlbumAssetIds(albumId: string): Promise<string[]> {
    return this.getMemberIds(albumId);
  }

  async getAlbumDigests(
    albumIds: readonly string[],
    newIds: readonly string[],
  ): Promise<AlbumDigest[]> {
    const newIdSet = new Set(newIds);
    return albumIds.map((id) => buildAlbumDigest(id, this.getMemberIds(id), newIdSet));
  }

  async createAlbum(title: string, assetIds: readonly string[]): Promise<string> {
    const id = `album-${this.albums.length + 1}`;
    this.albums.push({ id, title, origin: 'user', assetIds: [] });
    await this.addToAlbum(id, assetIds);
    return id;
  }

  async addToAlbum(albumId: string, assetIds: readonly string[]): Promise<void> {
    const target = this.getAlbum(albumId);
    const addedIds = new Set(assetIds);
    for (const album of this.albumModel === 'directory' ? this.albums : [target]) {
      album.assetIds = album.assetIds.filter((id) => !addedIds.has(id));
    }
    target.assetIds = [...target.assetIds, ...addedIds];
    this.recordChange(assetIds);
  }

  getImageUri(id: string, size: ImageSize): string {
    return `fake://${size}/${id}`;
  }

  async getVideoUri(id: string): Promise<string> {
    return `fake://video/${id}`;
  }

  private getAlbum(albumId: string): FakeAlbum {
    const album = this.albums.find(({ id }) => id === albumId);
    if (!album) throw new Error(`No album has albumId "${albumId}"`);
    return album;
  }

  private getMemberIds(albumId: string): string[] {
    return this.findAccessibleAssets(this.getAlbum(albumId).assetIds).map(({ id }) => id);
  }

  private isAccessible(id: string): boolean {
    return this.access === 'all' || (this.access === 'limited' && this.selectedIds.has(id));
  }

  private findAccessibleAssets(ids: readonly string[]): FakeAsset[] {
    return ids.filter((id) => this.isAccessible(id)).flatMap((id) => this.assetsById.get(id) ?? []);
  }

  private getSortedAssets(): FakeAsset[] {
    this.sortedAssets ??= [...this.assetsById.values()]
      .filter(({ id }) => this.isAccessible(id))
      .sort((first, second) => (second.capturedAt ?? 0) - (first.capturedAt ?? 0));
    return this.sortedAssets;
  }

  private recordChange(ids: readonly string[]): void {
    ids.forEach((id) => this.changeLog.push(id));
    this.sortedAssets = null;
    this.listeners.forEach((listener) => listener());
  }
}
