import Constants from 'expo-constants';
import { Appearance, Linking } from 'react-native';

import type { Services } from '@/platform/Services';

import { deviceAnalyzer } from './analysis/deviceAnalyzer';
import { createCameraServices } from './camera/createCameraServices';
import { createPhotoLibrary } from './library/createPhotoLibrary';
import { openDeviceDatabase } from './openDeviceDatabase';
import { createPlaceServices } from './places/createPlaceServices';
import { createViewerServices } from './viewer/createViewerServices';

export function createDeviceServices(): Services {
  return {
    ...createCameraServices(),
    ...createPlaceServices(),
    ...createViewerServices(),
    appVersion: getAppVersion(),
    analyzer: deviceAnalyzer,
    photoLibrary: createPhotoLibrary(),
    openDatabase: openDeviceDatabase,
    openSystemSettings: () => Linking.openSettings(),
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}

function getAppVersion(): string {
  const version = Constants.expoConfig?.version;
  if (!version) throw new Error('The embedded app config has no version');
  return version;
}
