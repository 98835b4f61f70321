// The idempotency key of each route's write that is running or whose outcome is unknown.
const keysByRoute = new Map();

/** Returns `{route, idempotencyKey, isRetry}`. A retry has the key of the unresolved attempt. */
export function beginAttempt(route) {
  const isRetry = keysByRoute.has(route);
  if (!isRetry) {
    keysByRoute.set(route, crypto.randomUUID());
  }
  return { route, idempotencyKey: keysByRoute.get(route), isRetry };
}

export function endAttempt({ route }) {
  keysByRoute.delete(route);
}

/** Called when a page or dialog closes, after which the same write is a new action. */
export function abandonAttempts() {
  keysByRoute.clear();
}
