import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

describe('the failure screen', () => {
  it('asks for an update when the database is from a newer version', async () => {
    const services = createTestServices();
    await (await services.openDatabase()).execAsync('PRAGMA user_version = 999');

    await renderApp(services);

    expect(screen.getByText('Update Keeplight')).toBeOnTheScreen();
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
});
