import { delay } from 'es-toolkit/promise/delay';
import type { StoreApi } from 'zustand/vanilla';

import { getUnnamedGeoKeys, saveCachedPlace } from '@/database/places/placeCacheRepository';
import { parseGeoKey } from '@/domain/places/geoKey';
import type { Place } from '@/domain/places/place';

import { createBackgroundTask, type TaskState } from '../backgroundTask';
import { createTaskWorkflow, type Workflow, type WorkflowContext } from '../workflow';

export interface PlaceResolver extends Workflow {
  state: StoreApi<TaskState>;
  /** Looks up every unnamed `geoKey` not yet tried in this launch. Never asks for permission. */
  resolvePlaces(): Promise<void>;
}

export const LOOKUP_TIMEOUT_MS = 10_000;
/** Small, so that the order follows the counts while a first sync is still adding to them. */
const BATCH_SIZE = 20;
const MAX_BACKOFF_FACTOR = 32;

export function createPlaceResolver({
  services: { placeLookup, network },
  database,
  changes,
  scheduler,
}: WorkflowContext<'placeLookup' | 'network'>): PlaceResolver {
  /** Kept in memory only, so that the next launch retries them. */
  const failedKeys: string[] = [];
  /** A rate limit looks like any other failure, so each failure in a row doubles the pause. */
  let backoffFactor = 1;
  let unsubscribeFromNetwork: (() => void) | undefined;

  async function resolveUnnamedKeys(signal: AbortSignal): Promise<void> {
    while ((await placeLookup.getPermission()) === 'granted') {
      const geoKeys = await getUnnamedGeoKeys(database, failedKeys, BATCH_SIZE);
      if (geoKeys.length === 0) return;
      for (const geoKey of geoKeys) {
        await scheduler.waitForIdle(signal);
        if (!network.isOnline()) return;
        await resolveKey(geoKey, signal);
        await delay(placeLookup.minIntervalMs * backoffFactor, { signal });
      }
    }
  }

  /** A lookup that a stop or a loss of the network cut short is no failure, and is repeated. */
  async function resolveKey(geoKey: string, signal: AbortSignal): Promise<void> {
    const place = await lookUpPlace(geoKey, signal);
    if (place) {
      backoffFactor = 1;
      await saveCachedPlace(database, geoKey, place);
      changes.publishThrottled('places');
    } else if (!signal.aborted && network.isOnline()) {
      backoffFactor = Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
      failedKeys.push(geoKey);
    }
  }

  /** Resolves with null on a timeout, a rejection or an abort. */
  function lookUpPlace(geoKey: string, signal: AbortSignal): Promise<Place | null> {
    const { lat, lon } = parseGeoKey(geoKey);
    return new Promise((resolve) => {
      const timer = setTimeout(abandonLookup, LOOKUP_TIMEOUT_MS);
      function finishLookup(place: Place | null): void {
        clearTimeout(timer);
        signal.removeEventListener('abort', abandonLookup);
        resolve(place);
      }
      function abandonLookup(): void {
        finishLookup(null);
      }
      signal.addEventListener('abort', abandonLookup);
      placeLookup.lookup(lat, lon).then(finishLookup, abandonLookup);
    });
  }

  const task = createBackgroundTask(resolveUnnamedKeys);
  const taskWorkflow = createTaskWorkflow(task, changes, ['assets', 'assetDetails']);

  return {
    state: task.state,
    resolvePlaces: task.requestRun,
    start() {
      unsubscribeFromNetwork = network.subscribe(() => void task.requestRun());
      taskWorkflow.start();
    },
    stop() {
      unsubscribeFromNetwork?.();
      return taskWorkflow.stop();
    },
  };
}
