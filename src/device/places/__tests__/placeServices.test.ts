import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { projectCoordinates } from '@/domain/places/mercator';

import { createPlaceServices } from '../createPlaceServices';
import { toCamera, toRegion } from '../mapRegion';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-location', () => ({
  reverseGeocodeAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
}));
jest.mock('react-native-maps', () => ({}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

describe('placeLookup', () => {
  it('returns the place of the first address', async () => {
    const address = { city: 'Paris', country: 'France', isoCountryCode: 'FR' };
    jest
      .mocked(Location.reverseGeocodeAsync)
      .mockResolvedValue([address as Location.LocationGeocodedAddress]);

    const place = await createPlaceServices().placeLookup.lookup(48.86, 2.35);

    expect(Location.reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 48.86, longitude: 2.35 });
    expect(place).toEqual({ city: 'Paris', country: 'France', countryCode: 'FR' });
  });

  it('returns null when the geocoder rejects', async () => {
    jest.mocked(Location.reverseGeocodeAsync).mockRejectedValue(new Error('Rate limit exceeded'));

    expect(await createPlaceServices().placeLookup.lookup(48.86, 2.35)).toBeNull();
  });

  it('needs a permission on Android only', async () => {
    const permission = await createPlaceServices().placeLookup.getPermission();

    expect(permission).toBe(isAndroid ? 'requestable' : 'granted');
  });

  it('shows the permission dialog on Android only', async () => {
    const permission = await createPlaceServices().placeLookup.requestPermission();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    expect(permission).toBe(isAndroid ? 'blocked' : 'granted');
  });
});

describe('network', () => {
  it('turns the reachability request off before it listens', () => {
    createPlaceServices();

    const configure = jest.mocked(NetInfo.configure).mock;
    const [listenOrder = 0] = jest.mocked(NetInfo.addEventListener).mock.invocationCallOrder;
    expect(configure.calls[0]?.[0].reachabilityShouldRun?.()).toBe(false);
    expect(configure.invocationCallOrder[0]).toBeLessThan(listenOrder);
  });

  it.each([
    [false, false],
    [null, true],
  ])('reads isConnected %p as isOnline %p', (isConnected, expected) => {
    const { network } = createPlaceServices();

    jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0]({ isConnected } as NetInfoState);

    expect(network.isOnline()).toBe(expected);
  });
});

describe('mapProvider', () => {
  it.each([
    [true, true],
    [false, !isAndroid],
  ])('with hasGoogleMapsKey %p, is present: %p', (hasGoogleMapsKey, expected) => {
    Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsKey });

    expect(createPlaceServices().mapProvider !== null).toBe(expected);
  });
});

describe('map regions', () => {
  const frame = { width: 512, height: 900, topInset: 0, bottomInset: 0 };

  it('wraps a camera east of the antimeridian', () => {
    const region = toRegion({ ...projectCoordinates({ lat: -17, lon: 181 }), zoom: 3 }, frame);

    expect(region.longitude).toBeCloseTo(-179);
    expect(region.longitudeDelta).toBe(90);
  });

  it('reads the negative longitudeDelta of a view across the antimeridian', () => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 60, longitudeDelta: -270 };

    expect(toCamera(region, frame).zoom).toBe(3);
  });
});
