import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/**
 * Returns `retryAt` as weekday and time while it is in the future, and null afterwards, so that a
 * cached quiz unlocks without a request.
 */
export function useRetryTime(retryAt) {
  const { formatPattern } = useFormatters();
  const currentTime = useCurrentTime(retryAt);

  return Date.parse(retryAt) > currentTime ? formatPattern(retryAt, 'EEEE, p') : null;
}
