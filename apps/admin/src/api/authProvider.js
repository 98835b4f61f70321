import { httpClient } from './httpClient';
import { setSessionExpired } from './sessionExpiry';
import { deleteSessionToken, getSessionToken, saveSessionToken } from './sessionToken';

export const authProvider = {
  async login({ email, code }) {
    const { token } = await httpClient.post('/auth/verify', { email, code });
    saveSessionToken(token);
    setSessionExpired(false);
  },

  async logout() {
    if (getSessionToken()) {
      // A token that the server could not revoke is deleted here, and expires within 12 hours.
      await httpClient.post('/auth/sign-out').catch(() => {});
      deleteSessionToken();
    }
  },

  checkAuth() {
    // `message: false` suppresses react-admin's error notification on the first visit.
    return getSessionToken() ? Promise.resolve() : Promise.reject({ message: false });
  },

  // `SessionExpiryDialog` handles a 401. Signing out here would discard the open form.
  checkError: () => Promise.resolve(),

  async getIdentity() {
    const { id, name } = await httpClient.get('/administrators/me');
    return { id, fullName: name };
  },
};
