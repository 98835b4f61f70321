import { useEffect, useState } from 'react';
import { useFormatters } from './useFormatters';

const UPDATE_INTERVAL_MS = 10_000;

/**
 * Returns `retryAt` as weekday and time while it is in the future, and null afterwards, so that a
 * cached quiz unlocks without a request.
 */
export function useRetryTime(retryAt) {
  const { formatPattern } = useFormatters();
  const [currentTime, setCurrentTime] = useState(Date.now);
  const isWaiting = Boolean(retryAt) && Date.parse(retryAt) > currentTime;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const interval = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return isWaiting ? formatPattern(retryAt, 'EEEE, p') : null;
}
