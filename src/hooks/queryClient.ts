import { QueryClient, type Query } from '@tanstack/react-query';

import type { ChangeTopic } from '@/services/changeBus';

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
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });
  await Promise.allSettled(runningQueries.map((query) => query.promise));
  // Invalidation alone does not restart a first load, which may have read another query's stale data.
  void queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
