import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import * as reclaimableRepository from '@/database/cleanup/reclaimableRepository';
import * as groupListRepository from '@/database/groups/groupListRepository';
import { sql } from '@/database/sql';
import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { getTileIds, performGesture, pressButton, pressTab } from '@test/steps/screenSteps';

const DAY_MS = 86_400_000;

function createServices(): TestServices {
  return createTestServices({
    assets: [
      buildAsset({
        id: 'small',
        fileSize: 15_000_000,
        capturedAt: parseLocalTime('2024-02-01T10:00'),
      }),
      buildAsset({ id: 'photo', fileSize: 25_000_000 }),
      buildAsset({ id: 'video', fileSize: 160_000_000, mediaType: 'video', duration: 60 }),
    ],
  });
}

describe('the total of the last launch', () => {
  async function relaunchWithStalledTotal(services: TestServices): Promise<void> {
    const readSpy = jest
      .spyOn(reclaimableRepository, 'getReclaimableBytes')
      .mockReturnValue(new Promise(() => {}));
    await relaunchApp(services, '/cleanup');
    readSpy.mockRestore();
  }

  async function launchUntilPersisted(services: TestServices): Promise<void> {
    await renderApp(services, '/cleanup');
    await advanceTime(3000);
  }

  it('shows until the new one has loaded', async () => {
    const services = createServices();
    await launchUntilPersisted(services);

    await relaunchWithStalledTotal(services);

    expect(screen.getByText('185 MB')).toBeOnTheScreen();
  });

  it('is dropped once access is limited', async () => {
    const services = createServices();
    await launchUntilPersisted(services);
    services.photoLibrary.setAccess('limited', ['small']);

    await relaunchWithStalledTotal(services);

    expect(screen.getByText('You could free up')).toBeOnTheScreen();
    expect(screen.queryByText('185 MB')).toBeNull();
  });
});

describe('the Cleanup hub', () => {
  it('loads the total again after a failed read', async () => {
    const { getReclaimableBytes } = reclaimableRepository;
    const readSpy = jest
      .spyOn(reclaimableRepository, 'getReclaimableBytes')
      .mockRejectedValue(new Error('database is locked'));
    await renderApp(createServices(), '/cleanup');
    await advanceTime(8000);
    readSpy.mockImplementation(getReclaimableBytes);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('185 MB')).toBeOnTheScreen();
  });

  it('replaces the skeleton of a card whose read failed', async () => {
    const readSpy = jest
      .spyOn(groupListRepository, 'getGroupSummary')
      .mockRejectedValue(new Error('database is locked'));
    await renderApp(createServices(), '/cleanup');
    await advanceTime(8000);
    readSpy.mockRestore();

    expect(screen.getByText('Didn’t load')).toBeOnTheScreen();
  });

  it('shows the count and size of the large files', async () => {
    await renderApp(createServices(), '/cleanup');

    expect(await screen.findByText('2 items · 185 MB')).toBeOnTheScreen();
  });

  it('never shows an unknown size as 0', async () => {
    const assets = [buildAsset({ isScreenshot: true, fileSize: null })];
    await renderApp(createTestServices({ assets }), '/cleanup');
    await advanceTime(1500);

    expect(screen.getByText('You could free at least')).toBeOnTheScreen();
    expect(screen.queryByText(/0 B/)).toBeNull();
  });

  it('says that Similar and Duplicates are still looking during the hash pass', async () => {
    const services = createServices();
    jest
      .spyOn(services.analyzer, 'readThumbnail')
      .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(null), 3000)));
    await renderApp(services, '/cleanup');
    await advanceTime(1500);

    expect(screen.getAllByText('Still looking…')).toHaveLength(2);
  });
});

describe('Large Files', () => {
  it('lists files of 20 MB or more, largest first', async () => {
    await renderApp(createServices(), '/large-files');

    expect(getTileIds()).toEqual(['video', 'photo']);
  });

  it('combines the threshold with the type filter', async () => {
    await renderApp(createServices(), '/large-files');

    await pressTab('10 MB+');
    await pressButton('Photos');

    expect(getTileIds()).toEqual(['photo', 'small']);
  });

  it('records "large" as the source of what it queues', async () => {
    const services = createServices();
    await renderApp(services, '/large-files');
    fireEvent(await screen.findByTestId('tile-video'), 'longPress');

    fireEvent.press(screen.getByRole('button', { name: 'Add to Pending deletion' }));
    await advanceTime(200);

    const { text, params } = sql`SELECT asset_id, source FROM pending_items`;
    expect(await (await services.openDatabase()).getAllAsync(text, params)).toEqual([
      { asset_id: 'video', source: 'large' },
    ]);
  });
});

describe('Space', () => {
  it('lists the assets of a tapped ring segment', async () => {
    await renderApp(createServices(), '/space');

    await performGesture('kind-ring', [{ state: State.ACTIVE, x: 10, y: 68 }]);

    expect(getTileIds()).toEqual(['video']);
  });

  it('lists the assets of a pressed bar segment', async () => {
    await renderApp(createServices(), '/space');

    await pressButton(/^Videos, \d{4}$/);

    expect(getTileIds()).toEqual(['video']);
  });

  it('lists the whole year for a bar whose segments are too thin to press', async () => {
    await renderApp(createServices(), '/space');
    expect(screen.queryByRole('button', { name: 'Photos, 2024' })).toBeNull();

    await pressButton(/^2024, /);

    expect(getTileIds()).toEqual(['small']);
  });

  it('never charts an unknown size as 0', async () => {
    await renderApp(createTestServices({ assets: [buildAsset({ fileSize: null })] }), '/space');

    expect(screen.getByRole('button', { name: 'Photos, …' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^\d{4}, …$/ })).toBeOnTheScreen();
  });

  it('says that it is still counting while a size is unknown', async () => {
    await renderApp(createTestServices({ assets: [buildAsset({ fileSize: null })] }), '/space');

    expect(screen.getByText(/^Still counting/)).toBeOnTheScreen();
  });
});

describe('Screenshots', () => {
  it('selects only those older than 30 days under that filter', async () => {
    const assets = [5, 40, 400].map((age) =>
      buildAsset({ isScreenshot: true, capturedAt: Date.now() - age * DAY_MS }),
    );
    await renderApp(createTestServices({ assets }), '/screenshots');
    await pressTab('Older than 30 days');

    fireEvent.press(await screen.findByRole('button', { name: 'Select' }));
    fireEvent.press(screen.getByRole('button', { name: 'Select all' }));

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });
});
