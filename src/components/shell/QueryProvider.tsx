import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createQueryClient, invalidateTopics, pauseWorkDuringLoads } from '@/hooks/queryClient';
import { useRuntime } from '@/hooks/useRuntime';

function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.status === 'success';
}

/** Mounted only while the library is readable, so that losing access empties the cache. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { changes, libraryAccess, scheduler, services } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => {
    // A total from full access, or from an earlier selection, would count assets that are now hidden.
    const access = libraryAccess.getState();
    return {
      persister: createAsyncStoragePersister({ storage: AsyncStorage }),
      buster: `${services.appVersion} ${access}`,
      dehydrateOptions: {
        shouldDehydrateQuery: (query: Query) => access === 'all' && isPersistedQuery(query),
      },
    };
  });

  useEffect(
    () => changes.subscribe((topics) => void invalidateTopics(queryClient, topics)),
    [changes, queryClient],
  );
  useEffect(() => pauseWorkDuringLoads(queryClient, scheduler), [queryClient, scheduler]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries({ predicate: isPersistedQuery })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
