import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const networkState = {
  /** Calls `listener(isConnected)` now and on each change. Returns the unsubscribe function. */
  subscribeToConnection(listener) {
    // By default NetInfo polls a Google server to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS reports no change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
