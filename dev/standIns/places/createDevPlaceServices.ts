import { getLocales } from 'expo-localization';

import { plainMapProvider } from '@/components/places/PlainMap';
import type { LookupPermission, PlaceLookup, PlaceServices } from '@/platform/PlaceServices';
import { findNearbyPlace } from '@test/fakes/places/knownCities';

import type { DevContext } from '../../DevContext';
import { listSampleCities } from '../../samples/samplePlaces';

const PERMISSION_STORAGE_KEY = 'dev.locationPermission';

export function createDevPlaceServices(context: DevContext): PlaceServices {
  const { settings } = context;
  return {
    placeLookup: createDevPlaceLookup(context),
    network: {
      isOnline: () => !settings.getState().isOffline,
      subscribe: (listener) => settings.subscribe(listener),
    },
    mapProvider: plainMapProvider,
  };
}

/** Names the sample places in the browser's language, as a phone does in its system language. */
function createDevPlaceLookup({ settings, showSystemDialog }: DevContext): PlaceLookup {
  const language = getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
  const cities = listSampleCities(language);

  return {
    minIntervalMs: 0,
    async lookup(lat, lon) {
      const { isOffline, failures } = settings.getState();
      if (isOffline || failures.includes('geocoder')) return null;
      return findNearbyPlace(cities, { lat, lon });
    },
    async getPermission() {
      if (settings.getState().platform === 'ios') return 'granted';
      const storedPermission = localStorage.getItem(PERMISSION_STORAGE_KEY);
      return (storedPermission as LookupPermission | null) ?? 'requestable';
    },
    async requestPermission() {
      const permission = await showSystemDialog<LookupPermission>({
        title: 'Allow Keeplight to access this device’s approximate location?',
        buttons: [
          { label: 'While using the app', answer: 'granted' },
          { label: 'Don’t allow', answer: 'blocked' },
        ],
      });
      localStorage.setItem(PERMISSION_STORAGE_KEY, permission);
      return permission;
    },
  };
}
