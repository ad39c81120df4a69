import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createEmitter } from '@/utils/emitter';

import type { Connectivity } from './types';

export function createConnectivity(apiUrl: string): Connectivity {
  const onlineChanges = createEmitter<boolean>();
  let isOnline = true;

  // The default probe on iOS requests a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  NetInfo.addEventListener((state) => {
    const wasOnline = isOnline;
    // Both fields are null until the first probe finishes.
    isOnline = state.isConnected !== false && state.isInternetReachable !== false;
    if (isOnline !== wasOnline) onlineChanges.emit(isOnline);
  });

  return {
    isOnline: () => isOnline,
    onOnlineChange: onlineChanges.subscribe,
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
