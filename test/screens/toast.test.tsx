import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';

function queueTile(assetId: string): void {
  fireEvent(screen.getByTestId(`tile-${assetId}`), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: 'Add to Pending deletion' }));
}

it('keeps Undo for its full duration in a toast that replaced another', async () => {
  await renderApp(
    createTestServices({ assets: [buildAsset({ id: 'a' }), buildAsset({ id: 'b' })] }),
  );
  queueTile('a');
  await advanceTime(4000);

  queueTile('b');
  await advanceTime(4000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
