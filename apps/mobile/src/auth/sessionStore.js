import { create } from 'zustand';

/**
 * A `user` without a `token` is an expired session, whose drafts and navigation are kept.
 * `signOutReason` is `accountDeleted`, `companyClosed`, `userRemoved` or null.
 */
export const useSessionStore = create(() => ({ token: null, user: null, signOutReason: null }));

export function startSession({ token, user }) {
  useSessionStore.setState({ token, user, signOutReason: null });
}

/** Ignores a late response that belongs to another account. */
export function updateSessionUser(user) {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}

export function endSession(signOutReason = null) {
  useSessionStore.setState({ token: null, user: null, signOutReason });
}

/** Signs out if the server has revoked the token. Ignores a late 401 for a replaced token. */
export function expireSession(rejectedToken, revocationReason) {
  if (useSessionStore.getState().token !== rejectedToken) {
    return;
  }
  if (revocationReason) {
    endSession(revocationReason);
  } else {
    useSessionStore.setState({ token: null });
  }
}

/** Calls `listener(userId, signOutReason)` when that user signs out, but not when a session expires. */
export function subscribeToSignOut(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) {
      listener(previousState.user.id, state.signOutReason);
    }
  });
}
