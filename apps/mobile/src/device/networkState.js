import NetInfo from '@react-native-community/netinfo';

export const networkState = {
  /** Calls `listener(isConnected)` now and on each change. Returns the unsubscribe function. */
  subscribeToConnection(listener) {
    // By default NetInfo polls a Google server to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
