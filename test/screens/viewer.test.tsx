import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { getFirstAssets } from '@/database/assetListRepository';
import { openDatabase } from '@/database/openDatabase';
import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { advanceTime, renderApp, setAppState } from '@test/renderApp';
import { performGesture, pressButton } from '@test/steps/screenSteps';
import { openViewer } from '@test/steps/viewerSteps';

const SYNC_DURATION_MS = 3000;

const ASSETS = [
  buildAsset({ id: 'newest', capturedAt: parseLocalTime('2026-05-04T10:00'), isFavorite: true }),
  buildAsset({ id: 'middle', capturedAt: parseLocalTime('2026-05-03T10:00'), isFavorite: true }),
  buildAsset({
    id: 'video',
    capturedAt: parseLocalTime('2026-05-02T10:00'),
    mediaType: 'video',
    duration: 60,
  }),
  buildAsset({ id: 'oldest', capturedAt: parseLocalTime('2026-05-01T10:00'), width: 0, height: 0 }),
];

let services: TestServices;

beforeEach(async () => {
  services = createTestServices({ assets: ASSETS });
  await renderApp(services);
});

function expectOpenAsset(assetId: string): void {
  expect(screen.getByTestId(`filmstrip-${assetId}`)).toBeSelected();
}

async function getReviewedIds(): Promise<string[]> {
  const database = await openDatabase(await services.openDatabase());
  return (await getFirstAssets(database, { isReviewed: true }, ASSETS.length)).map(({ id }) => id);
}

async function swipeDown(translationY: number): Promise<void> {
  await performGesture('viewer-dismiss', [
    { state: State.ACTIVE },
    { state: State.END, translationY, velocityY: 0 },
  ]);
}

describe('the list', () => {
  it('opens the asset that is tapped in the filmstrip', async () => {
    await openViewer('newest');

    fireEvent.press(screen.getByTestId('filmstrip-middle'));

    expect(screen.getByRole('heading', { name: 'May 3, 2026' })).toBeOnTheScreen();
  });

  it('keeps the open asset when a sync inserts a newer one', async () => {
    await openViewer('newest');

    act(() =>
      services.photoLibrary.putAssets([
        buildAsset({ id: 'new', capturedAt: parseLocalTime('2026-06-01T10:00') }),
      ]),
    );
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByTestId('filmstrip-new')).toBeOnTheScreen();
    expectOpenAsset('newest');
  });

  it('keeps the open asset when it leaves the list', async () => {
    await openViewer('newest', { isFavorite: true });

    await pressButton('Remove from Favorites');

    expect(screen.getByRole('button', { name: 'Favorite' })).toBeOnTheScreen();
    expectOpenAsset('newest');
  });

  it('opens the next asset when another app deletes the open one', async () => {
    await openViewer('newest');

    act(() => services.photoLibrary.removeAssets(['newest']));
    await advanceTime(SYNC_DURATION_MS);

    expectOpenAsset('middle');
  });

  it('closes when the list empties', async () => {
    await openViewer('newest', { isFavorite: true, fromDay: '2026-05-04' });

    await pressButton('Remove from Favorites');

    expect(screen.queryByTestId('viewer')).toBeNull();
  });
});

describe('swiping down', () => {
  it('closes after a long swipe', async () => {
    await openViewer('newest');

    await swipeDown(200);

    expect(screen.queryByTestId('viewer')).toBeNull();
  });

  it('stays open after a short swipe', async () => {
    await openViewer('newest');

    await swipeDown(40);

    expectOpenAsset('newest');
  });
});

describe('reviewing', () => {
  it('marks only the open asset after one second', async () => {
    await openViewer('middle');

    await advanceTime(1000);

    expect(await getReviewedIds()).toEqual(['middle']);
  });

  it('does not mark an asset that is left within a second', async () => {
    await openViewer('newest');

    fireEvent.press(screen.getByTestId('filmstrip-middle'));
    await advanceTime(1200);

    expect(await getReviewedIds()).toEqual(['middle']);
  });

  it('does not count time in the background', async () => {
    await openViewer('middle');

    await setAppState('background');
    await advanceTime(2000);

    expect(await getReviewedIds()).toEqual([]);
  });
});

describe('actions', () => {
  it('shares the open asset', async () => {
    await openViewer('middle');

    await pressButton('Share');

    expect(services.photoLibrary.sharedIds).toEqual(['middle']);
  });

  it('says so when sharing fails', async () => {
    jest.spyOn(services.photoLibrary, 'shareAsset').mockRejectedValue(new Error('No such file'));
    await openViewer('middle');

    await pressButton('Share');

    expect(screen.getByText('This couldn’t be shared. Try again.')).toBeOnTheScreen();
  });

  it('removes the pending mark on Restore', async () => {
    await openViewer('middle');
    await pressButton('Add to Pending deletion');

    await pressButton('Restore');

    expect(screen.queryByText('Pending deletion')).toBeNull();
  });

  it('lists the file’s details in the info sheet', async () => {
    await openViewer('middle');

    await pressButton('Info');

    expect(screen.getByText('middle.jpg')).toBeOnTheScreen();
    expect(screen.getByText('4032 × 3024')).toBeOnTheScreen();
    expect(screen.getByText('12.2 MP')).toBeOnTheScreen();
  });

  it('shows zero dimensions as unknown', async () => {
    await openViewer('oldest');

    await pressButton('Info');

    expect(screen.getByText('Dimensions unknown')).toBeOnTheScreen();
  });

  it('loads an undecodable photo again on retry', async () => {
    await openViewer('newest');
    fireEvent(screen.getByTestId('full-image-newest'), 'error', {
      nativeEvent: { error: 'Invalid data' },
    });

    await pressButton('Try again');

    expect(screen.getByTestId('full-image-newest')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  it('closes the menu, and not Detail, on the back button', async () => {
    await openViewer('newest');
    await pressButton('More');

    act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime(200);

    expect(screen.queryByText('Add to album')).toBeNull();
    expectOpenAsset('newest');
  });
}
