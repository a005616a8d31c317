import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

it('shows one section per year, each with its count, in Year mode', async () => {
  const assets = ['2024-03-01T10:00', '2024-11-20T18:30', '2025-06-15T09:00'].map((time) =>
    buildAsset({ capturedAt: parseLocalTime(time) }),
  );
  await renderApp(createTestServices({ assets }));

  fireEvent.press(screen.getByRole('tab', { name: 'Year' }));

  const sections = await screen.findAllByLabelText(/^\d{4}, /);
  expect(sections.map((section) => section.props.accessibilityLabel)).toEqual([
    '2025, 1 item',
    '2024, 2 items',
  ]);
});
