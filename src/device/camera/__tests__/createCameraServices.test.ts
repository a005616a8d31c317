import { Camera, type PermissionResponse } from 'expo-camera';

import { createCameraServices } from '../createCameraServices';

jest.mock('@modules/camera-controls', () => ({ CameraControls: {} }));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sensors', () => ({}));

const { camera } = createCameraServices();

describe.each([
  { permission: { granted: true, canAskAgain: true }, expected: 'granted' },
  { permission: { granted: false, canAskAgain: true }, expected: 'undetermined' },
  { permission: { granted: false, canAskAgain: false }, expected: 'denied' },
])('the permission $permission', ({ permission, expected }) => {
  const response = permission as PermissionResponse;

  it(`is read as ${expected}`, async () => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValueOnce(response);

    expect(await camera.getAccess()).toBe(expected);
  });

  it(`answers a request as ${expected}`, async () => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce(response);

    expect(await camera.requestAccess()).toBe(expected);
  });
});
