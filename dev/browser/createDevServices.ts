import type { Services } from '@/platform/Services';

import type { DevContext } from '../DevContext';
import { expandManifest } from '../library/expandManifest';
import { getEntry, type LibraryManifest } from '../library/libraryManifest';
import { createDevAnalysisServices } from '../standIns/analysis/createDevAnalysisServices';
import { createDevCameraServices } from '../standIns/camera/createDevCameraServices';
import { addDatabaseFailures } from '../standIns/faults/addDatabaseFailures';
import { createDevPlaceServices } from '../standIns/places/createDevPlaceServices';
import { createDevViewerServices } from '../standIns/viewer/createDevViewerServices';
import { DevPhotoLibrary } from './DevPhotoLibrary';
import { devSettingsStore } from './devSettingsStore';
import { fetchPixels, getMediaUrl } from './mediaClient';
import { loadLibraryEdits, openPhoneDatabase } from './phoneStorage';
import { showAccessDialog, showSystemDialog } from './systemDialogs';

export function createDevContext(manifest: LibraryManifest): DevContext {
  const library = expandManifest(manifest);
  const { entriesByAssetId } = library;
  const photoLibrary = new DevPhotoLibrary(library, loadLibraryEdits(), manifest.libraryId);

  return {
    photoLibrary,
    settings: devSettingsStore,
    showSystemDialog,
    getEntryRecognition: (assetId) => getEntry(entriesByAssetId, assetId).recognition,
    readPixels: async (assetId) => fetchPixels(getEntry(entriesByAssetId, assetId)),
    getLiveVideoUri(assetId) {
      const entry = getEntry(entriesByAssetId, assetId);
      return entry.asset.mediaType === 'live' ? getMediaUrl('video', entry) : null;
    },
  };
}

export function createDevServices(context: DevContext): Services {
  const { photoLibrary, settings } = context;
  return {
    appVersion: settings.getState().appVersion,
    photoLibrary,
    openDatabase: async () => addDatabaseFailures(await openPhoneDatabase(), context),
    async openSystemSettings() {
      settings.setState({ access: await showAccessDialog('Settings › Keeplight › Photos') });
    },
    setNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    ...createDevAnalysisServices(context),
    ...createDevCameraServices(context),
    ...createDevPlaceServices(context),
    ...createDevViewerServices(context),
  };
}
