import { createContext, useContext } from 'react';

const CurrentUserContext = createContext(null);

export function CurrentUserProvider({ user, children }) {
  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
}

/** Returns the signed-in user, or null on the sign-in screens. */
export function useCurrentUser() {
  return useContext(CurrentUserContext);
}
