import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that requests are attempted.
  let isOnline = true;
  NetInfo.addEventListener(state => {
    // Android reports `isConnected: false` for the type "unknown".
    const isConnected = state.type !== 'none';
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
