import type { Services } from '@/platform/Services';

import { FakeAnalyzer } from './fakes/analysis/FakeAnalyzer';
import {
  createFakeCameraServices,
  type FakeCameraServices,
} from './fakes/camera/createFakeCameraServices';
import { FakePhotoLibrary, type FakeLibraryOptions } from './fakes/FakePhotoLibrary';
import {
  createFakePlaceServices,
  type FakePlaceServices,
} from './fakes/places/createFakePlaceServices';
import { createFakeViewerServices } from './fakes/viewer/createFakeViewerServices';
import { openNodeConnection } from './openNodeConnection';

export type TestServices = {
  photoLibrary: FakePhotoLibrary;
  analyzer: FakeAnalyzer;
} & FakeCameraServices &
  FakePlaceServices &
  Services;

/** Every `openDatabase` call returns the same in-memory database, so that it survives a relaunch. */
export function createTestServices(libraryOptions: FakeLibraryOptions = {}): TestServices {
  const platform = process.env.EXPO_OS === 'android' ? 'android' : 'ios';
  const photoLibrary = new FakePhotoLibrary({ platform, ...libraryOptions });
  const connection = { ...openNodeConnection(), closeAsync: () => Promise.resolve() };
  return {
    appVersion: '1.0.0',
    photoLibrary,
    openDatabase: () => Promise.resolve(connection),
    openSystemSettings: jest.fn(() => Promise.resolve()),
    setNativeTheme: jest.fn(),
    analyzer: new FakeAnalyzer(),
    ...createFakeCameraServices(),
    ...createFakePlaceServices(),
    ...createFakeViewerServices(),
  };
}
