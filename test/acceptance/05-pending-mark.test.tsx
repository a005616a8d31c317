import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildAsset } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

async function queuePhotoFromDetail(): Promise<void> {
  const assets = [buildAsset({ id: 'queued' }), buildAsset({ id: 'kept' })];
  await renderApp(createTestServices({ assets }));
  fireEvent.press(await screen.findByTestId('tile-queued'));
  await screen.findByTestId('filmstrip');
  await pressButton('Add to Pending deletion');
}

it('shows the pending mark in Detail', async () => {
  await queuePhotoFromDetail();

  expect(screen.getByText('Pending deletion')).toBeOnTheScreen();
});

it('shows the pending mark in the grid, on that photo only', async () => {
  await queuePhotoFromDetail();

  await pressButton('Back');

  expect(within(screen.getByTestId('tile-queued')).getByTestId('pending-badge')).toBeOnTheScreen();
  expect(within(screen.getByTestId('tile-kept')).queryByTestId('pending-badge')).toBeNull();
});
