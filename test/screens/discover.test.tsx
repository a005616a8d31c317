import { fireEvent, screen } from '@testing-library/react-native';

import { access } from '@/i18n/locales/en/access';
import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton, pressLastButton, UPDATE_DURATION_MS } from '@test/steps/screenSteps';

describe('Discover', () => {
  it('counts the library by type', async () => {
    const assets = [buildAsset(), buildAsset(), buildAsset({ mediaType: 'video' })];
    await renderApp(createTestServices({ assets }), '/discover');

    expect(screen.getByRole('button', { name: 'Photos, 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Videos, 1' })).toBeOnTheScreen();
  });

  it('counts the library by year', async () => {
    const assets = ['2024-05-01', '2026-01-01', '2026-05-01'].map((day) =>
      buildAsset({ capturedAt: parseLocalTime(`${day}T10:00`) }),
    );
    await renderApp(createTestServices({ assets }), '/discover');

    expect(screen.getByRole('button', { name: '2024, 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2026, 2' })).toBeOnTheScreen();
  });

  it('shows the empty state for an empty library', async () => {
    await renderApp(createTestServices(), '/discover');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('loads the totals again after a failed read', async () => {
    const services = createTestServices({ assets: [buildAsset()] });
    await renderApp(services);
    const readSpy = jest
      .spyOn(await services.openDatabase(), 'getAllAsync')
      .mockRejectedValue(new Error('Database is locked'));
    fireEvent.press(screen.getByRole('tab', { name: 'Discover' }));
    await advanceTime(3000);
    readSpy.mockRestore();

    screen
      .getAllByRole('button', { name: 'Try again' })
      .forEach((button) => fireEvent.press(button));

    expect(await screen.findByText('0 B')).toBeOnTheScreen();
  });

  it('offers to change the selection under limited access', async () => {
    const services = createTestServices({ assets: [buildAsset({ id: 'shared' }), buildAsset()] });
    services.photoLibrary.setAccess('limited', ['shared']);

    await renderApp(services, '/discover');

    expect(screen.getByRole('button', { name: access.changeSelection })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('does not call the analysis up to date when there is nothing to analyze', async () => {
    await renderApp(createTestServices({ assets: [] }), '/settings');

    expect(screen.getByText('Photo analysis')).toBeOnTheScreen();
    expect(screen.queryByText('Analysis is up to date')).toBeNull();
  });

  it('changes the language at once', async () => {
    await renderApp(createTestServices(), '/settings');

    fireEvent.press(screen.getByRole('tab', { name: '简体中文' }));

    expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
  });

  it('changes the theme at once', async () => {
    await renderApp(createTestServices(), '/settings');

    fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));

    expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: '#FAFAF9',
    });
  });

  it('passes the chosen theme to the system’s keyboard and menus', async () => {
    const services = createTestServices();
    await renderApp(services, '/settings');

    fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));

    expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  it('analyses the library again after a confirmation', async () => {
    const services = createTestServices({ assets: [buildAsset()] });
    await renderApp(services, '/settings');
    const analyze = jest.spyOn(services.analyzer, 'analyze');
    await pressButton('Analyze again');
    await pressLastButton('Analyze again');
    await advanceTime(UPDATE_DURATION_MS);

    expect(analyze).toHaveBeenCalledTimes(1);
  });
});

describe('Licenses', () => {
  it('shows the packages under a licence', async () => {
    await renderApp(createTestServices(), '/licenses');

    await pressButton(/^ISC License/);

    expect(screen.getByText(/supercluster/)).toBeOnTheScreen();
  });

  it('shows the terms of a licence', async () => {
    await renderApp(createTestServices(), '/license?id=ISC');

    expect(screen.getByText(/^Permission to use, copy, modify/)).toBeOnTheScreen();
  });
});
