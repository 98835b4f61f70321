import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from './sessionStore';

const TOKEN_KEY = 'fitterly.sessionToken';
const USER_KEY = 'fitterly.sessionUser';

export async function restoreSession(secureStore) {
  const user = JSON.parse(await AsyncStorage.getItem(USER_KEY));
  // A keystore that cannot be decrypted, as after a device migration, means signing in again.
  const credentials = JSON.parse(await secureStore.getItem(TOKEN_KEY).catch(() => null));
  // On iOS a token can outlive a reinstall, so it counts only together with its stored user.
  const token = user && credentials?.userId === user.id ? credentials.token : null;
  useSessionStore.setState({ token, user, signOutReason: null });
}

function saveToken(secureStore, { token, user }) {
  return token
    ? secureStore.setItem(TOKEN_KEY, JSON.stringify({ token, userId: user.id }))
    : secureStore.deleteItem(TOKEN_KEY);
}

function saveUser(user) {
  return user
    ? AsyncStorage.setItem(USER_KEY, JSON.stringify(user))
    : AsyncStorage.removeItem(USER_KEY);
}

/** Stores each later change of the session. Returns the function that unsubscribes. */
export function persistSessionChanges(secureStore) {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.token !== previousSession.token) {
      saveToken(secureStore, session);
    }
    if (session.user !== previousSession.user) {
      saveUser(session.user);
    }
  });
}
