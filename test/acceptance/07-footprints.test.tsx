import { act, screen, within } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildAssetAt } from '@test/fakes/places/buildAssetAt';
import { KNOWN_CITIES } from '@test/fakes/places/knownCities';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';

const OFFLINE_NOTICE = 'No network. Showing a simple map.';

async function openFootprintsOnline(): Promise<TestServices> {
  const services = createTestServices({ assets: [buildAssetAt(KNOWN_CITIES.paris)] });
  await renderApp(services, '/footprints');
  await screen.findByText('Paris');
  return services;
}

it('shows a pin, and the city under Cities with a count of 1', async () => {
  await openFootprintsOnline();

  expect(screen.getByRole('button', { name: 'Map pin, 1 item' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Cities' })).toBeSelected();
  expect(within(screen.getByRole('button', { name: /Paris/ })).getByText('1')).toBeOnTheScreen();
});

it('shows the pin and the cached city after a relaunch in airplane mode', async () => {
  const services = await openFootprintsOnline();
  await act(async () => services.network.setOnline(false));

  await relaunchApp(services, '/footprints');

  expect(screen.getByText('Paris')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Map pin, 1 item' })).toBeOnTheScreen();
  expect(services.placeLookup.requests).toHaveLength(1);
});

it('hides the no-network toast within 3 s', async () => {
  const services = await openFootprintsOnline();
  await act(async () => services.network.setOnline(false));
  expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.queryByText(OFFLINE_NOTICE)).not.toBeOnTheScreen();
});
