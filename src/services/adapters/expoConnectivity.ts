import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from './connectivity';

/**
 * `isInternetReachable` is not used: Android reads it once, just after a network appears, and sends
 * no event when that network is validated.
 */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoConnectivity: Connectivity = {
  watchConnection(listener) {
    let isInitialStateObsolete = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(isConnected(state));
    });
    getNetworkStateAsync().then(
      (state) => isInitialStateObsolete || listener(isConnected(state)),
      // The state stays unknown until the next event.
      () => undefined,
    );
    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
