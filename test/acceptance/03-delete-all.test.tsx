import { fireEvent, screen } from '@testing-library/react-native';

import { confirmDeleteAll, createServicesWithPending, pressButton } from '@test/deletionSteps';
import { buildHourlyAssets } from '@test/indexQueries';
import { advanceTime, renderApp } from '@test/renderApp';

function getRenderedTileIds(): string[] {
  return screen.getAllByTestId(/^tile-/).map((tile) => String(tile.props.testID));
}

it('deletes the pending items after two confirmations and returns Home to its offset', async () => {
  const pendingIds = ['photo-298', 'photo-299'];
  const services = await createServicesWithPending({ assets: buildHourlyAssets(300) }, pendingIds);
  await renderApp(services);
  fireEvent.scroll(screen.getByTestId('asset-grid'), {
    nativeEvent: { contentOffset: { y: 9000 } },
  });
  await advanceTime(500);
  const tileIdsBefore = getRenderedTileIds();

  await pressButton('Pending · 2');
  await confirmDeleteAll();
  await advanceTime(1000);

  expect(services.photoLibrary.deletionRequests).toEqual([pendingIds]);
  expect(await services.photoLibrary.getAssets(pendingIds)).toEqual([]);
  expect(screen.queryByText('Pending deletion')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Pending/ })).toBeNull();
  expect(tileIdsBefore).not.toContain('tile-photo-0');
  expect(getRenderedTileIds()).toEqual(tileIdsBefore);
});
