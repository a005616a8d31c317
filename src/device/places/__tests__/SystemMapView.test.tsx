import { fireEvent, render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { Platform, View } from 'react-native';

import type { MapViewProps } from '@/platform/PlaceServices';

import { SystemMapView } from '../SystemMapView';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual<typeof React>('react');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    override render = (): React.ReactNode =>
      createElement('View', { ...this.props, testID: 'map' });
  }
  class Marker extends Component {
    redraw = mockRedraw;
    override render = (): React.ReactNode => createElement('View', this.props);
  }
  return { __esModule: true, default: MapView, Marker };
});

const PIN = { lat: 48.86, lon: 2.35, coverGeoKey: '48.86,2.35', count: 3, clusterId: null };

function renderMap(): MapViewProps {
  const props: MapViewProps = {
    frame: { width: 512, height: 900, topInset: 100, bottomInset: 400 },
    colorScheme: 'light',
    targetCamera: { x: 0.5, y: 0.5, zoom: 3 },
    isMovable: true,
    pins: [PIN],
    renderPin: (_pin, onChange) => <View testID="pin" onLayout={onChange} />,
    getPinLabel: ({ count }) => `${count} items`,
    onCameraChange: jest.fn(),
    onPinPress: jest.fn(),
  };
  render(<SystemMapView {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

it('sends no camera command before the map is ready', () => {
  renderMap();

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('sets no padding before the map is ready', () => {
  renderMap();

  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
});

it('pads a ready map by the insets of its frame', () => {
  renderMap();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(screen.getByTestId('map')).toHaveProp('mapPadding', {
    top: 100,
    bottom: 400,
    left: 0,
    right: 0,
  });
});

it('sets no padding on the map that a new colour scheme creates', () => {
  const props = renderMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(<SystemMapView {...props} colorScheme="dark" />);

  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
});

it('animates to a new targetCamera', () => {
  const props = renderMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(<SystemMapView {...props} targetCamera={{ x: 0.75, y: 0.5, zoom: 4 }} />);

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    { latitude: 0, longitude: 90, latitudeDelta: 0.9, longitudeDelta: 45 },
    300,
  );
});

it('reports a region change as a camera', () => {
  const { onCameraChange } = renderMap();
  const region = { latitude: 0, longitude: 90, latitudeDelta: 30, longitudeDelta: 45 };

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

  expect(onCameraChange).toHaveBeenCalledWith({ x: 0.75, y: 0.5, zoom: 4 });
});

it('reports the pin of a pressed marker', () => {
  const { onPinPress } = renderMap();

  fireEvent.press(screen.getByLabelText('3 items'));

  expect(onPinPress).toHaveBeenCalledWith(PIN);
});

it('redraws a marker whose picture has changed, on Android only', () => {
  renderMap();

  fireEvent(screen.getByTestId('pin'), 'layout');

  expect(mockRedraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
