import { httpClient } from './httpClient';
import { deleteSessionToken, getSessionToken, saveSessionToken } from './sessionToken';

export const authProvider = {
  async login({ email, code }) {
    const { token } = await httpClient.post('/auth/verify', { email, code });
    saveSessionToken(token);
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

  async checkError({ status }) {
    if (status === 401) {
      deleteSessionToken();
      throw new Error('Your session has ended. Please sign in again.');
    }
  },

  async getIdentity() {
    const { id, name } = await httpClient.get('/administrators/me');
    return { id, fullName: name };
  },
};
