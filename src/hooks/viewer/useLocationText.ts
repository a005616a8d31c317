import type { AssetRef } from '@/domain/asset';
import { useLocale } from '@/i18n/LocaleProvider';

import { usePlaceName } from '../places/usePlaceName';

interface LocationText {
  /** Null until the place has been looked up. */
  placeName: string | null;
  /** Null for an asset without a location. */
  coordinates: string | null;
}

export function useLocationText({ geoKey, lat, lon }: AssetRef): LocationText {
  const { t } = useLocale();
  const place = usePlaceName(geoKey);
  if (lat === null || lon === null) return { placeName: null, coordinates: null };
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return {
    placeName: place && t('viewer.placeName', { city: place.city, country: place.country }),
    coordinates: `${latitude}, ${longitude}`,
  };
}
