import type { PermissionResponse } from 'expo-media-library';
import { Platform } from 'react-native';

import type { AssetRecord } from '@modules/media-index';

export function toAssetId(rowId: number): string {
  return Platform.OS === 'ios'
    ? `ph://${rowId}/L0/001`
    : `content://media/external/images/media/${rowId}`;
}

/** A photo with exactly the fields that the current platform's native record has. */
export function buildAssetRecord(overrides: Partial<AssetRecord> = {}): AssetRecord {
  const platformFields =
    Platform.OS === 'ios'
      ? { isLivePhoto: false, isScreenshot: false }
      : { addedAt: 3000, orientation: 0, relativePath: 'DCIM/Camera/' };
  return {
    id: toAssetId(1),
    filename: 'IMG_0001.JPG',
    isVideo: false,
    isFavorite: false,
    capturedAt: 1000,
    modifiedAt: 2000,
    width: 4000,
    height: 3000,
    duration: 0,
    ...platformFields,
    ...overrides,
  };
}

/** Both platforms report limited access as granted. */
export function buildPermissionResponse(
  status: `${PermissionResponse['status']}`,
  accessPrivileges: PermissionResponse['accessPrivileges'],
  canAskAgain = status !== 'denied',
): Record<keyof PermissionResponse, unknown> {
  return { status, accessPrivileges, canAskAgain, granted: status === 'granted', expires: 'never' };
}

export const mediaIndex = {
  listAssets: jest.fn(),
  countAssets: jest.fn(),
  getAssets: jest.fn(),
  listAlbums: jest.fn(),
  setFavorite: jest.fn(),
  exportAsset: jest.fn(),
  getChangeToken: jest.fn(),
  getChanges: jest.fn(),
  listVolumes: jest.fn(),
  listChangedAssetIds: jest.fn(),
};

export const assetMethods = { getMediaSubtypes: jest.fn(), getUri: jest.fn() };
export const addAlbumAssets = jest.fn();

class NativeAsset {
  static create = jest.fn();
  static delete = jest.fn();

  constructor(readonly id: string) {}

  getMediaSubtypes(): Promise<string[]> {
    return assetMethods.getMediaSubtypes();
  }

  getUri(): Promise<string> {
    return assetMethods.getUri();
  }
}

class NativeAlbum {
  static create = jest.fn();

  constructor(readonly id: string) {}

  add(assets: NativeAsset[]): Promise<void> {
    return addAlbumAssets(this.id, assets);
  }
}

/** expo-media-library's native module. The library's own JavaScript runs on top of it. */
export const mediaLibrary = {
  Asset: NativeAsset,
  Album: NativeAlbum,
  Query: class {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  presentPermissionsPicker: jest.fn(),
  addListener: jest.fn(),
};

export const sharing = { shareAsync: jest.fn() };

// The libraries look these up as they load, so a test imports this file before the adapter.
Object.assign(globalThis.expo.modules, {
  MediaIndex: mediaIndex,
  ExpoMediaLibraryNext: mediaLibrary,
  ExpoSharing: sharing,
});
