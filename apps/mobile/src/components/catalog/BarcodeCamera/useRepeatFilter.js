import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

const REPEAT_TIMEOUT_MS = 2500;

/** Returns a handler that ignores a code until it has been out of view for the timeout. */
export function useRepeatFilter(onNewCode) {
  const lastSeenTimes = useRef(new Map());
  const latestCode = useRef(null);

  // After going back, the phone often still points at the package that was just scanned.
  useFocusEffect(
    useCallback(() => {
      lastSeenTimes.current = new Map([[latestCode.current, Date.now()]]);
    }, []),
  );

  return function handleCode(code) {
    const lastSeenTime = lastSeenTimes.current.get(code) ?? -Infinity;
    lastSeenTimes.current.set(code, Date.now());
    if (Date.now() - lastSeenTime >= REPEAT_TIMEOUT_MS) {
      latestCode.current = code;
      onNewCode(code);
    }
  };
}
