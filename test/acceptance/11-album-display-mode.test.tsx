import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildAlbum } from '@test/fakes/albums/buildAlbum';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';

async function openAlbum(title: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name: 'My Albums' }));
  fireEvent.press(await screen.findByRole('button', { name: `${title}, 1 item` }));
  await advanceTime(200);
}

async function setPetsToListMode(): Promise<TestServices> {
  const services = createTestServices({
    assets: [buildAsset({ id: 'cat' }), buildAsset({ id: 'beach' })],
    albums: [buildAlbum('Pets', ['cat']), buildAlbum('Trips', ['beach'])],
  });
  await renderApp(services, '/albums');
  await openAlbum('Pets');
  fireEvent.press(screen.getByRole('tab', { name: 'List' }));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(200);
  return services;
}

it('opens an album in list mode after a relaunch', async () => {
  const services = await setPetsToListMode();

  await relaunchApp(services, '/albums');
  await openAlbum('Pets');

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
  expect(await screen.findByText('3.0 MB')).toBeOnTheScreen();
});

it('leaves the other albums in grid mode', async () => {
  await setPetsToListMode();

  await openAlbum('Trips');

  expect(screen.getByRole('tab', { name: 'Grid' })).toBeSelected();
});

it('keeps list mode through a launch with limited access', async () => {
  const services = await setPetsToListMode();
  services.photoLibrary.setAccess('limited', ['beach']);
  await relaunchApp(services, '/albums');
  services.photoLibrary.setAccess('all');

  await relaunchApp(services, '/album?id=pets');

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});
