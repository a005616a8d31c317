import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';

it.each(['猫', 'cat'])('finds the photo of a cat when searching for %s', async (query) => {
  const services = createTestServices({
    assets: [
      buildAsset({ id: 'cat', capturedAt: parseLocalTime('2025-03-01T10:00') }),
      buildAsset({ id: 'cathedral', capturedAt: parseLocalTime('2025-06-15T10:00') }),
    ],
  });
  services.analyzer.setAsset('cat', { labels: ['Cat'] });
  services.analyzer.setAsset('cathedral', { labels: ['Cathedral'] });
  await renderApp(services);

  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(await screen.findByPlaceholderText('Subjects, text, places, dates'), query);
  await advanceTime(2000);

  expect(screen.getByText('1 result')).toBeVisible();
  expect(screen.getByLabelText(/^Photo, Mar 1, 2025/)).toBeVisible();
  expect(screen.queryByLabelText(/^Photo, Jun 15, 2025/)).toBeNull();
});
