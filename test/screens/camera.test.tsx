import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { createTestServices, type TestServices } from '@test/createTestServices';
import type { FakeCamera } from '@test/fakes/camera/FakeCamera';
import { advanceTime, relaunchApp, renderApp, setAppState } from '@test/renderApp';
import { performGesture, pressButton } from '@test/steps/screenSteps';

jest.mock('expo-haptics');

const ANALYSIS_DURATION_MS = 3000;

let services: TestServices;
let camera: FakeCamera;

beforeEach(() => {
  services = createTestServices();
  camera = services.camera;
});

function openCamera(): Promise<void> {
  return renderApp(services, '/camera');
}

function performActiveGesture(testId: string, ...events: object[]): Promise<void> {
  return performGesture(
    testId,
    events.map((event) => ({ state: State.ACTIVE, ...event })),
  );
}

describe('access', () => {
  it('starts the preview once access is granted', async () => {
    camera.access = 'undetermined';

    await openCamera();

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('offers the settings after a refusal, even when the system would ask again', async () => {
    camera.access = camera.answerToRequest = 'undetermined';
    await openCamera();

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the preview on return from the settings', async () => {
    camera.access = 'denied';
    await openCamera();
    await setAppState('background');
    camera.access = 'granted';

    await setAppState('active');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('says so when there is no camera', async () => {
    camera.lenses = [];

    await openCamera();

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  it('stops in the background', async () => {
    await openCamera();

    await setAppState('background');

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it('stops while Detail shows the last shot', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Open the last photo');

    expect(screen.getByTestId('filmstrip-saved-1')).toBeSelected();
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  it('pauses analysis while it runs', async () => {
    await openCamera();

    await pressButton('Take photo');
    await advanceTime(ANALYSIS_DURATION_MS);

    expect(services.analyzer.analyzedIds).toEqual([]);
  });

  it('resumes analysis when the screen closes', async () => {
    await openCamera();
    await pressButton('Take photo');

    await pressButton('Close');
    await advanceTime(ANALYSIS_DURATION_MS);

    expect(services.analyzer.analyzedIds).toEqual(['saved-1']);
  });

  it('restarts after a failure', async () => {
    await openCamera();
    fireEvent(screen.getByTestId('camera-preview'), 'error');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('fails when the camera has not started after 10 s', async () => {
    jest.spyOn(camera, 'Preview').mockReturnValue(null);
    await openCamera();

    await advanceTime(10_000);

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  it('reports a rejected setting in place of the tip', async () => {
    const setExposureBias = jest.fn().mockRejectedValue(new Error('Device is busy'));
    const session = { ...camera.openSession(), setExposureBias };
    jest.spyOn(camera, 'openSession').mockReturnValue(session);

    await openCamera();

    expect(screen.getByText(/^The camera didn’t take that setting/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Pick one subject/)).toBeNull();
  });

  it('applies the bias again after a lens switch', async () => {
    await openCamera();
    await pressButton('Black outfit');

    await pressButton('Switch camera');

    expect(camera.exposureBias).toBe(-0.7);
  });

  it('remembers the style after a relaunch', async () => {
    await openCamera();
    await pressButton('Food');

    await relaunchApp(services, '/camera');

    expect(screen.getByRole('button', { name: 'Food' })).toBeSelected();
  });
});

describe('styles', () => {
  it.each([
    ['General', /^Pick one subject/],
    ['Full-body outfit', /^Shoot from waist height/],
    ['Black outfit', /^Exposure is lowered/],
    ['Half-body portrait', /^Hold the phone at eye level/],
    ['Candid kids', /^Get down to their height/],
    ['Landscape', /^Level the horizon/],
    ['Food', /^Use window light/],
  ])('shows the tip of %s', async (styleName, expectedTip) => {
    await openCamera();

    await pressButton(styleName);

    expect(screen.getByText(expectedTip)).toBeOnTheScreen();
  });
});

describe('controls', () => {
  it('hides what the lens lacks', async () => {
    camera.capabilities = { ...camera.capabilities, hasFlash: false, exposureRange: null };
    camera.lenses = ['back'];

    await openCamera();

    expect(screen.queryByRole('button', { name: /Flash|Brightness|Switch camera/ })).toBeNull();
  });

  it('passes the flash mode to the camera', async () => {
    await openCamera();

    await pressButton('Flash off');

    expect(screen.getByTestId('camera-preview')).toHaveProp('flashMode', 'auto');
  });

  it('focuses at the tapped point', async () => {
    await openCamera();

    await performActiveGesture('camera-tap', { x: 375, y: 250 });

    expect(camera.focus).toEqual({ point: { x: 0.5, y: 0.25 }, isLocked: false });
  });

  it('stops at +2 EV when the sun is dragged far up', async () => {
    await openCamera();
    await performActiveGesture('camera-tap', { x: 100, y: 100 });

    await performActiveGesture('camera-exposure', { translationY: 0 }, { translationY: -500 });

    expect(camera.exposureBias).toBe(2);
  });

  it('shows the lock after a long press', async () => {
    await openCamera();

    await performActiveGesture('camera-lock', { x: 100, y: 100 });

    expect(camera.focus?.isLocked).toBe(true);
    expect(screen.getByText('AE/AF lock')).toBeOnTheScreen();
  });

  it('releases the lock on a tap', async () => {
    await openCamera();
    await performActiveGesture('camera-lock', { x: 100, y: 100 });

    await performActiveGesture('camera-tap', { x: 200, y: 200 });

    expect(camera.focus).toBeNull();
  });
});
