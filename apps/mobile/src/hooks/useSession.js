import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { persistSessionChanges, restoreSession } from '../auth/sessionPersistence';
import { endSession, startSession, useSessionStore } from '../auth/sessionStore';
import { clearPersistedQueries } from '../offline/queryCachePersister';
import { restoreOfflineState } from '../offline/restoreOfflineState';
import { useDevice } from '../providers/DeviceProvider';
import * as authService from '../services/auth.service';

const useSignOutReasonStore = create(() => ({ signOutReason: null }));

useSessionStore.subscribe(() => useSignOutReasonStore.setState({ signOutReason: null }));

/** @param {'accountDeleted' | 'companyClosed'} signOutReason Shown on the sign-in screen. */
export function endSessionWithReason(signOutReason) {
  endSession();
  useSignOutReasonStore.setState({ signOutReason });
}

export function useSession() {
  const { token, user } = useSessionStore();
  const { signOutReason } = useSignOutReasonStore();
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

    /** Signs a known user in. For a new user, resolves to the registration token. */
    async verifyCode(email, code) {
      const result = await authService.verifyCode({ email, code });
      if (!result.needsRegistration) {
        startSession(result);
      }
      return result.registrationToken ?? null;
    },

    async registerUser(fields) {
      const session = await authService.registerUser({ ...fields, language });
      // A removed user keeps their ID, under which the previous company's data is cached.
      await clearPersistedQueries();
      startSession(session);
    },

    signOutUser() {
      // Signing out must work offline. An unrevoked token is deleted here and expires when idle.
      authService.revokeSession().catch(() => {});
      endSession();
    },
  };
}
