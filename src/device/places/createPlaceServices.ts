import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapProvider, PlaceServices } from '@/platform/PlaceServices';

import { createNetworkState } from './createNetworkState';
import { SystemMapView } from './SystemMapView';
import { systemPlaceLookup } from './systemPlaceLookup';

const systemMapProvider: MapProvider = {
  MapView: SystemMapView,
  // Neither map zooms out to the whole world on a phone.
  minZoom: 3,
  maxZoom: 18,
  maxFitZoom: 12,
};

export function createPlaceServices(): PlaceServices {
  // Mounting Google Maps without a key crashes the app.
  const canMountMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    placeLookup: systemPlaceLookup,
    network: createNetworkState(),
    mapProvider: canMountMap ? systemMapProvider : null,
  };
}
