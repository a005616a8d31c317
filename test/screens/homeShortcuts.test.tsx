import { screen } from '@testing-library/react-native';

import { buildAsset } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

beforeEach(() => renderApp(createTestServices({ assets: [buildAsset()] })));

it.each(['Large Files', 'Similar', 'Space', 'Search'])('opens %s from Home', async (title) => {
  await pressButton(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('opens the camera from the header', async () => {
  await pressButton('Shooting Assistant');

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

it('leads from an empty Recent back to Home', async () => {
  await pressButton('Recent');

  await pressButton('Go to Photos');

  expect(screen.getByRole('tab', { name: 'Photos' })).toBeSelected();
});
