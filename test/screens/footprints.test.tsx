import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '@/domain/places/geoKey';
import { buildAsset } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildAssetAt } from '@test/fakes/places/buildAssetAt';
import { KNOWN_CITIES } from '@test/fakes/places/knownCities';
import { relaunchApp, renderApp, setAppState } from '@test/renderApp';
import { pressButton, pressTab } from '@test/steps/screenSteps';

const { berlin, kyoto, lyon, paris, rome } = KNOWN_CITIES;

function createServicesAt(...points: Coordinates[]): TestServices {
  return createTestServices({ assets: points.map((point) => buildAssetAt(point)) });
}

describe('the map', () => {
  it('opens a grid with as many items as the pressed pin counts', async () => {
    await renderApp(createServicesAt(paris, paris, lyon, kyoto), '/footprints');

    await pressButton('Map pin, 3 items');

    expect(screen.getByRole('heading', { name: 'Paris & Lyon' })).toBeOnTheScreen();
    expect(screen.getByText('3 items')).toBeOnTheScreen();
  });

  it('merges pins when zoomed out', async () => {
    await renderApp(createServicesAt(paris, lyon), '/footprints');

    await pressButton('Zoom out');

    expect(screen.getByRole('button', { name: 'Map pin, 2 items' })).toBeOnTheScreen();
  });

  it('splits merged pins again on "Show all places"', async () => {
    await renderApp(createServicesAt(paris, lyon), '/footprints');
    await pressButton('Zoom out');

    await pressButton('Show all places');

    expect(screen.getAllByRole('button', { name: 'Map pin, 1 item' })).toHaveLength(2);
  });

  it('replaces the system map with the plain map while offline', async () => {
    const services = createServicesAt(paris);
    const MapView = (): ReactNode => <View testID="system-map" />;
    services.mapProvider = { MapView, minZoom: 3, maxZoom: 18, maxFitZoom: 12 };
    await renderApp(services, '/footprints');
    expect(screen.getByTestId('system-map')).toBeOnTheScreen();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByTestId('plain-map')).toBeOnTheScreen();
    expect(screen.queryByTestId('system-map')).not.toBeOnTheScreen();
  });

  it('says so when no asset has a location', async () => {
    await renderApp(createTestServices({ assets: [buildAsset()] }), '/footprints');

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });
});

describe('the lists', () => {
  it('opens a grid of all the cities of a country', async () => {
    await renderApp(createServicesAt(paris, lyon, rome), '/footprints');

    await pressTab('Countries');
    await pressButton(/France/);

    expect(screen.getByText('2 items')).toBeOnTheScreen();
  });

  it('expands with a button as well as by dragging', async () => {
    await renderApp(createServicesAt(paris), '/footprints');

    await pressButton('Expand list');

    expect(screen.getByRole('button', { name: 'Collapse list' })).toBeOnTheScreen();
  });

  it('shows "Unknown place" after a failed lookup', async () => {
    const services = createServicesAt(paris);
    services.placeLookup.isFailing = true;

    await renderApp(services, '/footprints');

    expect(screen.getByText('Unknown place')).toBeOnTheScreen();
  });

  it('names a place whose lookup failed after a relaunch', async () => {
    const services = createServicesAt(paris);
    services.placeLookup.isFailing = true;
    await renderApp(services, '/footprints');
    services.placeLookup.isFailing = false;

    await relaunchApp(services, '/footprints');

    expect(await screen.findByText('Paris')).toBeOnTheScreen();
  });

  it('shows pins while a lookup is still in progress', async () => {
    const services = createServicesAt(paris);
    services.placeLookup.delayMs = 9000;

    await renderApp(services, '/footprints');

    expect(screen.getByRole('button', { name: 'Map pin, 1 item' })).toBeOnTheScreen();
    expect(screen.getByText('Looking up names…')).toBeOnTheScreen();
  });
});

describe('the location permission', () => {
  it('is requested only after the reason is shown and Allow is pressed', async () => {
    const services = createServicesAt(paris);
    services.placeLookup.permission = 'requestable';
    await renderApp(services, '/footprints');
    await pressButton('Turn on');
    expect(screen.getByText(/never reads where you are/)).toBeOnTheScreen();
    expect(services.placeLookup.permissionRequestCount).toBe(0);

    await pressButton('Allow');

    expect(await screen.findByText('Paris')).toBeOnTheScreen();
  });

  it('starts the lookups after it is granted in the system settings', async () => {
    const services = createServicesAt(paris);
    services.placeLookup.permission = 'blocked';
    await renderApp(services, '/footprints');
    await pressButton('Turn on');
    await pressButton('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);

    await setAppState('background');
    services.placeLookup.permission = 'granted';
    await setAppState('active');

    expect(await screen.findByText('Paris')).toBeOnTheScreen();
  });
});

describe('trips', () => {
  function createTripServices(): TestServices {
    return createTestServices({
      assets: [
        ...['2026-04-01', '2026-04-10', '2026-04-20'].map((day) => buildAssetAt(berlin, day)),
        ...['2026-05-01', '2026-05-02'].map((day) => buildAssetAt(rome, day)),
      ],
    });
  }

  it('opens a trip with its name, dates and a map of its own assets', async () => {
    await renderApp(createTripServices(), '/footprints');

    await pressTab('Trips');
    await pressButton(/May 1 – May 2, 2026/);

    expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
    expect(screen.getAllByText('Rome')[0]).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Map pin/ })).toHaveTextContent('2');
  });

  it('names a trip after its month when place names are unknown', async () => {
    const services = createTripServices();
    services.placeLookup.isFailing = true;
    await renderApp(services, '/footprints');

    await pressTab('Trips');

    expect(screen.getByText('Trip in May 2026')).toBeOnTheScreen();
  });

  it('explains what a trip is when there is none', async () => {
    await renderApp(createServicesAt(berlin), '/footprints');

    await pressTab('Trips');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('says so when a trip has no assets left', async () => {
    await renderApp(createServicesAt(berlin), '/trip?fromDay=2020-01-01&toDay=2020-01-03');

    expect(screen.getByText('This trip has no photos left')).toBeOnTheScreen();
  });
});
