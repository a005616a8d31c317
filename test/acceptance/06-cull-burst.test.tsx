import { screen } from '@testing-library/react-native';

import type { TestServices } from '@test/createTestServices';
import { BURST_SHOTS, createShotServices } from '@test/fakes/culling/createShotServices';
import { renderApp } from '@test/renderApp';
import { runCulling } from '@test/steps/cullingSteps';
import { pressAndAwaitUpdate } from '@test/steps/screenSteps';

describe('culling a day with five burst shots, one of them blurred', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = createShotServices(BURST_SHOTS);
    await renderApp(services, '/culling');
    await runCulling();
  });

  it('marks exactly one pick', () => {
    expect(screen.getByText(/^Burst of 5/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Pick\b/)).toHaveLength(1);
  });

  it('marks only the blurred shot delete, with the reason "Blurry"', () => {
    expect(screen.getAllByText('Delete')).toHaveLength(1);
    expect(screen.getByRole('button', { name: /: Delete, \d+, Blurry/ })).toBeOnTheScreen();
  });

  it('queues the blurred shot, with the source "cull"', async () => {
    await pressAndAwaitUpdate('Queue 1 suggested · 3.0 MB');

    const connection = await services.openDatabase();
    expect(await connection.getAllAsync('SELECT asset_id, source FROM pending_items', [])).toEqual([
      { asset_id: 'blurred', source: 'cull' },
    ]);
  });
});
