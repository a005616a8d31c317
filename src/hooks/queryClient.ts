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

export function invalidateTopics(queryClient: QueryClient, topics: readonly ChangeTopic[]): void {
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  // A first load that began before the change is not restarted by invalidation, and would keep its stale result.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}
