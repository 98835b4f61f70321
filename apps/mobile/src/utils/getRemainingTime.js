import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** Returns `{unit, count}` until the ISO string `expiresAt`, or null once it has passed. */
export function getRemainingTime(expiresAt, currentTime) {
  const expiryTime = Date.parse(expiresAt);
  if (expiryTime <= currentTime) {
    return null;
  }
  const hourCount = differenceInHours(expiryTime, currentTime);
  return hourCount > 0
    ? { unit: 'hours', count: hourCount }
    : { unit: 'minutes', count: Math.max(differenceInMinutes(expiryTime, currentTime), 1) };
}
