import type { CameraSession } from '@/platform/CameraServices';
import { CameraControls, type CapabilitiesRecord } from '@modules/camera-controls';

import { openCameraSession } from '../openCameraSession';

jest.mock('@modules/camera-controls', () => ({
  CameraControls: {
    prepareSession: jest.fn(),
    setExposureBias: jest.fn(),
    setCompensationIndex: jest.fn(),
  },
}));

const VIEW_TAG = 7;
const CONTROLS = { hasFlash: true, canFocusAtPoint: true, canLock: true };
const IOS_LENS = { ...CONTROLS, minExposure: -8, maxExposure: 8 };
const ANDROID_LENS = { ...CONTROLS, minExposure: -3, maxExposure: 3, exposureStep: 0.5 };

const nativeModule = jest.mocked(CameraControls);
const takePictureAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  takePictureAsync.mockResolvedValue({ uri: 'file:///cache/photo.jpg' });
});

function openSession(record: CapabilitiesRecord): Promise<CameraSession> {
  nativeModule.prepareSession.mockResolvedValue(record);
  return openCameraSession({ takePictureAsync }, VIEW_TAG);
}

it('passes the bias to iOS in EV', async () => {
  await (await openSession(IOS_LENS)).setExposureBias(-0.7);

  expect(nativeModule.setExposureBias).toHaveBeenCalledWith(VIEW_TAG, -0.7);
});

it('passes the bias to Android as an index', async () => {
  await (await openSession(ANDROID_LENS)).setExposureBias(-0.7);

  expect(nativeModule.setCompensationIndex).toHaveBeenCalledWith(VIEW_TAG, -1);
});

it('converts the Android range to EV', async () => {
  const { capabilities } = await openSession(ANDROID_LENS);

  expect(capabilities.exposureRange).toEqual({ min: -1.5, max: 1.5 });
});

it('has no range for a lens without compensation', async () => {
  const lens = { ...CONTROLS, minExposure: 0, maxExposure: 0, exposureStep: 0 };

  expect((await openSession(lens)).capabilities.exposureRange).toBeNull();
});

it('reports the step that Android applies, before the exposure has settled', async () => {
  const session = await openSession(ANDROID_LENS);
  nativeModule.setCompensationIndex.mockReturnValue(new Promise(() => {}));

  void session.setExposureBias(-0.7);

  expect((await session.takePhoto()).exposureBias).toBe(-0.5);
});

it('does not report a bias that the lens rejected', async () => {
  const session = await openSession(IOS_LENS);
  nativeModule.setExposureBias.mockRejectedValue(new Error('The device is locked'));

  await expect(session.setExposureBias(-0.7)).rejects.toThrow('The device is locked');

  expect((await session.takePhoto()).exposureBias).toBe(0);
});

it('rejects a capture that produced no file', async () => {
  takePictureAsync.mockResolvedValue({ width: 3024, height: 4032 });

  await expect((await openSession(IOS_LENS)).takePhoto()).rejects.toThrow('no file URI');
});
