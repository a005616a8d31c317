import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getStoredValue, setStoredValue } from '@/database/storedValueRepository';

import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

/** Like `useState`, but kept in the database under `key`. The value is undefined while it loads. */
export function useStoredValue<Value>(
  key: string,
  defaultValue: Value,
): [Value | undefined, (value: Value) => void] {
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  const runAction = useAction();
  const { data, isPending } = useDatabaseQuery({
    queryKey: ['storedValue', key],
    topics: [],
    load: (executor) => getStoredValue<Value>(executor, key),
  });
  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(['storedValue', key], value);
      // A first load that is still running would replace `value` with the previous one.
      void queryClient.cancelQueries({ queryKey: ['storedValue', key] });
      runAction(() => setStoredValue(database, key, value));
    },
    [database, key, queryClient, runAction],
  );
  return [isPending ? undefined : (data ?? defaultValue), setValue];
}
