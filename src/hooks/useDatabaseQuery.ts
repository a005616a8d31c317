import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/database/Database';
import type { ChangeTopic } from '@/services/changeBus';

import { useScreenFocusGetter } from './useIsScreenFocused';
import { useRuntime } from './useRuntime';

export interface DatabaseQuery<Data> {
  queryKey: QueryKey;
  /** The query reloads when one of these is published. */
  topics: readonly ChangeTopic[];
  load(database: Database): Promise<Data>;
  isEnabled?: boolean;
  /** Keeps showing the last key's data while the next key loads. */
  keepsPreviousData?: boolean;
  /** Shown from the last launch until it reloads. Only for summaries of a few numbers. */
  isPersisted?: boolean;
}

/** A screen that is covered or on another tab reloads nothing until it is focused again. */
export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  const { database } = useRuntime();
  const getIsFocused = useScreenFocusGetter();
  return useQuery({
    queryKey: query.queryKey,
    queryFn: () => query.load(database),
    meta: { topics: query.topics, isPersisted: query.isPersisted },
    enabled: query.isEnabled !== false && getIsFocused,
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
  });
}
