import { screen } from '@testing-library/react-native';

import { pressControl, readSavedExif } from '@test/camera/cameraActions';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

it.each([
  { shot: 'an uncropped', subject: { x: 0.5, y: 0.5 }, message: 'Saved to your library' },
  {
    shot: 'a cropped',
    subject: { x: 0.7, y: 0.4 },
    message: 'Saved, and cropped for better framing',
  },
])('saves a negative exposure bias in $shot Black outfit photo', async ({ subject, message }) => {
  const services = createTestServices();
  services.camera.placeSubject(subject);
  await renderApp(services, '/camera');

  await pressControl('Black outfit');
  await pressControl('Take photo');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readSavedExif(services)).toMatchObject({ ExposureCompensation: -0.7 });
});
