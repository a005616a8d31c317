import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from '@test/createTestServices';
import {
  buildShotAsset,
  BURST_SHOTS,
  createShotServices,
  type Shot,
} from '@test/fakes/culling/createShotServices';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { runCulling } from '@test/steps/cullingSteps';
import { pressAndAwaitUpdate, pressTab, UPDATE_DURATION_MS } from '@test/steps/screenSteps';

const SPARSE_SHOTS: Shot[] = [
  { id: 'march', time: '2025-03-04T09:00' },
  { id: 'video', time: '2025-04-10T09:00', asset: { mediaType: 'video', duration: 5 } },
  { id: 'earlyMay', time: '2025-05-02T09:00' },
  { id: 'lateMay', time: '2025-05-20T09:00' },
];

const LONE_SHOTS: Shot[] = [
  { id: 'sharp', time: '2026-05-01T09:00' },
  { id: 'blurred', time: '2026-05-01T12:00', scene: { seed: 2, blur: 4 } },
];

async function openCulling(shots: Shot[]): Promise<TestServices> {
  const services = createShotServices(shots);
  await renderApp(services, '/culling');
  await advanceTime(UPDATE_DURATION_MS);
  return services;
}

async function openResults(shots: Shot[]): Promise<TestServices> {
  const services = await openCulling(shots);
  await runCulling();
  return services;
}

describe('choosing a period', () => {
  it('says so when the library has no photo to cull', async () => {
    await openCulling([{ id: 'shot', time: '2026-05-01T09:00', asset: { isScreenshot: true } }]);

    expect(screen.getByText('No photos to cull')).toBeOnTheScreen();
  });

  it('skips a month that has only a video', async () => {
    await openCulling(SPARSE_SHOTS);
    await pressTab('Month');

    await pressAndAwaitUpdate('Earlier photos');

    expect(screen.getByText('Mar 2025 · 1 photo')).toBeOnTheScreen();
  });

  it('opens the week of a day chosen in the calendar', async () => {
    await openCulling(SPARSE_SHOTS);
    await pressTab('Week');
    await pressAndAwaitUpdate(/Choose a week/);

    await pressAndAwaitUpdate('May 2, 2025, 1 photo');

    expect(screen.getByText('Apr 27 – May 3, 2025 · 1 photo')).toBeOnTheScreen();
  });
});

