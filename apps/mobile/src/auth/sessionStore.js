import { create } from 'zustand';

/** A `user` without a `token` is an expired session, whose drafts and navigation are kept. */
export const useSessionStore = create(() => ({ token: null, user: null }));

export function startSession({ token, user }) {
  useSessionStore.setState({ token, user });
}

/** Ignores a late response that belongs to another account. */
export function updateSessionUser(user) {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}

/** Ignores a late 401 for a token that has already been replaced. */
export function expireSession(rejectedToken) {
  if (useSessionStore.getState().token === rejectedToken) {
    useSessionStore.setState({ token: null });
  }
}

export function endSession() {
  useSessionStore.setState({ token: null, user: null });
}

/** Calls `listener(userId)` when that user signs out, but not when a session expires. */
export function subscribeToSignOut(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) {
      listener(previousState.user.id);
    }
  });
}
