import { sortBy } from 'es-toolkit/array/sortBy';

import type { LibraryChanges } from '@/platform/PhotoLibrary';
import { MediaIndex, type VolumeRecord } from '@modules/media-index';

import { isScreenshotDirectory } from './assetMapping';
import type { PlatformLibrary } from './PlatformLibrary';

/** MediaStore rejects a delete, write or favourite request with more URIs. */
const MAX_REQUEST_SIZE = 2000;

/** Directories that Android, the camera or another app's own storage area defines. */
const SYSTEM_DIRECTORY =
  /^((DCIM|Pictures|Movies|Download|Documents|Bluetooth)\/|DCIM\/(Camera|\d{3}\w{5})\/|Android\/.*)$/i;

export const androidLibrary: PlatformLibrary = {
  deletionEffect: 'permanent',
  maxDeletionBatchSize: MAX_REQUEST_SIZE,
  albumModel: 'directory',

  getChangeToken: async () => JSON.stringify(await listVolumes()),
  getChanges,

  getAlbumOrigin({ title, relativePath = '' }) {
    // A volume's root has no title, and the app derives Screenshots from its own index.
    if (title === '' || isScreenshotDirectory(relativePath)) return null;
    return SYSTEM_DIRECTORY.test(relativePath) ? 'system' : 'user';
  },

  getVideoUri: async (id) => id,
};

async function getChanges(token: string): Promise<LibraryChanges | null> {
  const previousVolumes = JSON.parse(token) as VolumeRecord[];
  // Read before the rows, so that a write in between is reported twice rather than never.
  const volumes = await listVolumes();
  if (!isHistoryContinuous(previousVolumes, volumes)) return null;

  const idsByVolume = await Promise.all(
    previousVolumes.map(({ name, generation }) => MediaIndex.listChangedAssetIds(name, generation)),
  );
  return { changedIds: idsByVolume.flat(), deletedIds: null, nextToken: JSON.stringify(volumes) };
}

async function listVolumes(): Promise<VolumeRecord[]> {
  return sortBy(await MediaIndex.listVolumes(), ['name']);
}

/** False after a volume was mounted or removed, or MediaStore rebuilt its database. */
function isHistoryContinuous(previousVolumes: VolumeRecord[], volumes: VolumeRecord[]): boolean {
  return (
    previousVolumes.length === volumes.length &&
    previousVolumes.every((previous) =>
      volumes.some(
        ({ name, version, generation }) =>
          name === previous.name &&
          version === previous.version &&
          generation >= previous.generation,
      ),
    )
  );
}
