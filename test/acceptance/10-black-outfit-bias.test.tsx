import { act, fireEvent, screen } from '@testing-library/react-native';
import exifr from 'exifr';

import { buildSensorJpeg, decodePhoto, getSavedJpeg } from '@test/camera/jpegFixtures';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { FakeCamera } from '@test/fakes/camera/FakeCamera';
import { SharpCaptureFiles } from '@test/fakes/camera/SharpCaptureFiles';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton, SETTLE_DURATION_MS } from '@test/steps/screenSteps';

const PORTRAIT_ORIENTATION = 6;

/** sharp works on another thread, which fake timers do not advance, so this awaits the import. */
async function takePhoto({ photoLibrary }: TestServices): Promise<void> {
  const imported = new Promise<void>((resolve) => photoLibrary.addChangeListener(resolve));
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await act(() => imported);
  await advanceTime(SETTLE_DURATION_MS);
}

it.each([
  { shot: 'an uncropped', subject: { x: 0.5, y: 0.5 }, size: { width: 300, height: 400 } },
  { shot: 'a cropped', subject: { x: 0.625, y: 0.375 }, size: { width: 282, height: 375 } },
])('saves a negative exposure bias in $shot Black outfit photo', async ({ subject, size }) => {
  const captureFiles = new SharpCaptureFiles();
  const camera = new FakeCamera(captureFiles);
  camera.photoJpeg = await buildSensorJpeg(PORTRAIT_ORIENTATION, { x: 0.5, y: 0.5 });
  camera.placeSubject(subject);
  const services = { ...createTestServices(), camera, captureFiles };
  await renderApp(services, '/camera');

  await pressButton('Black outfit');
  await takePhoto(services);

  const jpeg = getSavedJpeg(services);
  expect(await exifr.parse(jpeg)).toMatchObject({ ExposureCompensation: -0.7 });
  expect(await decodePhoto(jpeg)).toMatchObject(size);
});
