import { screen } from '@testing-library/react-native';

import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { KNOWN_CITIES } from '@test/fakes/places/knownCities';
import { renderApp } from '@test/renderApp';
import { openViewer } from '@test/steps/viewerSteps';

function createServicesWithPhoto(): TestServices {
  const { lat, lon } = KNOWN_CITIES.paris;
  const capturedAt = parseLocalTime('2026-05-01T10:00');
  return createTestServices({
    assets: [buildAsset({ id: 'photo', capturedAt, fileSize: 2_000_000, lat, lon })],
  });
}

it('shows the place, the date and the size of the open photo', async () => {
  await renderApp(createServicesWithPhoto());

  await openViewer('photo');

  expect(screen.getByRole('heading', { name: 'Paris, France' })).toBeOnTheScreen();
  expect(screen.getByText(/^May 1, 2026 · 10:00.* · 2\.0 MB$/)).toBeOnTheScreen();
});

it('shows the coordinates while the place has no name', async () => {
  const services = createServicesWithPhoto();
  services.placeLookup.isFailing = true;
  await renderApp(services);

  await openViewer('photo');

  expect(screen.getByRole('heading', { name: /^48\.\d+° N, 2\.\d+° E$/ })).toBeOnTheScreen();
});
