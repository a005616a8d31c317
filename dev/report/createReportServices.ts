import { createStore } from 'zustand/vanilla';

import type { Services } from '@/platform/Services';
import { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';
import { findNearbyPlace } from '@test/fakes/places/knownCities';
import { openNodeConnection } from '@test/openNodeConnection';

import { DEFAULT_DEV_SETTINGS } from '../devSettings';
import { decodePixels } from '../library/decodeImage';
import {
  getEntry,
  getImagePath,
  indexEntries,
  type LibraryContents,
} from '../library/libraryManifest';
import { listSampleCities } from '../samples/samplePlaces';
import { createDevAnalysisServices } from '../standIns/analysis/createDevAnalysisServices';

type ReportServices = Pick<
  Services,
  'photoLibrary' | 'openDatabase' | 'analyzer' | 'placeLookup' | 'network'
>;

/** The services that the workflows need, for Node, over an in-memory database. */
export function createReportServices({ entries, albums }: LibraryContents): ReportServices {
  const entriesById = indexEntries(entries);
  const photoLibrary = new FakePhotoLibrary({ assets: entries.map(({ asset }) => asset), albums });
  const cities = listSampleCities('en');

  return {
    photoLibrary,
    openDatabase: async () => openNodeConnection(),
    network: { isOnline: () => true, subscribe: () => () => undefined },
    placeLookup: {
      minIntervalMs: 0,
      lookup: async (lat, lon) => findNearbyPlace(cities, { lat, lon }),
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
    },
    ...createDevAnalysisServices({
      photoLibrary,
      settings: createStore(() => DEFAULT_DEV_SETTINGS),
      getEntryRecognition: (assetId) => getEntry(entriesById, assetId).recognition,
      readPixels: async (assetId) => decodePixels(getImagePath(getEntry(entriesById, assetId))),
    }),
  };
}
