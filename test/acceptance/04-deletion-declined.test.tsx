import { screen } from '@testing-library/react-native';

import { buildHourlyAssets } from '@test/indexQueries';
import { renderApp } from '@test/renderApp';
import { confirmDeleteAll, createServicesWithPending } from '@test/steps/deletionSteps';
import { pressButton } from '@test/steps/screenSteps';

it('keeps both items pending and shows a toast when the system dialog is cancelled', async () => {
  const pendingIds = ['photo-0', 'photo-1'];
  const services = await createServicesWithPending({ assets: buildHourlyAssets(3) }, pendingIds);
  services.photoLibrary.answerDeletionRequest = async () => false;
  await renderApp(services);

  await pressButton('Pending · 2');
  await confirmDeleteAll();

  expect(screen.getByText('Nothing was deleted. Your items are still pending.')).toBeOnTheScreen();
  expect(screen.getByText('2 items · 6.0 MB')).toBeOnTheScreen();
  expect(await services.photoLibrary.countAssets()).toBe(3);
});
