import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { buildAsset } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

describe('the failure screen', () => {
  it('asks for an update when the database is from a newer version', async () => {
    const services = createTestServices();
    await (await services.openDatabase()).execAsync('PRAGMA user_version = 999');

    await renderApp(services);

    expect(screen.getByText('Update Keeplight')).toBeOnTheScreen();
  });

  it('logs no error for a database that cannot be opened', async () => {
    const services = createTestServices();
    const logError = jest.spyOn(console, 'error');
    jest.spyOn(services, 'openDatabase').mockRejectedValue(new Error('database or disk is full'));

    await renderApp(services);

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
  });

  it('hides the splash screen', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'openDatabase').mockRejectedValue(new Error('database or disk is full'));
    await renderApp(services);

    fireEvent(screen.getByText('Your phone is out of space'), 'layout');

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('opens the app on retry once the disk has space again', async () => {
    const services = createTestServices();
    jest
      .spyOn(services, 'openDatabase')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await renderApp(services);
    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('replaces the app when background work meets a damaged page', async () => {
    const services = createTestServices();
    await renderApp(services);
    jest
      .spyOn(await services.openDatabase(), 'runAsync')
      .mockRejectedValue(new Error('database disk image is malformed'));

    await act(async () => services.photoLibrary.putAssets([buildAsset()]));
    await advanceTime(500);

    expect(screen.getByText('Keeplight’s data is damaged')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  it('names a full disk as its cause', async () => {
    const services = createTestServices({ assets: [buildAsset({ id: 'photo' })] });
    const connection = await services.openDatabase();
    await renderApp(services);
    await connection.execAsync(`INSERT INTO pending_items SELECT id, created_at, 0, 'manual' FROM assets;
      CREATE TEMP TRIGGER forbid_restore AFTER DELETE ON pending_items
      BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
    await relaunchApp(services, '/pending');

    fireEvent.press(screen.getByRole('button', { name: 'Restore all' }));
    await advanceTime(500);

    expect(
      screen.getByText('Your phone is out of space, so that change wasn’t saved.'),
    ).toBeOnTheScreen();
  });
});
