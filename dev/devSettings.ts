import type { LibraryAccess } from '@/platform/PhotoLibrary';

import { version } from '../package.json';

/** Operations that the stand-ins can be told to fail. */
export const FAILURE_NAMES = [
  'libraryCalls',
  'deletion',
  'analysis',
  'localOriginals',
  'geocoder',
  'cameraPermission',
  'save',
  'diskSpace',
  'databaseFile',
  'databaseBusy',
  'databaseSlow',
] as const;
export type FailureName = (typeof FAILURE_NAMES)[number];

/** The state of the simulated phone. */
export interface DevSettings {
  access: LibraryAccess;
  platform: 'ios' | 'android';
  isOffline: boolean;
  failures: FailureName[];
  appVersion: string;
  isControlHidden: boolean;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  access: 'undetermined',
  platform: 'ios',
  isOffline: false,
  failures: [],
  appVersion: version,
  isControlHidden: false,
};

/** The localStorage key under which zustand persists the settings. */
export const DEV_SETTINGS_KEY = 'dev.settings';

/** The localStorage key of the `libraryId` that was last served. */
export const LIBRARY_ID_KEY = 'dev.libraryId';

/** Names the `performance` entry for building the stand-in library, which launch timings exclude. */
export const LIBRARY_SET_UP_MEASURE = 'dev.librarySetUp';
