import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** Returns the time in milliseconds, and keeps updating it until the ISO string `endsAt` has passed. */
export function useCurrentTime(endsAt) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const isRunning = Date.parse(endsAt) > currentTime;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return currentTime;
}
