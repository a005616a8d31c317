import NetInfo from '@react-native-community/netinfo';

import type { NetworkState } from '@/platform/PlaceServices';

/** Counts as online until the system reports otherwise. */
export function createNetworkState(): NetworkState {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default the library tests reachability by requesting a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
