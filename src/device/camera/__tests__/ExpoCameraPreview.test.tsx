import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';

import { CameraControls } from '@modules/camera-controls';

import { ExpoCameraPreview } from '../ExpoCameraPreview';
import { getAndroidRotation } from '../phoneRotation';

jest.mock('@modules/camera-controls', () => ({ CameraControls: { prepareSession: jest.fn() } }));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (view: unknown) => (view ? 7 : null),
}));

const LENS = {
  hasFlash: true,
  canFocusAtPoint: true,
  canLock: true,
  minExposure: -8,
  maxExposure: 8,
};
const subscription = { remove: jest.fn() };
const props = {
  lens: 'back',
  flashMode: 'off',
  onReady: jest.fn(),
  onError: jest.fn(),
  onAcceleration: jest.fn(),
  onRotationChange: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Accelerometer.addListener).mockReturnValue(subscription);
  jest.mocked(CameraControls.prepareSession).mockResolvedValue(LENS);
  render(<ExpoCameraPreview {...props} />);
});

function emitCameraEvent(name: string, payload?: object): void {
  fireEvent(screen.UNSAFE_getByType(CameraView), name, payload);
}

function flushPromises(): Promise<void> {
  return act(() => Promise.resolve());
}

it.each(['cameraReady', 'availableLensesChanged'])('opens a session on %s', async (name) => {
  emitCameraEvent(name);
  await flushPromises();

  expect(props.onReady).toHaveBeenCalledTimes(1);
});

it('drops a session that opens after a lens switch', async () => {
  emitCameraEvent('cameraReady');

  screen.rerender(<ExpoCameraPreview {...props} lens="front" />);
  await flushPromises();

  expect(props.onReady).not.toHaveBeenCalled();
});

it('reports a session that cannot be prepared', async () => {
  jest.mocked(CameraControls.prepareSession).mockRejectedValue(new Error('No video input'));

  emitCameraEvent('cameraReady');
  await flushPromises();

  expect(props.onError).toHaveBeenCalledTimes(1);
});

it('reports samples with their time in milliseconds', () => {
  const listener = jest.mocked(Accelerometer.addListener).mock.lastCall?.[0];

  listener?.({ x: 0, y: 1, z: 0, timestamp: 2.5 });

  expect(props.onAcceleration).toHaveBeenCalledWith({ x: 0, y: 1, z: 0, timeMs: 2500 });
});

it('stops the accelerometer on unmount', () => {
  screen.unmount();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('reads landscapeLeft on iOS as a quarter turn anticlockwise', () => {
  emitCameraEvent('responsiveOrientationChanged', { orientation: 'landscapeLeft' });

  expect(props.onRotationChange).toHaveBeenCalledWith(270);
});

it.each([
  [{ x: 0.2, y: 0.9, z: 0.3 }, 0],
  [{ x: -0.9, y: 0.2, z: 0.3 }, 90],
  [{ x: 0.2, y: -0.9, z: 0.3 }, 180],
  [{ x: 0.9, y: 0.2, z: 0.3 }, 270],
  [{ x: 0.3, y: 0.1, z: 0.95 }, null],
])('reads the Android sample %j as rotation %s', (sample, expected) => {
  expect(getAndroidRotation({ ...sample, timeMs: 0 })).toBe(expected);
});
