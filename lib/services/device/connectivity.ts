import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../core';

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability check requests a Google URL; only the link state is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    // `null` means that the state is not known yet.
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
