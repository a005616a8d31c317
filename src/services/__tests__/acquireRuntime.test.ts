import { delay } from 'es-toolkit';

import { sql } from '@/database/sql';
import type { Services } from '@/platform/Services';
import { createTestServices } from '@test/createTestServices';

import { acquireRuntime } from '../acquireRuntime';
import type { Runtime } from '../runtime';

function waitForRuntime(services: Services): Promise<{ runtime: Runtime; releaseRuntime(): void }> {
  return new Promise((resolve, reject) => {
    const releaseRuntime = acquireRuntime(services, (result) =>
      'error' in result
        ? reject(result.error)
        : resolve({ runtime: result.runtime, releaseRuntime }),
    );
  });
}

describe('acquireRuntime', () => {
  it('reopens a shared connection only after the previous transaction has ended', async () => {
    const services = createTestServices();
    const { runtime, releaseRuntime } = await waitForRuntime(services);
    void runtime.database.runTransaction(() => delay(20));

    releaseRuntime();
    const reopened = await waitForRuntime(services);

    expect(await reopened.runtime.database.getFirst(sql`SELECT 1 AS one`)).toEqual({ one: 1 });
  });

  it('reports no runtime that was released while it opened', async () => {
    const services = createTestServices();
    const onResult = jest.fn();

    acquireRuntime(services, onResult)();
    await waitForRuntime(services);

    expect(onResult).not.toHaveBeenCalled();
  });
});