describe('a run', () => {
  it('can be cancelled', async () => {
    const services = createShotServices(LONE_SHOTS);
    jest
      .spyOn(services.analyzer, 'analyze')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 60_000, null)));
    await renderApp(services, '/culling');
    await advanceTime(UPDATE_DURATION_MS);
    await runCulling();

    await pressAndAwaitUpdate('Cancel');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('offers a retry when not even its status can be saved', async () => {
    const services = await openCulling(LONE_SHOTS);
    const connection = await services.openDatabase();
    await connection.execAsync(`CREATE TRIGGER fail_update BEFORE UPDATE ON cull_runs
      BEGIN SELECT raise(ABORT, 'disk is full'); END`);
    await runCulling();
    await connection.execAsync('DROP TRIGGER fail_update');

    await pressAndAwaitUpdate('Try again');

    expect(screen.getByText('Single photos')).toBeOnTheScreen();
  });

  it('shows no progress once it has failed', async () => {
    const services = await openCulling(LONE_SHOTS);
    const connection = await services.openDatabase();
    await connection.execAsync(`CREATE TRIGGER fail_update BEFORE UPDATE ON cull_runs
      WHEN NEW.status = 'done' BEGIN SELECT raise(ABORT, 'disk is full'); END`);

    await runCulling();

    expect(screen.getByText('Culling didn’t finish')).toBeOnTheScreen();
    expect(screen.queryByText('2 of 2')).toBeNull();
  });

  it('keeps its results after a relaunch', async () => {
    const services = await openResults(LONE_SHOTS);

    await relaunchApp(services, '/culling');

    expect(await screen.findByText('Queue 1 suggested · 3.0 MB')).toBeOnTheScreen();
  });

  it('says when its period has gained a photo', async () => {
    const services = await openResults(LONE_SHOTS);

    await act(async () =>
      services.photoLibrary.putAssets([buildShotAsset({ id: 'new', time: '2026-05-01T15:00' })]),
    );
    await advanceTime(2 * UPDATE_DURATION_MS);

    expect(screen.getByText('1 photo is new or changed since the last run')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('counts skipped photos and suggests none of them', async () => {
    await openResults([
      { id: 'damaged', time: '2026-05-01T09:00', canned: { failure: 'undecodable' } },
      { id: 'remote', time: '2026-05-01T10:00', canned: { failure: 'cloudOnly' } },
    ]);

    expect(screen.getByText(/^2 photos skipped/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing to queue here')).toBeOnTheScreen();
  });

  it('marks the queued photo pending', async () => {
    await openResults(LONE_SHOTS);

    await pressAndAwaitUpdate(/^Queue 1 suggested/);

    expect(screen.getAllByTestId('pending-badge')).toHaveLength(1);
  });

  it('suggests the photo again after an undo', async () => {
    await openResults(LONE_SHOTS);
    await pressAndAwaitUpdate(/^Queue 1 suggested/);

    await pressAndAwaitUpdate('Undo');

    expect(screen.getByText(/^Queue 1 suggested/)).toBeOnTheScreen();
  });

  it('keeps offering the undo after a double tap', async () => {
    await openResults(LONE_SHOTS);
    fireEvent.press(screen.getByRole('button', { name: /^Queue 1 suggested/ }));

    await pressAndAwaitUpdate(/^Queue 1 suggested/);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('no longer suggests a photo that the user keeps', async () => {
    await openResults(LONE_SHOTS);
    await pressAndAwaitUpdate(/: Delete, \d+, Blurry/);

    await pressAndAwaitUpdate('Keep this photo');

    expect(screen.getByText('Nothing to queue here')).toBeOnTheScreen();
  });

  it('does not offer to make a kept lone photo the pick', async () => {
    await openResults(LONE_SHOTS);
    await pressAndAwaitUpdate(/: Delete, \d+, Blurry/);
    await pressAndAwaitUpdate('Keep this photo');

    await pressAndAwaitUpdate(/: Pick, \d+, Kept by you/);

    expect(screen.getByRole('button', { name: 'Let Keeplight decide' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Make this the pick' })).toBeNull();
  });

  it('suggests a photo that the user marks', async () => {
    await openResults(LONE_SHOTS);
    await pressAndAwaitUpdate(/: Pick, \d+/);

    await pressAndAwaitUpdate('Mark for deletion');

    expect(screen.getByText('Queue 2 suggested · 6.0 MB')).toBeOnTheScreen();
  });

  it('opens a photo in the viewer', async () => {
    await openResults(LONE_SHOTS);

    await pressAndAwaitUpdate(/^Photo, May 1, 2026, 12:00/);

    expect(screen.getByTestId('full-image-blurred')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  async function openCompare(shots = BURST_SHOTS): Promise<TestServices> {
    const services = await openResults(shots);
    await pressAndAwaitUpdate('Compare');
    return services;
  }

  async function showBlurredShot(): Promise<void> {
    await pressAndAwaitUpdate('Change the bottom photo');
    fireEvent.press(screen.getByRole('radio', { name: /Photo 3/ }));
    await advanceTime(UPDATE_DURATION_MS);
  }

  it('shows the member that the user chooses', async () => {
    await openCompare();

    await showBlurredShot();

    expect(screen.getByTestId('full-image-blurred')).toBeOnTheScreen();
  });

  it('keeps a new pick in its pane', async () => {
    await openCompare();
    await showBlurredShot();

    await pressAndAwaitUpdate('Make this the pick');

    expect(screen.getByText(/Your choice · Blurry/)).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^full-image-/)[1]).toHaveProp('testID', 'full-image-blurred');
  });

  it('jumps to a face', async () => {
    await openCompare(BURST_SHOTS.map((shot) => ({ ...shot, canned: { eyesClosed: false } })));

    await pressAndAwaitUpdate('Faces');

    expect(screen.getByText('Face 1 of 1')).toBeOnTheScreen();
  });

  it('says so when the group disappears', async () => {
    const services = await openCompare();

    await act(async () =>
      services.photoLibrary.removeAssets(BURST_SHOTS.slice(1).map(({ id }) => id)),
    );
    await advanceTime(2 * UPDATE_DURATION_MS);

    expect(screen.getByText('This group has changed')).toBeOnTheScreen();
  });
});
