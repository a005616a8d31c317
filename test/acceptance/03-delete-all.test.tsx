import { screen } from '@testing-library/react-native';

import { buildHourlyAssets } from '@test/indexQueries';
import { advanceTime, renderApp } from '@test/renderApp';
import { confirmDeleteAll, createServicesWithPending } from '@test/steps/deletionSteps';
import { getTileIds, pressButton, scrollGrid } from '@test/steps/screenSteps';

it('deletes the pending items after two confirmations and returns Home to its offset', async () => {
  const pendingIds = ['photo-298', 'photo-299'];
  const services = await createServicesWithPending({ assets: buildHourlyAssets(300) }, pendingIds);
  await renderApp(services);
  await scrollGrid(9000);
  const tileIdsBefore = getTileIds();

  await pressButton('Pending · 2');
  await confirmDeleteAll();
  await advanceTime(1000);

  expect(services.photoLibrary.deletionRequests).toEqual([pendingIds]);
  expect(await services.photoLibrary.getAssets(pendingIds)).toEqual([]);
  expect(screen.queryByText('Pending deletion')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Pending/ })).toBeNull();
  expect(tileIdsBefore).not.toContain('photo-0');
  expect(getTileIds()).toEqual(tileIdsBefore);
});
