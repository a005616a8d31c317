import { useThemeName } from '@tamagui/core';
import { clamp } from 'es-toolkit/math/clamp';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayRange } from '@/domain/day';
import {
  findZoomAnchor,
  fitCamera,
  getVisibleBounds,
  zoomAround,
  type MapCamera,
  type MapFrame,
} from '@/domain/places/mapCamera';
import { createPinIndex } from '@/domain/places/pinIndex';
import type { GeoTotal } from '@/domain/places/place';
import { useIsOnline } from '@/hooks/places/useIsOnline';
import { useOpenPin } from '@/hooks/places/useOpenPin';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import type { MapProvider } from '@/platform/PlaceServices';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { MapControls } from './MapControls';
import { PhotoPin, PIN_FRAME_SIZE } from './PhotoPin';
import { plainMapProvider } from './PlainMap';

interface PhotoMapProps {
  totals: readonly GeoTotal[];
  /** The points to open on. Defaults to `totals`. */
  focus?: readonly GeoTotal[];
  /** The days that `totals` covers, when it is not the whole library. */
  range?: DayRange;
  /** Memoised. A movable map puts its buttons at the bottom of `topInset`. */
  frame: MapFrame;
  isMovable: boolean;
}

/** Photo pins on the system map, or on the plain map when that is unavailable. */
export function PhotoMap(props: PhotoMapProps): ReactNode {
  const { mapProvider } = useServices();
  const provider = (useIsOnline() && mapProvider) || plainMapProvider;
  // Each provider has its own zoom limits, so a change of provider starts from a new fit.
  return (
    <ProviderMap
      key={provider === plainMapProvider ? 'plain' : 'system'}
      {...props}
      provider={provider}
    />
  );
}

function ProviderMap(props: PhotoMapProps & { provider: MapProvider }): ReactNode {
  const { provider, totals, focus = totals, range, frame, isMovable } = props;
  const { t } = useLocale();
  const colorScheme = useThemeName() === 'dark' ? 'dark' : 'light';

  const fittedCamera = useMemo(() => fitCamera(focus, frame, provider), [focus, frame, provider]);
  // Null until the user takes over. Until then the map follows the assets that a sync adds.
  const [chosenCamera, setChosenCamera] = useState<MapCamera | null>(null);
  const targetCamera = chosenCamera ?? fittedCamera;
  const [camera, setCamera] = useState(targetCamera);
  const [appliedTarget, setAppliedTarget] = useState(targetCamera);
  if (appliedTarget !== targetCamera) {
    setAppliedTarget(targetCamera);
    setCamera(targetCamera);
  }

  const pinIndex = useMemo(() => createPinIndex(totals), [totals]);
  const pins = pinIndex.getPins(getVisibleBounds(camera, frame, PIN_FRAME_SIZE), camera.zoom);
  const openPin = useOpenPin(pinIndex, range);

  function zoomBy(step: number): void {
    const zoom = clamp(Math.round(camera.zoom) + step, provider.minZoom, provider.maxZoom);
    setChosenCamera(zoomAround(camera, findZoomAnchor(pins, camera, frame), zoom));
  }

  return (
    <View style={styles.container}>
      <View style={styles.container} onTouchStart={() => setChosenCamera(targetCamera)}>
        <provider.MapView
          frame={frame}
          colorScheme={colorScheme}
          isMovable={isMovable}
          targetCamera={targetCamera}
          onCameraChange={setCamera}
          pins={pins}
          renderPin={(pin, onChange) => (
            <PhotoPin pin={pin} range={range} onImageDisplay={onChange} />
          )}
          getPinLabel={({ count }) => t('places.pinLabel', { count })}
          onPinPress={openPin}
        />
      </View>
      {isMovable && (
        <MapControls
          top={frame.topInset - MIN_TOUCH_SIZE}
          zoom={camera.zoom}
          limits={provider}
          onZoom={zoomBy}
          onShowAll={() => setChosenCamera({ ...fittedCamera })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
