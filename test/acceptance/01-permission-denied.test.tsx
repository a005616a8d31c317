import { screen } from '@testing-library/react-native';

import { buildAsset } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

it('shows Open Settings and no grid on a fresh install with permission denied', async () => {
  await renderApp(createTestServices({ access: 'denied', assets: [buildAsset()] }));

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.queryByTestId('asset-grid')).toBeNull();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});
