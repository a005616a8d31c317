import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { createTestServices, type TestServices } from '@test/createTestServices';
import type { FakeCamera } from '@test/fakes/camera/FakeCamera';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

jest.mock('expo-haptics');

const DETECTION_DURATION_MS = 2000;

let services: TestServices;
let camera: FakeCamera;

beforeEach(() => {
  jest.mocked(Haptics.notificationAsync).mockClear();
  services = createTestServices();
  camera = services.camera;
});

function openCamera(): Promise<void> {
  return renderApp(services, '/camera');
}

describe('AI Framing', () => {
  it('asks for a steady phone while it shakes', async () => {
    camera.isShaking = true;

    await openCamera();

    expect(screen.getByText('Hold the phone steady')).toBeOnTheScreen();
  });

  it('gives one haptic when the subject reaches the centre and stays there', async () => {
    camera.placeSubject({ x: 0.7, y: 0.5 });
    await openCamera();

    camera.placeSubject({ x: 0.5, y: 0.5 });
    await advanceTime(DETECTION_DURATION_MS);

    expect(screen.getByText('Aligned')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('says that an unaligned shot was cropped', async () => {
    camera.placeSubject({ x: 0.7, y: 0.4 });
    await openCamera();

    await pressButton('Take photo');

    expect(screen.getByText('Saved, and cropped for better framing')).toBeOnTheScreen();
  });

  it('does not crop when it is off', async () => {
    camera.placeSubject({ x: 0.7, y: 0.5 });
    await openCamera();
    await pressButton('AI Framing');

    await pressButton('Take photo');

    expect(screen.getByText('Saved to your library')).toBeOnTheScreen();
  });
});
