import { useSyncExternalStore } from 'react';

const listeners = new Set();
let isSessionExpired = false;

export function setSessionExpired(isExpired) {
  isSessionExpired = isExpired;
  listeners.forEach((listener) => listener());
}

function subscribeToExpiry(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsSessionExpired() {
  return useSyncExternalStore(subscribeToExpiry, () => isSessionExpired);
}
