import { Asset, MediaSubtype } from 'expo-media-library';

import { MediaIndex } from '@modules/media-index';

import type { PlatformLibrary } from './PlatformLibrary';

// Raw values of `PHAssetCollectionSubtype`. Shared and synced albums hold no library assets.
const USER_ALBUM_SUBTYPE = 2;

/**
 * Omits Hidden, Recently Deleted and the albums that the app derives from its own index: Recents,
 * Favorites, Videos, Screenshots and Live Photos.
 */
const SYSTEM_ALBUM_SUBTYPES = {
  panoramas: 201,
  timelapses: 204,
  bursts: 207,
  slowMotion: 208,
  selfies: 210,
  portraits: 212,
  animated: 214,
  longExposures: 215,
  raw: 217,
  cinematic: 218,
  spatial: 219,
  screenRecordings: 220,
};

export const iosLibrary: PlatformLibrary = {
  deletionEffect: 'recoverable',
  maxDeletionBatchSize: Number.MAX_SAFE_INTEGER,
  albumModel: 'collection',

  getChangeToken: () => MediaIndex.getChangeToken(),
  getChanges: (token) => MediaIndex.getChanges(token),

  getAlbumOrigin({ subtype = 0, isEmpty }) {
    if (subtype === USER_ALBUM_SUBTYPE) return 'user';
    return Object.values(SYSTEM_ALBUM_SUBTYPES).includes(subtype) && !isEmpty ? 'system' : null;
  },

  async getVideoUri(id) {
    const asset = new Asset(id);
    const subtypes = await asset.getMediaSubtypes();
    // Slow motion is a composition, which expo-video cannot open through `ph://`.
    return subtypes.includes(MediaSubtype.HIGH_FRAME_RATE) ? asset.getUri() : id;
  },
};
