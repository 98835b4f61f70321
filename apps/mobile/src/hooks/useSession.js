import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { persistSessionChanges, restoreSession } from '../auth/sessionPersistence';
import { endSession, startSession, useSessionStore } from '../auth/sessionStore';
import { restoreOfflineState } from '../offline/restoreOfflineState';
import { useDevice } from '../providers/DeviceProvider';
import * as authService from '../services/auth.service';

export function useSession() {
  const { token, user, signOutReason } = useSessionStore();
  return {
    user,
    signOutReason,
    isSignedIn: token !== null,
    isExpired: token === null && user !== null,
  };
}

/** Loads the session and the persistent stores from the phone. Returns true once it has. */
export function useStateRestoration() {
  const { fileSystem, secureStore } = useDevice();
  const [{ isRestored, error }, setResult] = useState({ isRestored: false });

  useEffect(() => {
    Promise.all([restoreSession(secureStore), restoreOfflineState(fileSystem)]).then(
      () => setResult({ isRestored: true }),
      (restoreError) => setResult({ error: restoreError }),
    );
  }, [fileSystem, secureStore]);

  useEffect(
    () => (isRestored ? persistSessionChanges(secureStore) : undefined),
    [isRestored, secureStore],
  );

  if (error) {
    throw error;
  }
  return isRestored;
}

export function useSessionActions() {
  const { language } = useTranslation().i18n;

  return {
    requestCode: (email) => authService.requestCode({ email, language }),

    /** Signs a known user in. Otherwise the result has `needsRegistration`. */
    async verifyCode(email, code) {
      const result = await authService.verifyCode({ email, code });
      if (!result.needsRegistration) {
        startSession(result);
      }
      return result;
    },

    signOutUser() {
      // Signing out must work offline. An unrevoked token is deleted here and expires when idle.
      authService.revokeSession().catch(() => {});
      endSession();
    },
  };
}
