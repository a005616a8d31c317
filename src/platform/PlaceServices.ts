import type { ComponentType, ReactNode } from 'react';

import type { MapCamera, MapFrame, ZoomLimits } from '@/domain/places/mapCamera';
import type { MapPin } from '@/domain/places/pinIndex';
import type { Place } from '@/domain/places/place';

/** `blocked` means that only the system settings can grant it. */
export type LookupPermission = 'granted' | 'requestable' | 'blocked';

/** The system's reverse geocoder. */
export interface PlaceLookup {
  /** The pause between two lookups that keeps within the service's rate limit. */
  readonly minIntervalMs: number;
  /** Resolves with null when there is no such place or the service fails. May never settle. */
  lookup(lat2dp: number, lon2dp: number): Promise<Place | null>;
  /** Android's geocoder requires the coarse location permission; iOS always reports `granted`. */
  getPermission(): Promise<LookupPermission>;
  requestPermission(): Promise<LookupPermission>;
}

export interface NetworkState {
  isOnline(): boolean;
  /** Returns the function that removes the listener. */
  subscribe(listener: () => void): () => void;
}

export interface MapViewProps {
  frame: MapFrame;
  colorScheme: 'light' | 'dark';
  /** The map starts here, and moves whenever it is given another object. */
  targetCamera: MapCamera;
  /** Reports the user's moves. A move to `targetCamera` need not be reported. */
  onCameraChange(camera: MapCamera): void;
  pins: readonly MapPin[];
  /** `onChange` reports new pixels, for maps that draw a pin from a snapshot of the view. */
  renderPin(pin: MapPin, onChange?: () => void): ReactNode;
  getPinLabel(pin: MapPin): string;
  onPinPress(pin: MapPin): void;
  /** False for a map inside a scrolling list. Its pins still respond. */
  isMovable: boolean;
}

export interface MapProvider extends ZoomLimits {
  MapView: ComponentType<MapViewProps>;
}

export interface PlaceServices {
  placeLookup: PlaceLookup;
  network: NetworkState;
  /** The map to show while online. Null where none can be mounted, which selects the plain map. */
  mapProvider: MapProvider | null;
}
