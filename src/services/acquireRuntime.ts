import type { Services } from '@/platform/Services';

import { openRuntime, type Runtime } from './runtime';

export type RuntimeResult = { runtime: Runtime } | { error: unknown };

/**
 * expo-sqlite returns the same connection for a name until it is closed, so a runtime that opened
 * early would run its statements inside its predecessor's transaction.
 */
const lastClosePromises = new WeakMap<Services, Promise<void>>();

/**
 * Opens a runtime once the previous one has closed, and returns the function that closes it.
 * `onResult` is called again if the database later proves damaged.
 */
export function acquireRuntime(
  services: Services,
  onResult: (result: RuntimeResult) => void,
): () => void {
  let isAcquired = true;
  function reportResult(result: RuntimeResult): void {
    if (isAcquired) onResult(result);
  }

  const openPromise = Promise.resolve(lastClosePromises.get(services)).then(() =>
    openRuntime(services),
  );
  openPromise.then(
    async (runtime) => {
      reportResult({ runtime });
      reportResult({ error: await runtime.database.waitForDamage() });
    },
    (error: unknown) => reportResult({ error }),
  );

  return () => {
    isAcquired = false;
    // A failed opening has closed its own connection.
    const closePromise = openPromise.then((runtime) => runtime.close()).catch(() => undefined);
    lastClosePromises.set(services, closePromise);
  };
}
