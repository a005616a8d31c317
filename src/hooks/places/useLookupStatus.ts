import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LookupPermission } from '@/platform/PlaceServices';

import { useIsAppActive } from '../useIsAppActive';
import { useRuntime } from '../useRuntime';
import { useIsOnline } from './useIsOnline';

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

/** Why some assets have no place name. */
export function useUnknownReason(
  permission: LookupPermission | undefined,
): 'permission' | 'offline' | 'naming' | 'failed' {
  const isOnline = useIsOnline();
  const isNaming = useStore(useRuntime().placeResolver.state, ({ isRunning }) => isRunning);
  if (permission === 'requestable' || permission === 'blocked') return 'permission';
  if (!isOnline) return 'offline';
  return isNaming ? 'naming' : 'failed';
}
