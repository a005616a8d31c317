import { throttle } from 'es-toolkit/function/throttle';

/** Names the stored data that a write touched, so that only its readers reload. */
export type ChangeTopic =
  /** Assets were added, edited, removed, hidden or revealed. */
  | 'assets'
  /** File sizes or locations were filled in. */
  | 'assetDetails'
  | 'favorites'
  | 'pending'
  | 'reviewed'
  | 'albums'
  | 'analysis'
  | 'groups'
  | 'culling'
  | 'places'
  | 'searchIndex';

export interface ChangeBus {
  /** For a user's action: listeners run at once. */
  publish(...topics: ChangeTopic[]): void;
  /** For background work: the first change is delivered at once, later ones once per interval. */
  publishThrottled(...topics: ChangeTopic[]): void;
  /** Returns the function that removes the listener. */
  subscribe(listener: (topics: readonly ChangeTopic[]) => void): () => void;
  dispose(): void;
}

const THROTTLE_INTERVAL_MS = 1000;

export function createChangeBus(): ChangeBus {
  const listeners = new Set<(topics: readonly ChangeTopic[]) => void>();
  const deferredTopics = new Set<ChangeTopic>();

  function publish(...topics: ChangeTopic[]): void {
    listeners.forEach((listener) => listener(topics));
  }

  const flushDeferredTopics = throttle(() => {
    const topics = [...deferredTopics];
    deferredTopics.clear();
    publish(...topics);
  }, THROTTLE_INTERVAL_MS);

  return {
    publish,
    publishThrottled(...topics) {
      topics.forEach((topic) => deferredTopics.add(topic));
      flushDeferredTopics();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispose() {
      flushDeferredTopics.cancel();
      listeners.clear();
    },
  };
}
