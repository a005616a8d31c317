import { screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '@test/createTestServices';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

const SLOW_SAVE_DURATION_MS = 2500;
const UNSAVED_MESSAGE = '1 photo isn’t saved yet.';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function openCamera(): Promise<void> {
  return renderApp(services, '/camera');
}

describe('saving', () => {
  it('shows the photo on Home', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Close');

    expect(screen.getByTestId('tile-saved-1')).toBeOnTheScreen();
  });

  it('says so when the capture fails', async () => {
    await openCamera();
    jest.spyOn(services.captureFiles, 'writeTemporary').mockRejectedValue(new Error('No space'));

    await pressButton('Take photo');

    expect(screen.getByText('The photo wasn’t taken. Try again.')).toBeOnTheScreen();
  });

  it('says so when the photo cannot be kept for a retry', async () => {
    await openCamera();
    jest.spyOn(services.captureFiles, 'moveToUnsaved').mockRejectedValue(new Error('No space'));

    await pressButton('Take photo');

    expect(screen.getByText('The photo wasn’t taken. Try again.')).toBeOnTheScreen();
  });

  it('says in the banner that a retry has failed', async () => {
    await openCamera();
    jest.spyOn(services.photoLibrary, 'savePhoto').mockRejectedValue(new Error('No space'));
    await pressButton('Take photo');

    await pressButton('Try again');

    expect(screen.getByText(/^Still not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText(UNSAVED_MESSAGE)).toBeNull();
  });

  it('discards a photo that the library keeps rejecting, after a confirmation', async () => {
    await openCamera();
    jest.spyOn(services.photoLibrary, 'savePhoto').mockRejectedValue(new Error('Invalid file'));
    await pressButton('Take photo');
    await pressButton('Try again');
    await pressButton('Discard');
    expect(await services.captureFiles.listUnsaved()).toHaveLength(1);

    await pressButton('Discard for good');

    expect(await services.captureFiles.listUnsaved()).toEqual([]);
    expect(screen.queryByText(/^Still not saved/)).toBeNull();
  });

  it('retries a failed save from Home after a relaunch', async () => {
    await openCamera();
    jest.spyOn(services.photoLibrary, 'savePhoto').mockRejectedValueOnce(new Error('No space'));
    await pressButton('Take photo');
    await relaunchApp(services);

    await pressButton('Try again');

    expect(services.photoLibrary.savedFileUris).toHaveLength(1);
    expect(screen.queryByText(UNSAVED_MESSAGE)).toBeNull();
  });

  it('reports a save that fails after the screen has closed', async () => {
    await openCamera();
    jest
      .spyOn(services.photoLibrary, 'savePhoto')
      .mockImplementation(
        () => new Promise((_resolve, reject) => setTimeout(reject, SLOW_SAVE_DURATION_MS)),
      );
    await pressButton('Take photo');

    await pressButton('Close');
    await advanceTime(SLOW_SAVE_DURATION_MS);

    expect(screen.getByText(UNSAVED_MESSAGE)).toBeOnTheScreen();
  });
});
