import { fireEvent, screen } from '@testing-library/react-native';

import * as regroupBatch from '@/services/groups/regroupBatch';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildHourlyAssets } from '@test/indexQueries';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { pressAndAwaitUpdate, UPDATE_DURATION_MS } from '@test/steps/screenSteps';

import { createShotServices, type Shot } from '../fakes/culling/createShotServices';

const SIMILAR_SHOTS: Shot[] = [
  { id: 'sharp', time: '2026-05-01T10:00', scene: { seed: 1 } },
  { id: 'blurred', time: '2026-05-01T10:01', scene: { seed: 1, blur: 4 } },
  { id: 'dark', time: '2026-05-01T10:02', scene: { seed: 1, exposure: -5 } },
];

async function openScreen(shots: Shot[], route = '/similar'): Promise<TestServices> {
  const services = createShotServices(shots);
  await renderApp(services, route);
  await advanceTime(UPDATE_DURATION_MS);
  return services;
}

describe('Similar', () => {
  it('keeps looking while many analysed photos await grouping', async () => {
    const regroupSpy = jest.spyOn(regroupBatch, 'regroupNextBatch').mockResolvedValue(false);

    await renderApp(createTestServices({ assets: buildHourlyAssets(100) }), '/similar');
    await advanceTime(4 * UPDATE_DURATION_MS);
    regroupSpy.mockRestore();

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.getByText('Nothing found yet')).toBeOnTheScreen();
  });

  it('marks the best shot and says why the others lost', async () => {
    await openScreen(SIMILAR_SHOTS);

    expect(screen.getByText(/^Best · \d+$/)).toBeOnTheScreen();
    expect(screen.getByText(/\d+ Blurry/)).toBeOnTheScreen();
  });

  it('marks the rest of a group pending', async () => {
    await openScreen(SIMILAR_SHOTS);

    await pressAndAwaitUpdate('Keep best, queue rest');

    expect(screen.getByText('2 in Pending deletion')).toBeOnTheScreen();
  });

  it('offers the photos again after undoing the action for all groups', async () => {
    await openScreen(SIMILAR_SHOTS);
    await pressAndAwaitUpdate('Keep best, queue 2 · 6.0 MB');

    await pressAndAwaitUpdate('Undo');

    expect(screen.getByText('Keep best, queue 2 · 6.0 MB')).toBeOnTheScreen();
  });

  it('leaves a favourite out of the action for all groups', async () => {
    await openScreen(
      SIMILAR_SHOTS.map((shot) => ({ ...shot, asset: { isFavorite: shot.id === 'blurred' } })),
    );

    expect(screen.getByText('Keep best, queue 1 · 3.0 MB')).toBeOnTheScreen();
  });

  it('keeps a changed pick after a relaunch', async () => {
    const services = await openScreen(SIMILAR_SHOTS);
    await pressAndAwaitUpdate(/^Make the photo from 10:01/);

    await relaunchApp(services, '/similar');
    await advanceTime(UPDATE_DURATION_MS);

    expect(screen.queryByRole('button', { name: /^Make the photo from 10:01/ })).toBeNull();
    expect(screen.getByRole('button', { name: /^Make the photo from 10:00/ })).toBeOnTheScreen();
  });

  it('keeps a whole group after a relaunch', async () => {
    const services = await openScreen(SIMILAR_SHOTS);
    await pressAndAwaitUpdate('Keep all');

    await relaunchApp(services, '/similar');
    await advanceTime(UPDATE_DURATION_MS);

    expect(screen.getByText('Keeping all')).toBeOnTheScreen();
  });

  it('offers retakes only group by group', async () => {
    await openScreen([
      ...SIMILAR_SHOTS,
      { id: 'take', time: '2026-05-02T10:00', scene: { seed: 2 } },
      { id: 'retake', time: '2026-05-02T10:01', scene: { seed: 2, shiftX: 32 } },
    ]);

    fireEvent.press(screen.getByRole('tab', { name: 'Retakes' }));
    await advanceTime(UPDATE_DURATION_MS);

    expect(screen.getByText(/^2 takes/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Keep best/ })).toHaveLength(1);
  });

  it('opens on Retakes from the hub when only retakes are left', async () => {
    await openScreen(
      [
        { id: 'take', time: '2026-05-02T10:00', scene: { seed: 2 } },
        { id: 'retake', time: '2026-05-02T10:01', scene: { seed: 2, shiftX: 32 } },
      ],
      '/cleanup',
    );

    await pressAndAwaitUpdate(/1 retake group/);

    expect(screen.getByText(/^2 takes/)).toBeOnTheScreen();
  });

  describe('when a group holds both copies of a weaker shot', () => {
    const BLURRED_COPY = {
      time: '2026-05-01T10:01',
      scene: { seed: 1, blur: 4 },
      asset: { fileSize: 2_000_000 },
    };
    const SHOTS: Shot[] = [
      { id: 'sharp', time: '2026-05-01T10:00', scene: { seed: 1 } },
      { id: 'blurred', ...BLURRED_COPY },
      { id: 'copy', ...BLURRED_COPY },
    ];

    it('leaves the last copy out of the action for all groups', async () => {
      await openScreen(SHOTS);

      expect(screen.getByText('Keep best, queue 1 · 2.0 MB')).toBeOnTheScreen();
    });

    it('explains why the last copy was not queued', async () => {
      await openScreen(SHOTS);

      await pressAndAwaitUpdate('Keep best, queue rest');

      expect(screen.getByText(/last shot left in another group/)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Keep best/ })).toBeNull();
    });

    it('resolves the group once the last copy is kept', async () => {
      await openScreen(SHOTS);
      await pressAndAwaitUpdate('Keep best, queue rest');

      await pressAndAwaitUpdate('Keep');

      expect(screen.getByText('1 in Pending deletion')).toBeOnTheScreen();
    });
  });

  it('says so when nothing is similar', async () => {
    await renderApp(createShotServices(SIMILAR_SHOTS.slice(0, 1)), '/similar');

    expect(await screen.findByText('No similar photos')).toBeOnTheScreen();
  });
});

describe('Duplicates', () => {
  const COPIES: Shot[] = [
    {
      id: 'original',
      time: '2024-05-01T10:00',
      scene: { seed: 1 },
      asset: { fileSize: 2_000_000 },
    },
    { id: 'copy', time: '2026-05-01T10:00', scene: { seed: 1 }, asset: { fileSize: 2_000_000 } },
  ];

  it('queues the later copy', async () => {
    await openScreen(COPIES, '/duplicates');

    await pressAndAwaitUpdate('Queue 1 copy · 2.0 MB');

    expect(screen.getByRole('button', { name: /2026.*Pending deletion/ })).toBeOnTheScreen();
  });

  it('offers no action while a verdict predates its score', async () => {
    const services = await openScreen(COPIES, '/duplicates');
    const connection = await services.openDatabase();
    await connection.execAsync(`UPDATE group_members SET reasons = '["unscored"]' WHERE rank = 1`);

    await relaunchApp(services, '/duplicates');
    await advanceTime(UPDATE_DURATION_MS);

    expect(screen.queryByRole('button', { name: 'Keep one, queue rest' })).toBeNull();
    expect(screen.getByText('Still checking which shot is best')).toBeOnTheScreen();
  });

  it('keeps the copy that the user chooses', async () => {
    await openScreen(COPIES, '/duplicates');

    await pressAndAwaitUpdate('Keep copy.jpg instead');

    expect(screen.getByRole('button', { name: 'Keep original.jpg instead' })).toBeOnTheScreen();
  });
});
