import type { Services } from '@/platform/Services';

import type { DevContext } from '../DevContext';
import { expandManifest } from '../library/expandManifest';
import type { LibraryEntry, LibraryManifest } from '../library/libraryManifest';
import { createDevAnalysisServices } from '../standIns/analysis/createDevAnalysisServices';
import { createDevCameraServices } from '../standIns/camera/createDevCameraServices';
import { createDevPlaceServices } from '../standIns/places/createDevPlaceServices';
import { createDevViewerServices } from '../standIns/viewer/createDevViewerServices';
import { DevPhotoLibrary } from './DevPhotoLibrary';
import { devSettingsStore } from './devSettingsStore';
import { fetchPixels, getMediaUrl } from './mediaClient';
import { loadLibraryEdits, openPhoneDatabase } from './phoneStorage';
import { showAccessDialog, showSystemDialog } from './systemDialogs';

export function createDevContext(manifest: LibraryManifest): DevContext {
  const photoLibrary = new DevPhotoLibrary(expandManifest(manifest), loadLibraryEdits());

  function getEntry(assetId: string): LibraryEntry {
    const entry = photoLibrary.findEntry(assetId);
    if (!entry) throw new Error(`No asset has assetId "${assetId}"`);
    return entry;
  }

  return {
    photoLibrary,
    settings: devSettingsStore,
    showSystemDialog,
    getCannedRecognition: (assetId) => getEntry(assetId).recognition,
    readPixels: async (assetId, maxSize) => fetchPixels(getEntry(assetId), maxSize),
    getLiveVideoUri(assetId) {
      const entry = getEntry(assetId);
      return entry.asset.mediaType === 'live' ? getMediaUrl('video', entry) : null;
    },
  };
}

export function createDevServices(context: DevContext): Services {
  const { photoLibrary, settings } = context;
  return {
    appVersion: settings.getState().appVersion,
    photoLibrary,
    openDatabase: openPhoneDatabase,
    async openSystemSettings() {
      settings.setState({ access: await showAccessDialog('Settings › Keeplight › Photos') });
    },
    ...createDevAnalysisServices(context),
    ...createDevCameraServices(context),
    ...createDevPlaceServices(context),
    ...createDevViewerServices(context),
  };
}
