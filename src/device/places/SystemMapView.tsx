import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type MapMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera } from '@/domain/places/mapCamera';
import type { MapPin } from '@/domain/places/pinIndex';
import type { MapViewProps } from '@/platform/PlaceServices';

import { toCamera, toRegion } from './mapRegion';

const MOVE_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Apple Maps on iOS and Google Maps on Android. */
export function SystemMapView(props: MapViewProps): ReactNode {
  // Google Maps reads userInterfaceStyle only when the view is created.
  return <NativeMap key={props.colorScheme} {...props} />;
}

function NativeMap(props: MapViewProps): ReactNode {
  const { frame, colorScheme, targetCamera, onCameraChange, pins, isMovable } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const hasMovedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  // Keeps the provider's logo and legal link clear of the sheet.
  const padding = { top: frame.topInset, bottom: frame.bottomInset, left: 0, right: 0 };

  const moveCamera = useEffectEvent((camera: MapCamera) => {
    // The first move only corrects initialRegion, which was applied without the padding.
    const duration = hasMovedRef.current && !isMotionReduced ? MOVE_DURATION_MS : 0;
    hasMovedRef.current = true;
    mapRef.current?.animateToRegion(toRegion(camera, frame), duration);
  });
  useEffect(() => {
    if (isReady) moveCamera(targetCamera);
  }, [isReady, targetCamera]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={toRegion(targetCamera, frame)}
      // On Android, a change of mapPadding before the map is ready throws a NullPointerException.
      mapPadding={isReady ? padding : undefined}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onCameraChange(toCamera(region, frame))}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
    >
      {pins.map((pin) => (
        <PinMarker key={`${pin.coverGeoKey} ${pin.count}`} {...props} pin={pin} />
      ))}
    </MapView>
  );
}

function PinMarker({
  pin,
  renderPin,
  getPinLabel,
  onPinPress,
}: MapViewProps & { pin: MapPin }): ReactNode {
  const [marker, setMarker] = useState<MapMarker | null>(null);

  // Google Maps draws a bitmap of the view; Apple Maps shows the view itself.
  function redrawMarker(): void {
    if (Platform.OS === 'android') marker?.redraw();
  }

  return (
    <Marker
      ref={setMarker}
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={CENTER_ANCHOR}
      accessibilityRole="button"
      accessibilityLabel={getPinLabel(pin)}
      onPress={() => onPinPress(pin)}
    >
      {renderPin(pin, redrawMarker)}
    </Marker>
  );
}
