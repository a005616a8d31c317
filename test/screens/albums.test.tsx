import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildAlbum } from '@test/fakes/albums/buildAlbum';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

function createServices(platform: 'ios' | 'android'): TestServices {
  return createTestServices({
    platform,
    assets: [
      buildAsset({ id: 'cat', isFavorite: true }),
      buildAsset({ id: 'clip', mediaType: 'video', duration: 5 }),
    ],
    albums: [buildAlbum('Café', ['clip'])],
  });
}

async function openSheetForFavorite(services: TestServices): Promise<void> {
  await renderApp(services, '/album?id=favorites');
  await pressButton('Select');
  fireEvent.press(screen.getByTestId('tile-cat'));
  await pressButton('Add to album');
}

describe('the Albums tab', () => {
  it('derives the system albums from the library', async () => {
    await renderApp(createServices('android'), '/albums');

    const tiles = screen.getAllByRole('button', { name: /, \d items?$/ });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Recents, 2 items',
      'Favorites, 1 item',
      'Videos, 1 item',
      'Screenshots, 0 items',
      'Live Photos, 0 items',
    ]);
  });

  it('finds a user album while System is selected', async () => {
    await renderApp(createServices('ios'), '/albums');

    fireEvent.changeText(screen.getByLabelText('Search albums'), 'CAFE');

    expect(await screen.findByRole('button', { name: 'Café, 1 item' })).toBeOnTheScreen();
  });

  it('asks for full access under limited access on iOS', async () => {
    const services = createServices('ios');
    services.photoLibrary.setAccess('limited', ['cat']);
    await renderApp(services, '/albums');

    fireEvent.press(screen.getByRole('tab', { name: 'My Albums' }));

    expect(await screen.findByText('Albums need full access')).toBeOnTheScreen();
  });

  it('leaves out the search field above a notice', async () => {
    await renderApp(createTestServices({ platform: 'ios', assets: [buildAsset()] }), '/albums');

    fireEvent.press(screen.getByRole('tab', { name: 'My Albums' }));

    expect(await screen.findByText('No albums yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search albums')).toBeNull();
  });

  it('shows a new empty album under My Albums on iOS', async () => {
    await renderApp(createServices('ios'), '/albums');
    await pressButton('New album');
    fireEvent.changeText(screen.getByLabelText('Album name'), '夏日旅行');

    await pressButton('Create album');

    expect(await screen.findByRole('button', { name: '夏日旅行, 0 items' })).toBeOnTheScreen();
  });
});

describe('Choose photos', () => {
  it('fills an empty album and returns to it on iOS', async () => {
    const services = createServices('ios');
    services.photoLibrary.albums.push(buildAlbum('Pets', []));
    await renderApp(services, '/albums');
    fireEvent.press(screen.getByRole('tab', { name: 'My Albums' }));
    await pressButton('Pets, 0 items');
    await pressButton('Choose photos');

    fireEvent.press(screen.getByTestId('tile-cat'));
    await pressButton('Add');

    expect(screen.getByRole('heading', { name: 'Pets' })).toBeOnTheScreen();
    expect(await screen.findByTestId('tile-cat')).toBeOnTheScreen();
  });

  it('adds to an album that already has items on iOS', async () => {
    await renderApp(createServices('ios'), '/albums');
    fireEvent.press(screen.getByRole('tab', { name: 'My Albums' }));
    await pressButton('Café, 1 item');
    await pressButton('Choose photos');

    fireEvent.press(screen.getByTestId('tile-cat'));
    await pressButton('Add');

    expect(screen.getByRole('heading', { name: 'Café' })).toBeOnTheScreen();
    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('starts a new album and returns to My Albums on Android', async () => {
    await renderApp(createServices('android'), '/albums');
    await pressButton('New album');
    await pressButton('Choose photos');

    fireEvent.press(screen.getByTestId('tile-cat'));
    await pressButton('Next');
    fireEvent.changeText(screen.getByLabelText('Album name'), 'Pets');
    await pressButton('Create and move');

    expect(await screen.findByRole('button', { name: 'Pets, 1 item' })).toBeOnTheScreen();
  });
});

describe('the album sheet', () => {
  it('adds the selection to the album that is picked on iOS', async () => {
    const services = createServices('ios');
    await openSheetForFavorite(services);

    await pressButton(/Café/);

    expect(services.photoLibrary.albums[0]?.assetIds).toEqual(['clip', 'cat']);
  });

  it('moves no file on Android until the move is confirmed', async () => {
    const services = createServices('android');
    await openSheetForFavorite(services);

    await pressButton(/Café/);
    expect(services.photoLibrary.albums[0]?.assetIds).toEqual(['clip']);

    await pressButton('Move 1 item');
    expect(services.photoLibrary.albums[0]?.assetIds).toEqual(['clip', 'cat']);
  });

  it('keeps an invalid title beside its error on Android', async () => {
    await openSheetForFavorite(createServices('android'));
    await pressButton(/New album/);
    fireEvent.changeText(screen.getByLabelText('Album name'), 'Cats!');

    await pressButton('Create and move');

    expect(screen.getByText(/^Use only letters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Album name')).toHaveDisplayValue('Cats!');
  });

  it('keeps the title when the library rejects the new album', async () => {
    const services = createServices('ios');
    jest.spyOn(services.photoLibrary, 'createAlbum').mockRejectedValue(new Error('Unavailable'));
    await openSheetForFavorite(services);
    await pressButton(/New album/);
    fireEvent.changeText(screen.getByLabelText('Album name'), 'Cats');

    await pressButton('Create and add');

    expect(screen.getByText(/couldn’t be saved to your library/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Album name')).toHaveDisplayValue('Cats');
  });
});
