import type { Services } from '@/platform/Services';

import { openRuntime, type Runtime } from './runtime';

export type RuntimeResult = { runtime: Runtime } | { error: unknown };

/**
 * expo-sqlite returns the same connection for a name until it is closed, so a runtime that opened
 * early would run its statements inside its predecessor's transaction.
 */
const lastClosings = new WeakMap<Services, Promise<void>>();

/**
 * Opens a runtime once the previous one has closed, and returns the function that closes it.
 * `onResult` is called again if the database later proves damaged.
 */
export function holdRuntime(
  services: Services,
  onResult: (result: RuntimeResult) => void,
): () => void {
  let isHeld = true;
  function reportResult(result: RuntimeResult): void {
    if (isHeld) onResult(result);
  }

  const opening = Promise.resolve(lastClosings.get(services)).then(() => openRuntime(services));
  opening.then(
    async (runtime) => {
      reportResult({ runtime });
      reportResult({ error: await runtime.database.waitForDamage() });
    },
    (error: unknown) => reportResult({ error }),
  );

  return () => {
    isHeld = false;
    // A failed opening has closed its own connection.
    const closing = opening.then((runtime) => runtime.close()).catch(() => undefined);
    lastClosings.set(services, closing);
  };
}
