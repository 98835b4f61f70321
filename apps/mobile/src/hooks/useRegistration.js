import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';
import { endSession, startSession, useSessionStore } from '../auth/sessionStore';
import { clearUserData } from '../offline/clearUserData';
import { clearPersistedQueries } from '../offline/queryCachePersister';
import { useDevice } from '../providers/DeviceProvider';
import * as authService from '../services/auth.service';
import { fetchProgramSettings } from './useProgramSettings';

/** Fetches the settings, since the stored settings can be missing or outdated. */
async function assertProgramHasNoTerms() {
  const { termsUrl } = await fetchProgramSettings();
  if (termsUrl) {
    throw new ApiError({
      status: 400,
      code: 'TERMS_NOT_ACCEPTED',
      message: `Terms at ${termsUrl} are not accepted`,
    });
  }
}

async function startRegisteredSession(session) {
  // A removed user keeps their ID, under which the previous company's data is cached.
  await clearPersistedQueries();
  startSession(session);
}

/**
 * The server signs a retry in only if its fields are unchanged. If an earlier request with other
 * fields turns out to have registered the user, `continueWithEarlierFields` becomes a function.
 */
export function useRegistration(registrationToken) {
  const { language } = useTranslation().i18n;
  const unansweredBodies = useRef([]);
  const [earlierSession, setEarlierSession] = useState(null);

  async function findEarlierSession() {
    for (const body of unansweredBodies.current) {
      try {
        return await authService.registerUser(body);
      } catch (error) {
        if (error.isRetryable) {
          throw error;
        }
      }
    }
    return null;
  }

  async function registerUser({ hasAcceptedTerms, ...fields }) {
    if (!hasAcceptedTerms) {
      await assertProgramHasNoTerms();
    }
    const body = { ...fields, registrationToken, language };
    try {
      await startRegisteredSession(await authService.registerUser(body));
    } catch (error) {
      if (error.isRetryable) {
        unansweredBodies.current.push(body);
      } else if (error.status === 401) {
        setEarlierSession(await findEarlierSession());
      }
      throw error;
    }
  }

  return {
    registerUser,
    continueWithEarlierFields: earlierSession && (() => startRegisteredSession(earlierSession)),
  };
}

/** Returns the function that deletes the account of a user who belongs to no company. */
export function useInactiveAccountDeletion(registrationToken, userId) {
  const device = useDevice();

  return async () => {
    await authService.deleteInactiveAccount({ registrationToken });
    if (useSessionStore.getState().user?.id === userId) {
      endSession('accountDeleted');
    } else {
      // The expired session of another user on this phone is kept.
      useSessionStore.setState({ signOutReason: 'accountDeleted' });
      await clearUserData(device, userId, 'accountDeleted');
    }
  };
}
