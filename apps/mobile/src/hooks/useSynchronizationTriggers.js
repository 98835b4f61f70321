import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `synchronize` on mount, on reconnect and on return to the foreground, if online. */
export function useSynchronizationTriggers(synchronize) {
  const handleTrigger = useEffectEvent(() => {
    if (onlineManager.isOnline()) {
      synchronize();
    }
  });

  useEffect(() => {
    handleTrigger();
    const unsubscribeFromConnection = onlineManager.subscribe(() => handleTrigger());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleTrigger();
      }
    });
    return () => {
      unsubscribeFromConnection();
      appStateSubscription.remove();
    };
  }, []);
}
