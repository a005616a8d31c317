import { useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { getNearestRepeat, getScreenPosition, type ZoomLimits } from '@/domain/places/mapCamera';
import { projectCoordinates } from '@/domain/places/mercator';
import type { MapPin } from '@/domain/places/pinIndex';
import { usePlainMapCamera, type MapViewport } from '@/hooks/places/usePlainMapCamera';
import type { MapProvider, MapViewProps } from '@/platform/PlaceServices';
import { useColors } from '@/theme/useColors';

import { LandTile } from './LandTile';
import { getVisibleTiles, MAX_TILE_LEVEL } from './landTiles';
import { PIN_FRAME_SIZE } from './PhotoPin';

const ZOOM_LIMITS: ZoomLimits = { minZoom: 0.25, maxZoom: MAX_TILE_LEVEL, maxFitZoom: 5 };

/** Pins over bundled land outlines. It needs no network, key or native map. */
export const plainMapProvider: MapProvider = { MapView: PlainMap, ...ZOOM_LIMITS };

function PlainMap(props: MapViewProps): ReactNode {
  const { frame, pins, renderPin, getPinLabel, onPinPress } = props;
  const { viewport, reportedCamera, isPanning, gesture } = usePlainMapCamera(props, ZOOM_LIMITS);
  // Deferred, so that the screen appears before the outlines are parsed.
  const tileCamera = useDeferredValue(reportedCamera, null);
  const { mapWater } = useColors();

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="plain-map"
        collapsable={false}
        style={[styles.map, { backgroundColor: mapWater }]}
      >
        {tileCamera &&
          getVisibleTiles(tileCamera, frame).map((tile) => (
            <LandTile
              key={`${tile.level}/${tile.column}/${tile.row}`}
              {...tile}
              viewport={viewport}
            />
          ))}
        {pins.map((pin) => (
          <PinPosition key={pin.coverGeoKey} pin={pin} viewport={viewport}>
            <Pressable
              role="button"
              aria-label={getPinLabel(pin)}
              onPress={() => {
                // A dragged pin stays under the finger, so its release also counts as a press.
                if (!isPanning()) onPinPress(pin);
              }}
              style={({ pressed }) => pressed && styles.pressedPin}
            >
              {renderPin(pin)}
            </Pressable>
          </PinPosition>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PinPositionProps {
  pin: MapPin;
  viewport: DerivedValue<MapViewport>;
  children: ReactNode;
}

function PinPosition({ pin, viewport, children }: PinPositionProps): ReactNode {
  const { x, y } = projectCoordinates(pin);
  const position = useAnimatedStyle(() => {
    const { camera, frame } = viewport.get();
    const center = getScreenPosition(getNearestRepeat({ x, y }, camera), camera, frame);
    return { transform: [{ translateX: center.x }, { translateY: center.y }] };
  });
  return <Animated.View style={[styles.pin, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: { position: 'absolute', left: -PIN_FRAME_SIZE / 2, top: -PIN_FRAME_SIZE / 2 },
  pressedPin: { transform: [{ scale: 0.92 }] },
});
