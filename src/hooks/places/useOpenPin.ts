import { getPlaceNames } from '@/database/places/placeCacheRepository';
import type { DayRange } from '@/domain/day';
import type { MapPin, PinIndex } from '@/domain/places/pinIndex';
import { useLocale } from '@/i18n/LocaleProvider';

import { useAction } from '../useAction';
import { useAssetNavigation } from '../useAssetNavigation';
import { useRuntime } from '../useRuntime';
import { joinPlaceNames } from './joinPlaceNames';

/** Returns the function that opens the grid of a pin's assets, titled with its places. */
export function useOpenPin(pinIndex: PinIndex, range?: DayRange): (pin: MapPin) => void {
  const { t } = useLocale();
  const { database } = useRuntime();
  const { openAssetList } = useAssetNavigation();
  const runAction = useAction();

  async function openPin(pin: MapPin): Promise<void> {
    const place = pinIndex.getPinFilter(pin);
    const names = await getPlaceNames(database, place, range);
    openAssetList({ ...range, place }, joinPlaceNames(t, names) ?? t('places.unknownPlace'));
  }

  return (pin) => runAction(() => openPin(pin), t('common.loadErrorTitle'));
}
