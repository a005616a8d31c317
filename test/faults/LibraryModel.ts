import { buildAsset, parseLocalTime } from '../builders';
import { createTestServices, type TestServices } from '../createTestServices';
import { drawNoise } from '../fakes/analysis/drawScene';
import type { FakeAsset } from '../fakes/FakePhotoLibrary';

const START_TIME = parseLocalTime('2026-05-01T10:00');
const BURST_INTERVAL_MS = 20 * 86_400_000;
const BURST_SIZE = 3;

export interface Decisions {
  isPending: boolean;
  isReviewed: boolean;
  isKept: boolean;
  isPicked: boolean;
}

/** One picture. Its id can pass to another photo, but its capture time is unique. */
export interface Photo {
  asset: FakeAsset;
  decisions: Decisions;
}

/** What exists in the system library and what the user decided, with no knowledge of the index. */
export class LibraryModel {
  readonly services: TestServices;
  /** Every photo that ever existed, by capture time. */
  private readonly photosByTime = new Map<number | null, Photo>();
  private readonly photosById = new Map<string, Photo>();
  /** Null under full access. */
  private selectedIds: readonly string[] | null = null;

  constructor(platform: 'ios' | 'android', ids: readonly string[]) {
    this.services = createTestServices({ platform });
    if (platform === 'android') {
      Object.assign(this.services.photoLibrary, { maxDeletionBatchSize: 2 });
    }
    ids.forEach((id) => this.createPhoto(id));
  }

  /** The photo that an index row describes, which may have left the library since. */
  getPhoto({ createdAt }: { createdAt: number }): Photo {
    const photo = this.photosByTime.get(createdAt);
    if (!photo) throw new Error(`No photo was captured at createdAt ${createdAt}`);
    return photo;
  }

  listPhotos(): Photo[] {
    return [...this.photosById.values()];
  }

  listAccessiblePhotos(): Photo[] {
    return this.listPhotos().filter(({ asset }) => this.selectedIds?.includes(asset.id) ?? true);
  }

  /** Replaces the photo that has `id`, if any. Consecutive photos form bursts, each in another city. */
  createPhoto(id: string): void {
    const serialNumber = this.photosByTime.size;
    const burstIndex = Math.floor(serialNumber / BURST_SIZE);
    const asset = buildAsset({
      id,
      filename: `IMG_${serialNumber}.jpg`,
      capturedAt: START_TIME + burstIndex * BURST_INTERVAL_MS + serialNumber * 1000,
      // Equal for all, so that only the capture time and the filename reveal a reused id.
      modifiedAt: START_TIME,
      mediaType: serialNumber % 7 === 6 ? 'video' : 'photo',
      fileSize: serialNumber % 5 === 4 ? null : 1000 + serialNumber,
      lat: 10 + burstIndex,
      lon: 20,
    });
    const decisions = { isPending: false, isReviewed: false, isKept: false, isPicked: false };
    const photo = { asset, decisions };
    this.photosByTime.set(asset.capturedAt, photo);
    this.photosById.set(id, photo);
    this.services.analyzer.setAsset(id, {
      thumbnail: drawNoise(`burst-${burstIndex}`),
      labels: ['Cat'],
    });
    this.services.photoLibrary.putAssets([asset]);
  }

  editPhoto(id: string): void {
    const photo = this.photosById.get(id);
    if (!photo) return;
    const { modifiedAt, fileSize } = photo.asset;
    photo.asset = {
      ...photo.asset,
      modifiedAt: Number(modifiedAt) + 1000,
      fileSize: Number(fileSize) + 100,
    };
    this.services.photoLibrary.putAssets([photo.asset]);
  }

  removePhotos(ids: readonly string[]): void {
    ids.forEach((id) => this.photosById.delete(id));
    this.services.photoLibrary.removeAssets(ids);
  }

  setSelection(selectedIds: readonly string[] | null): void {
    this.selectedIds = selectedIds;
    this.services.photoLibrary.setAccess(selectedIds ? 'limited' : 'all', selectedIds ?? []);
  }
}
