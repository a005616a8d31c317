import type {
  AssetDetails,
  AssetPage,
  ImageSize,
  LibraryAccess,
  LibraryAlbum,
  LibraryAsset,
} from '@/platform/PhotoLibrary';
import { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';

import type { FailureName } from '../devSettings';
import type { ExpandedLibrary } from '../library/expandManifest';
import { getEntry, type LibraryEntry } from '../library/libraryManifest';
import { devSettingsStore } from './devSettingsStore';
import { getMediaUrl, uploadPhoto } from './mediaClient';
import { saveLibraryEdits, type LibraryEdits } from './phoneStorage';
import {
  showAccessDialog,
  showDeletionDialog,
  showPhotoPicker,
  showSystemDialog,
} from './systemDialogs';

const MAX_IMAGE_SIZES: Record<ImageSize, number> = { thumbnail: 560, full: 2048 };
const PICKER_OPTION_COUNT = 60;
const DEFAULT_SELECTION_COUNT = 12;

/** The fake library over the media server's files. It draws dialogs and persists its edits. */
export class DevPhotoLibrary extends FakePhotoLibrary {
  private readonly entriesByAssetId: Map<string, LibraryEntry>;
  private readonly pickerIds: string[];
  private edits: LibraryEdits;

  /** A change token stays valid across reloads that pass the same `historyId`. */
  constructor(
    { assets, albums, entriesByAssetId }: ExpandedLibrary,
    edits: LibraryEdits,
    historyId: string,
  ) {
    const deletedIds = new Set(edits.deletedIds);
    const currentAssets = [...edits.savedEntries.map(({ asset }) => asset), ...assets]
      .filter(({ id }) => !deletedIds.has(id))
      .map((asset) => ({ ...asset, isFavorite: edits.favoriteById[asset.id] ?? asset.isFavorite }))
      .sort((first, second) => (second.capturedAt ?? 0) - (first.capturedAt ?? 0));
    const { platform } = devSettingsStore.getState();
    super({ platform, assets: currentAssets, albums: edits.albums ?? albums, historyId });

    this.edits = edits;
    this.entriesByAssetId = entriesByAssetId;
    this.pickerIds = currentAssets.slice(0, PICKER_OPTION_COUNT).map(({ id }) => id);
    this.answerDeletionRequest = (ids) => this.confirmDeletion(ids);
    edits.savedEntries.forEach((entry) => entriesByAssetId.set(entry.asset.id, entry));
    this.applyAccess();
    devSettingsStore.subscribe((settings, previous) => {
      if (settings.access !== previous.access) this.applyAccess();
    });
  }

  override async requestAccess(): Promise<LibraryAccess> {
    if ((await this.getAccess()) === 'undetermined') {
      const access = await showAccessDialog('“Keeplight” would like to access your photo library');
      if (access === 'limited') await this.presentLimitedPicker();
      devSettingsStore.setState({ access });
    }
    return this.getAccess();
  }

  override async presentLimitedPicker(): Promise<void> {
    const options = this.pickerIds
      .filter((id) => this.findAsset(id))
      .map((id) => ({
        id,
        imageUri: this.getImageUri(id, 'thumbnail'),
        isSelected: this.getSelectedIds().includes(id),
      }));
    this.saveEdits({ selectedIds: await showPhotoPicker(options) });
    this.applyAccess();
    this.putAssets([]);
  }

  override async listAssets(cursor: string | null, limit: number): Promise<AssetPage> {
    throwIfFailing('libraryCalls');
    return super.listAssets(cursor, limit);
  }

  override async countAssets(): Promise<number> {
    throwIfFailing('libraryCalls');
    return super.countAssets();
  }

  override async getAssets(ids: readonly string[]): Promise<LibraryAsset[]> {
    throwIfFailing('libraryCalls');
    return super.getAssets(ids);
  }

  override async getAssetDetails(ids: readonly string[]): Promise<AssetDetails[]> {
    throwIfFailing('libraryCalls');
    return super.getAssetDetails(ids);
  }

  override async listAlbums(): Promise<LibraryAlbum[]> {
    throwIfFailing('libraryCalls');
    return super.listAlbums();
  }

  override removeAssets(ids: readonly string[]): void {
    this.saveEdits({ deletedIds: [...this.edits.deletedIds, ...ids] });
    super.removeAssets(ids);
  }

  override async setFavorite(ids: readonly string[], isFavorite: boolean): Promise<void> {
    throwIfFailing('libraryCalls');
    await super.setFavorite(ids, isFavorite);
    const changes = Object.fromEntries(ids.map((id) => [id, isFavorite]));
    this.saveEdits({ favoriteById: { ...this.edits.favoriteById, ...changes } });
  }

  override async addToAlbum(albumId: string, assetIds: readonly string[]): Promise<void> {
    throwIfFailing('libraryCalls');
    await super.addToAlbum(albumId, assetIds);
    this.saveEdits({ albums: this.albums });
  }

  override async createAlbum(title: string, assetIds: readonly string[]): Promise<string> {
    throwIfFailing('libraryCalls');
    return super.createAlbum(title, assetIds);
  }

  override async savePhoto(fileUri: string): Promise<string> {
    throwIfFailing('save');
    const entry = await uploadPhoto(fileUri);
    this.entriesByAssetId.set(entry.asset.id, entry);
    this.saveEdits({
      savedEntries: [...this.edits.savedEntries, entry],
      selectedIds: [...this.getSelectedIds(), entry.asset.id],
    });
    this.applyAccess();
    this.putAssets([entry.asset]);
    return entry.asset.id;
  }

  override async shareAsset(id: string): Promise<void> {
    throwIfFailing('libraryCalls');
    await showSystemDialog({
      title: 'Share',
      message: this.findAsset(id)?.filename,
      buttons: [{ label: 'Close', answer: 'close' }],
    });
  }

  override getImageUri(id: string, size: ImageSize): string {
    const entry = this.entriesByAssetId.get(id);
    return entry ? getMediaUrl(`image/${MAX_IMAGE_SIZES[size]}`, entry) : 'data:,';
  }

  override async getVideoUri(id: string): Promise<string> {
    throwIfFailing('libraryCalls');
    return getMediaUrl('video', getEntry(this.entriesByAssetId, id));
  }

  private async confirmDeletion(ids: readonly string[]): Promise<boolean> {
    const isApproved = await showDeletionDialog(ids.length, this.deletionEffect === 'permanent');
    if (isApproved) throwIfFailing('deletion');
    return isApproved;
  }

  private getSelectedIds(): string[] {
    return this.edits.selectedIds ?? this.pickerIds.slice(0, DEFAULT_SELECTION_COUNT);
  }

  private applyAccess(): void {
    this.setAccess(devSettingsStore.getState().access, this.getSelectedIds());
  }

  private saveEdits(changes: Partial<LibraryEdits>): void {
    this.edits = { ...this.edits, ...changes };
    saveLibraryEdits(this.edits);
  }
}

function throwIfFailing(failure: FailureName): void {
  if (devSettingsStore.getState().failures.includes(failure)) {
    throw new Error(`The dev setting failures includes "${failure}"`);
  }
}
