import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Platform } from 'react-native';

import { toPlace } from '@/domain/places/place';
import type { LookupPermission, PlaceLookup } from '@/platform/PlaceServices';

/** Only the geocoder is called: nothing here reads the device's own position. */
export const systemPlaceLookup: PlaceLookup = {
  // Apple throttles an app at about 50 requests a minute.
  minIntervalMs: 1500,

  async lookup(latitude, longitude) {
    // Offline, throttled and absent geocoders all reject, and the caller treats them alike.
    const [address] = await reverseGeocodeAsync({ latitude, longitude }).catch(() => []);
    return address ? toPlace(address) : null;
  },

  async getPermission() {
    if (Platform.OS === 'ios') return 'granted';
    return toLookupPermission(await getForegroundPermissionsAsync());
  },

  async requestPermission() {
    if (Platform.OS === 'ios') return 'granted';
    return toLookupPermission(await requestForegroundPermissionsAsync());
  },
};

function toLookupPermission(response: LocationPermissionResponse): LookupPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}
