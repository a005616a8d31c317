import type { FakeAsset } from './fakes/FakePhotoLibrary';

const DEFAULT_CAPTURE_TIME = new Date(2026, 4, 1, 12).getTime();

let nextAssetNumber = 1;

export function buildAsset(overrides: Partial<FakeAsset> = {}): FakeAsset {
  const id = overrides.id ?? `asset-${nextAssetNumber++}`;
  const time = overrides.capturedAt ?? DEFAULT_CAPTURE_TIME;
  return {
    id,
    filename: `${id}.jpg`,
    mediaType: 'photo',
    capturedAt: time,
    modifiedAt: time,
    addedAt: time,
    width: 4032,
    height: 3024,
    duration: null,
    isScreenshot: false,
    isFavorite: false,
    fileSize: 3_000_000,
    lat: null,
    lon: null,
    ...overrides,
  };
}

/** Epoch milliseconds of a local date-time such as `2026-05-01T10:00`. */
export function parseLocalTime(dateTime: string): number {
  return new Date(dateTime).getTime();
}
