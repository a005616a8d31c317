import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildAsset } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { drawNoise } from '@test/fakes/analysis/drawScene';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { pressAndAwaitUpdate } from '@test/steps/screenSteps';

const THUMBNAIL_DELAY_MS = 1000;

function createServices(): TestServices {
  return createTestServices({ assets: range(6).map((index) => buildAsset({ id: `p${index}` })) });
}

function createSlowServices(): TestServices {
  const services = createServices();
  jest.spyOn(services.analyzer, 'readThumbnail').mockImplementation(async (assetId) => {
    await new Promise((resolve) => setTimeout(resolve, THUMBNAIL_DELAY_MS));
    return drawNoise(assetId);
  });
  return services;
}

describe('analysis progress card', () => {
  it('shows the running step and its count', async () => {
    await renderApp(createSlowServices(), '/similar');
    await advanceTime(2000);

    expect(screen.getByText('Step 1 of 2 · 2 of 6')).toBeOnTheScreen();
  });

  it('stays paused after a relaunch', async () => {
    const services = createSlowServices();
    await renderApp(services, '/similar');

    await pressAndAwaitUpdate('Pause analysis');
    await relaunchApp(services, '/similar');

    expect(screen.getByText('Analysis paused')).toBeOnTheScreen();
  });

  it('finishes and disappears once resumed', async () => {
    const services = createSlowServices();
    await renderApp(services, '/similar');
    await pressAndAwaitUpdate('Pause analysis');

    await pressAndAwaitUpdate('Resume analysis');
    await advanceTime(6 * THUMBNAIL_DELAY_MS);

    expect(services.analyzer.analyzedIds).toHaveLength(6);
    expect(screen.queryByText(/^Step/)).toBeNull();
  });

  it('says that analysis stopped when results cannot be saved', async () => {
    const services = createSlowServices();
    await renderApp(services, '/similar');
    const connection = await services.openDatabase();

    await connection.execAsync(`CREATE TRIGGER fail_analysis BEFORE INSERT ON asset_analyses
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    await advanceTime(4000);

    expect(screen.getByText('Analysis stopped')).toBeOnTheScreen();
  });

  it('explains the skipped items by reason', async () => {
    const services = createServices();
    services.analyzer.setAsset('p0', { failure: 'undecodable' });
    services.analyzer.setAsset('p1', { failure: 'cloudOnly' });
    services.analyzer.setAsset('p2', { failure: 'cloudOnly' });
    await renderApp(services, '/similar');
    await advanceTime(1000);

    await pressAndAwaitUpdate(/3 items skipped/);

    expect(screen.getByText('2 are only in iCloud')).toBeOnTheScreen();
    expect(screen.getByText('1 couldn’t be read')).toBeOnTheScreen();
  });

  it('analyses a skipped item on Try again', async () => {
    const services = createServices();
    services.analyzer.setAsset('p0', { failure: 'cloudOnly' });
    await renderApp(services, '/similar');
    await advanceTime(1000);
    services.analyzer.setAsset('p0', {});

    await pressAndAwaitUpdate(/1 item skipped/);
    await pressAndAwaitUpdate('Try again');

    expect(services.analyzer.analyzedIds).toContain('p0');
    expect(screen.queryByText(/skipped/)).toBeNull();
  });
});
