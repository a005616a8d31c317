import { QueryClient, type Query } from '@tanstack/react-query';

import type { ChangeTopic } from '@/services/changeBus';
import type { Scheduler } from '@/services/scheduler';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[]; isPersisted?: boolean };
  }
}

/** Queries read the local database, so only a published change makes one stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: 30_000, networkMode: 'always', retry: 1 },
    },
  });
}

/** Lets running loads finish first, so that steady background changes cannot starve a slow one. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly ChangeTopic[],
): Promise<void> {
  const dependsOnTopics = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  const isFirstLoad = (query: Query): boolean => dependsOnTopics(query) && isAwaitingData(query);
  await waitForLoads(queryClient, dependsOnTopics);
  // A screen that opened meanwhile shows its first data before that is loaded again.
  while (queryClient.isFetching({ predicate: isFirstLoad }) > 0) {
    await waitForLoads(queryClient, isFirstLoad);
  }
  // Invalidation does not restart a covered screen's reload, which may have read a stale query.
  void queryClient.cancelQueries({ predicate: dependsOnTopics });
  await queryClient.invalidateQueries({ predicate: dependsOnTopics });
}

async function waitForLoads(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await Promise.allSettled(queries.map((query) => query.promise));
}

/** Loads what the focused screen has missed while it was covered. */
export function reloadOutdatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      type: 'active',
      predicate: (query) => isDatabaseQuery(query) && query.isStaleByTime(Infinity),
    },
    { cancelRefetch: false },
  );
}

/**
 * Pauses background work while a screen waits for its first data, since both share one database
 * connection. Reloads do not count: the work's own changes cause them. Returns the function that ends this.
 */
export function pauseWorkDuringLoads(queryClient: QueryClient, scheduler: Scheduler): () => void {
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    scheduler.setPaused('screenLoad', queryClient.isFetching({ predicate: isAwaitingData }) > 0);
  });
  return () => {
    unsubscribe();
    scheduler.setPaused('screenLoad', false);
  };
}

function isAwaitingData(query: Query): boolean {
  return isDatabaseQuery(query) && query.state.data === undefined;
}

function isDatabaseQuery(query: Query): boolean {
  return query.meta?.topics !== undefined;
}
