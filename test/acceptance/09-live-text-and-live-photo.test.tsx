import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';

import { SelectableTextLayer } from '@/components/viewer/SelectableTextLayer';
import { buildAsset } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';
import { holdPhoto, openViewer } from '@test/steps/viewerSteps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

/** The 4:3 photo is letterboxed to y 250–550, which puts the first block at x 40–200, y 280–310. */
const ON_TEXT = { x: 120, y: 295 };
const OUTSIDE_TEXT = { x: 300, y: 500 };

beforeEach(async () => {
  jest.mocked(Haptics.impactAsync).mockClear();
  const services = createTestServices({ assets: [buildAsset({ id: 'sign', mediaType: 'live' })] });
  services.analyzer.setAsset('sign', {
    textBlocks: [
      { text: 'EXIT', box: { x: 0.1, y: 0.1, width: 0.4, height: 0.1 } },
      { text: '出口', box: { x: 0.1, y: 0.3, width: 0.4, height: 0.1 } },
    ],
  });
  await renderApp({ ...services, TextSelectionLayer: SelectableTextLayer });
  await openViewer('sign');
  await screen.findByRole('button', { name: 'Show text' });
});

it('leaves a long-press on text to the system selection, without playing', async () => {
  await holdPhoto('sign', ON_TEXT);

  expect(screen.getByText('EXIT')).toHaveProp('selectable', true);
  expect(screen.getAllByTestId('text-highlight')).toHaveLength(2);
  expect(screen.queryByTestId('live-photo-player')).toBeNull();
});

it('copies the text after a long-press on it', async () => {
  const endTouch = await holdPhoto('sign', ON_TEXT);
  endTouch();

  await pressButton('Copy all');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('EXIT\n出口');
});

it('plays the Live Photo, with a haptic, during a long-press outside the text', async () => {
  await holdPhoto('sign', OUTSIDE_TEXT);

  expect(screen.getByTestId('live-photo-player')).toHaveProp('assetId', 'sign');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

it('stops the Live Photo on release', async () => {
  const endTouch = await holdPhoto('sign', OUTSIDE_TEXT);

  endTouch();

  expect(screen.queryByTestId('live-photo-player')).toBeNull();
});

it('says so when the Live Photo cannot be played', async () => {
  await pressButton('Play Live Photo');

  fireEvent(screen.getByTestId('live-photo-player'), 'error');

  expect(await screen.findByText('This Live Photo couldn’t be played.')).toBeOnTheScreen();
});
