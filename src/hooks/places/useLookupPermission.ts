import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LookupPermission } from '@/platform/PlaceServices';

import { useIsAppActive } from '../useIsAppActive';
import { useRuntime } from '../useRuntime';

interface LookupPermissionState {
  /** Undefined while it loads. */
  permission: LookupPermission | undefined;
  requestPermission(): Promise<void>;
}

/** Starts the lookups once the permission is granted, here or in the system settings. */
export function useLookupPermission(): LookupPermissionState {
  const { services, placeResolver } = useRuntime();
  const { data: permission, refetch } = useQuery({
    queryKey: ['lookupPermission'],
    queryFn: () => services.placeLookup.getPermission(),
    // A stale query reloads whenever it is enabled again.
    staleTime: 0,
    enabled: useIsAppActive(),
  });

  useEffect(() => {
    if (permission === 'granted') void placeResolver.resolvePlaces();
  }, [permission, placeResolver]);

  return {
    permission,
    async requestPermission() {
      await services.placeLookup.requestPermission();
      await refetch();
    },
  };
}
