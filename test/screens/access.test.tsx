import { screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { buildHourlyAssets } from '@test/indexQueries';
import { advanceTime, relaunchApp, renderApp, setAppState } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

const assets = buildHourlyAssets(2);

async function returnFromSettings(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(1500);
}

describe('the permission gate', () => {
  it('opens the library after Allow', async () => {
    await renderApp(createTestServices({ access: 'undetermined', assets }));

    await pressButton('Allow');

    expect(await screen.findByTestId('tile-photo-0')).toBeOnTheScreen();
  });

  it('offers the system settings after a refusal', async () => {
    const services = createTestServices({ access: 'undetermined' });
    services.photoLibrary.answerAccessRequest = async () => 'denied';
    await renderApp(services);

    await pressButton('Allow');
    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the library when access was granted in Settings', async () => {
    const services = createTestServices({ access: 'denied', assets });
    await renderApp(services);

    services.photoLibrary.setAccess('all');
    await returnFromSettings();

    expect(screen.getByTestId('tile-photo-0')).toBeOnTheScreen();
  });

  it('removes the indexed photos from view when access was revoked in Settings', async () => {
    const services = createTestServices({ assets });
    await renderApp(services);

    services.photoLibrary.setAccess('denied');
    await returnFromSettings();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-photo-0')).toBeNull();
  });

  it('shows no indexed photo until a limited selection has been read', async () => {
    const services = createTestServices({ assets });
    await renderApp(services);
    services.photoLibrary.setAccess('limited', ['photo-1']);
    jest.spyOn(services.photoLibrary, 'listAssetIds').mockRejectedValue(new Error());

    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/^tile-/)).toEqual([]);
  });
});

describe('the banners on Home', () => {
  it('change a limited selection', async () => {
    const services = createTestServices({ assets });
    const { photoLibrary } = services;
    photoLibrary.setAccess('limited', ['photo-0']);
    jest
      .spyOn(photoLibrary, 'presentLimitedPicker')
      .mockImplementation(async () => photoLibrary.setAccess('limited', ['photo-1']));
    await renderApp(services);

    await pressButton('Change');

    expect(await screen.findByTestId('tile-photo-1')).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-photo-0')).toBeNull();
  });

  it('retry a failed sync', async () => {
    const services = createTestServices({ assets });
    jest.spyOn(services.photoLibrary, 'listAssets').mockRejectedValueOnce(new Error());
    await renderApp(services);

    await pressButton('Try again');

    expect(await screen.findByTestId('tile-photo-0')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('report a failed sync above the photos that are already indexed', async () => {
    const services = createTestServices({ assets });
    await renderApp(services);
    jest.spyOn(services.photoLibrary, 'countAssets').mockRejectedValue(new Error());

    await relaunchApp(services);

    expect(screen.getByText('Your library couldn’t be read in full.')).toBeOnTheScreen();
    expect(screen.getByTestId('tile-photo-0')).toBeOnTheScreen();
  });

  it('show the progress of a long scan', async () => {
    const services = createTestServices({ assets: buildHourlyAssets(1500) });
    const firstPage = await services.photoLibrary.listAssets(null, 100);
    jest
      .spyOn(services.photoLibrary, 'listAssets')
      .mockResolvedValueOnce(firstPage)
      .mockReturnValue(new Promise(() => undefined));

    await renderApp(services);

    expect(screen.getByText('Reading your library · 100 of 1,500')).toBeOnTheScreen();
  });
});
