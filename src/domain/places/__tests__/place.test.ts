import { getGeoKey, toValidCoordinates } from '../geoKey';
import { toPlace } from '../place';

describe('toValidCoordinates', () => {
  it.each([
    [0, 0],
    [NaN, 10],
    [10, Infinity],
    [90.1, 10],
    [10, -180.1],
    [null, 10],
  ])('treats (%p, %p) as no location', (lat, lon) => {
    expect(toValidCoordinates(lat, lon)).toBeNull();
  });

  it('accepts a single zero', () => {
    expect(toValidCoordinates(51.4779, 0)).toEqual({ lat: 51.4779, lon: 0 });
  });
});

it('writes a negative zero in a geoKey as 0.00', () => {
  expect(getGeoKey({ lat: -0.004, lon: 32.581 })).toBe('0.00,32.58');
});

describe('toPlace', () => {
  const address = {
    city: 'Vík',
    subregion: 'Mýrdalshreppur',
    region: 'Southern Region',
    country: 'Iceland',
    isoCountryCode: 'IS',
  };

  it.each([
    ['the city', {}, 'Vík'],
    ['the subregion without a city', { city: null }, 'Mýrdalshreppur'],
    ['the region without a subregion', { city: null, subregion: null }, 'Southern Region'],
    ['the country without a region', { city: '', subregion: null, region: null }, 'Iceland'],
  ])('names a place after %s', (_description, overrides, expected) => {
    expect(toPlace({ ...address, ...overrides })?.city).toBe(expected);
  });

  it('returns null for an address in no country', () => {
    expect(toPlace({ ...address, isoCountryCode: null })).toBeNull();
  });
});
