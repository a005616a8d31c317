import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay, uniq } from 'es-toolkit';

import * as windowRepository from '@/database/viewer/assetWindowRepository';
import * as gridItemModule from '@/hooks/grid/useGridItem';
import { queueAssets } from '@/services/assetDecisions';
import * as runtimeModule from '@/services/runtime';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildHourlyAssets } from '@test/indexQueries';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressTab } from '@test/steps/screenSteps';

async function renderHome(): Promise<TestServices> {
  const services = createTestServices({ assets: buildHourlyAssets(9) });
  await renderApp(services);
  return services;
}

/** A tile calls `useGridItem` on each render. Returns a getter of the indexes rendered since. */
function recordTileRenders(): () => number[] {
  const useGridItem = jest.spyOn(gridItemModule, 'useGridItem').mockClear();
  return () => uniq(useGridItem.mock.calls.map(([index]) => index));
}

it('renders only the marked tile when one photo becomes pending', async () => {
  const openRuntime = jest.spyOn(runtimeModule, 'openRuntime');
  await renderHome();
  const runtime = await openRuntime.mock.results[0]?.value;
  const getRenderedIndexes = recordTileRenders();

  await act(() => queueAssets(runtime, ['photo-4'], 'manual'));
  await advanceTime(2000);

  expect(screen.getByTestId('pending-badge')).toBeOnTheScreen();
  expect(getRenderedIndexes()).toEqual([4]);
});

it('renders no tile when the timeline is covered and shown again', async () => {
  await renderHome();
  const getRenderedIndexes = recordTileRenders();

  await pressTab('Footprints');
  await pressTab('Photos');

  expect(getRenderedIndexes()).toEqual([]);
});

it('keeps the tiles of a timeline that stays covered for a minute', async () => {
  await renderHome();
  await pressTab('Footprints');
  await advanceTime(60_000);

  fireEvent.press(screen.getByRole('tab', { name: 'Photos' }));

  expect(screen.getByTestId('tile-photo-4')).toBeOnTheScreen();
});

it('defers the reload of a covered timeline until it is shown again', async () => {
  const services = await renderHome();
  await pressTab('Footprints');
  const getRenderedIndexes = recordTileRenders();

  await act(() => services.photoLibrary.setFavorite(['photo-4'], true));
  await advanceTime(2000);
  expect(getRenderedIndexes()).toEqual([]);

  await pressTab('Photos');
  expect(getRenderedIndexes()).toEqual([4]);
});

it('opens Detail while a change arrives during each of its loads', async () => {
  const openRuntime = jest.spyOn(runtimeModule, 'openRuntime').mockClear();
  await renderHome();
  const runtime = await openRuntime.mock.results[0]?.value;
  const { getAssetWindow } = windowRepository;
  jest.spyOn(windowRepository, 'getAssetWindow').mockImplementation(async (...parameters) => {
    await delay(100);
    runtime.changes.publish('assets');
    return getAssetWindow(...parameters);
  });

  fireEvent.press(screen.getByTestId('tile-photo-4'));
  await advanceTime(1000);

  expect(screen.getByTestId('filmstrip-photo-4')).toBeOnTheScreen();
});
