import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
}

/** Ignores `isInternetReachable`, which is false on networks that block the system's own probe. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  isOnline: () => getNetworkStateAsync().then(isConnected, () => true),
  addListener: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
