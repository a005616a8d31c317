import { useStore } from 'zustand';

import type { LookupPermission } from '@/platform/PlaceServices';

import { useRuntime } from '../useRuntime';
import { useIsOnline } from './useIsOnline';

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
