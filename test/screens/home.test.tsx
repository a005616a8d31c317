import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { State } from 'react-native-gesture-handler';

import * as storedValueRepository from '@/database/storedValueRepository';
import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { getTileIds, performGesture, scrollGrid } from '@test/steps/screenSteps';

const DAY_MS = 86_400_000;
const NEWEST_TIME = parseLocalTime('2026-05-01T12:00');

/** `photo-0` is the newest. */
function buildAssets(count: number, intervalMs = 60_000): FakeAsset[] {
  return range(count).map((index) =>
    buildAsset({ id: `photo-${index}`, capturedAt: NEWEST_TIME - index * intervalMs }),
  );
}

describe('the timeline', () => {
  it('offers the camera when the library is empty', async () => {
    await renderApp(createTestServices());

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('keeps a mode that is chosen before the saved one has loaded', async () => {
    const loadSpy = jest
      .spyOn(storedValueRepository, 'getStoredValue')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000, null)));
    await renderApp(createTestServices());

    fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));
    await advanceTime(2000);
    loadSpy.mockRestore();

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  it('shows an error in place of the skeleton when the first sync fails', async () => {
    const services = createTestServices({ assets: buildAssets(3) });
    jest.spyOn(services.photoLibrary, 'listAssets').mockRejectedValue(new Error());

    await renderApp(services);

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  it('names a full disk as the reason that the first sync failed', async () => {
    const services = createTestServices({ assets: buildAssets(3) });
    jest
      .spyOn(services.photoLibrary, 'listAssets')
      .mockRejectedValue(new Error('database or disk is full'));

    await renderApp(services);

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  });

  it('renders only the rows near the viewport', async () => {
    await renderApp(createTestServices({ assets: buildAssets(200, DAY_MS) }));

    await scrollGrid(100 * 297);

    expect(screen.getByTestId('tile-photo-100')).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-photo-0')).toBeNull();
  });

  it('renders rows further ahead once the list scrolls', async () => {
    await renderApp(createTestServices({ assets: buildAssets(200, DAY_MS) }));
    const initialTileCount = getTileIds().length;

    await scrollGrid(10);

    expect(getTileIds().length).toBeGreaterThan(initialTileCount);
  });

  it('opens at the saved position after a relaunch', async () => {
    const services = createTestServices({ assets: buildAssets(200, DAY_MS) });
    await renderApp(services);
    await scrollGrid(100 * 297);

    await relaunchApp(services);

    expect(await screen.findByTestId('tile-photo-100')).toBeOnTheScreen();
  });

  it('keeps its rows in view when the header grows above them', async () => {
    await renderApp(createTestServices({ assets: buildAssets(200, DAY_MS) }));
    await scrollGrid(100 * 297);

    fireEvent(screen.getByTestId('grid-header'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 3000 } },
    });

    expect(await screen.findByTestId('tile-photo-100')).toBeOnTheScreen();
  });

  it('opens in the saved mode after a relaunch', async () => {
    const services = createTestServices({ assets: buildAssets(3) });
    await renderApp(services);
    fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));

    await relaunchApp(services);

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  it('keeps the top asset on screen when the mode changes', async () => {
    await renderApp(createTestServices({ assets: buildAssets(200, DAY_MS) }));
    await scrollGrid(100 * 297);

    fireEvent.press(screen.getByRole('tab', { name: 'Expanded' }));

    expect(await screen.findByTestId('tile-photo-100')).toBeOnTheScreen();
  });

  it('opens Month at the year whose card is pressed', async () => {
    await renderApp(createTestServices({ assets: buildAssets(100, 30 * DAY_MS) }));
    fireEvent.press(screen.getByRole('tab', { name: 'Year' }));

    fireEvent.press(await screen.findByLabelText(/^2023, /));

    expect(await screen.findByText('December 2023')).toBeOnTheScreen();
  });

  it('changes from Day to Month on a pinch inwards', async () => {
    await renderApp(createTestServices({ assets: buildAssets(3) }));

    await performGesture('grid-pinch', [{ state: State.ACTIVE }, { state: State.END, scale: 0.5 }]);

    expect(await screen.findByRole('tab', { name: 'Month', selected: true })).toBeOnTheScreen();
  });

  it('lists the last 30 days under Recent', async () => {
    const assets = [2, 28, 32].map((age) => buildAsset({ capturedAt: Date.now() - age * DAY_MS }));
    await renderApp(createTestServices({ assets }));

    fireEvent.press(screen.getByRole('button', { name: 'Recent' }));

    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });
});

describe('the selection', () => {
  it('takes a whole day from its header', async () => {
    await renderApp(createTestServices({ assets: buildAssets(5) }));

    fireEvent.press(screen.getByRole('checkbox', { name: /^Select all from/ }));

    expect(await screen.findByText('5 selected')).toBeOnTheScreen();
  });

  it('takes every asset between the start and the end of a drag', async () => {
    await renderApp(createTestServices({ assets: buildAssets(9) }));

    await performGesture('drag-selection', [
      { state: State.ACTIVE, x: 300, y: 100 },
      { x: 600, y: 400 },
      { state: State.END },
    ]);

    expect(await screen.findByText('5 selected')).toBeOnTheScreen();
  });

  it('takes a whole day from a long press on its header', async () => {
    await renderApp(createTestServices({ assets: buildAssets(9) }));

    await performGesture('drag-selection', [
      { state: State.ACTIVE, x: 300, y: 20 },
      { state: State.END },
    ]);

    expect(await screen.findByText('9 selected')).toBeOnTheScreen();
  });

  it('takes the pictures of a journal card', async () => {
    await renderApp(createTestServices({ assets: buildAssets(3) }));
    fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));

    fireEvent(await screen.findByTestId('tile-photo-0'), 'longPress');
    fireEvent.press(screen.getByTestId('tile-photo-2'));

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  it('takes a whole day from the heading of its journal card', async () => {
    await renderApp(createTestServices({ assets: buildAssets(9) }));
    fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));
    fireEvent(await screen.findByTestId('tile-photo-0'), 'longPress');

    fireEvent.press(screen.getByRole('checkbox', { name: /^Select all from/ }));

    expect(await screen.findByText('9 selected')).toBeOnTheScreen();
  });

  it('is restored by Undo after it was queued', async () => {
    await renderApp(createTestServices({ assets: buildAssets(3) }));
    fireEvent(screen.getByTestId('tile-photo-1'), 'longPress');
    fireEvent.press(screen.getByRole('button', { name: 'Add to Pending deletion' }));
    await screen.findByTestId('pending-badge');

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    await advanceTime(200);

    expect(screen.queryByTestId('pending-badge')).toBeNull();
  });

  it('keeps an earlier favourite when favouriting is undone', async () => {
    const assets = [buildAsset({ id: 'old', isFavorite: true }), buildAsset({ id: 'new' })];
    const services = createTestServices({ assets });
    await renderApp(services);
    fireEvent.press(screen.getByRole('checkbox', { name: /^Select all from/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Favorite' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await advanceTime(200);

    expect(['old', 'new'].map((id) => services.photoLibrary.findAsset(id)?.isFavorite)).toEqual([
      true,
      false,
    ]);
  });
});
