import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset, parseLocalTime } from '@test/builders';
import type { TestServices } from '@test/createTestServices';
import type { FakeLibraryOptions } from '@test/fakes/FakePhotoLibrary';
import { advanceTime, renderApp } from '@test/renderApp';
import { confirmDeleteAll, createServicesWithPending } from '@test/steps/deletionSteps';
import { pressButton } from '@test/steps/screenSteps';

const PHOTO = buildAsset({ id: 'photo', isFavorite: true, fileSize: 2_000_000 });
const VIDEO = buildAsset({
  id: 'video',
  mediaType: 'video',
  capturedAt: parseLocalTime('2026-04-01T10:00'),
  fileSize: 40_000_000,
});

async function openPendingScreen(options: FakeLibraryOptions = {}): Promise<TestServices> {
  const services = await createServicesWithPending({ assets: [PHOTO, VIDEO], ...options }, [
    'photo',
    'video',
  ]);
  await renderApp(services, '/pending');
  return services;
}

describe('the Pending deletion screen', () => {
  it('shows each size and the total', async () => {
    await openPendingScreen();

    expect(screen.getByText('40.0 MB')).toBeOnTheScreen();
    expect(screen.getByText('2 items · 42.0 MB')).toBeOnTheScreen();
  });

  it('says that the total is incomplete while a size is unknown', async () => {
    await openPendingScreen({ assets: [PHOTO, { ...VIDEO, fileSize: null }] });

    expect(screen.getByText('2 items · 2.0 MB, still counting')).toBeOnTheScreen();
  });

  it('says that deleted items stay listed while the index cannot be saved', async () => {
    const services = await openPendingScreen();
    await (await services.openDatabase()).execAsync('PRAGMA query_only = ON');

    await confirmDeleteAll();

    expect(
      screen.getByText('Deleted. This list will catch up once it can be saved.'),
    ).toBeOnTheScreen();
  });

  it('restores one item', async () => {
    await openPendingScreen();

    await pressButton(/^Restore Video/);

    expect(screen.getByText('1 item · 2.0 MB')).toBeOnTheScreen();
  });

  it('shows the empty state after Restore all', async () => {
    await openPendingScreen();

    await pressButton('Restore all');

    expect(screen.getByText('Nothing to delete')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete all' })).toBeNull();
  });

  it('undoes Restore all', async () => {
    await openPendingScreen();
    await pressButton('Restore all');

    await pressButton('Undo');

    expect(screen.getByText('2 items · 42.0 MB')).toBeOnTheScreen();
  });

  it('undoes Restore all after a double tap', async () => {
    await openPendingScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Restore all' }));
    await pressButton('Restore all');

    await pressButton('Undo');

    expect(screen.getByText('2 items · 42.0 MB')).toBeOnTheScreen();
  });

  it('counts photos, videos and favourites in the confirmation', async () => {
    await openPendingScreen();

    await pressButton('Delete all');

    expect(screen.getByText('1 photo, 1 video')).toBeOnTheScreen();
    expect(screen.getByText('Includes 1 favorite')).toBeOnTheScreen();
  });

  it.each([
    ['ios', /Recently Deleted in Photos, on every device that shares your iCloud library/],
    ['android', /deleted permanently/],
  ] as const)('states the effect of deletion on %s', async (platform, expectedText) => {
    await openPendingScreen({ platform });

    await pressButton('Delete all');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('makes no system request when the confirmation is dismissed', async () => {
    const { photoLibrary } = await openPendingScreen();
    await pressButton('Delete all');

    await pressButton('Not now');

    expect(photoLibrary.deletionRequests).toEqual([]);
  });

  it('makes one system request for a double tap on the confirmation', async () => {
    const { photoLibrary } = await openPendingScreen();
    photoLibrary.answerDeletionRequest = async () => false;
    await pressButton('Delete all');

    const confirmButtons = screen.getAllByRole('button', { name: 'Delete all' }).slice(-1);
    for (const button of [...confirmButtons, ...confirmButtons]) {
      fireEvent.press(button);
      await advanceTime(50);
    }

    expect(photoLibrary.deletionRequests).toEqual([['photo', 'video']]);
  });

  it('stays open with a toast when only some items were deleted', async () => {
    const { photoLibrary } = await openPendingScreen();
    jest
      .spyOn(photoLibrary, 'deleteAssets')
      .mockImplementation(async () => photoLibrary.removeAssets(['video']));

    await confirmDeleteAll();

    expect(screen.getByText('Deleted 1 item. The rest are still pending.')).toBeOnTheScreen();
    expect(screen.getByText('1 item · 2.0 MB')).toBeOnTheScreen();
  });
});
