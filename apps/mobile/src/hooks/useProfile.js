import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';
import { endSession, updateSessionUser, useSessionStore } from '../auth/sessionStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import * as profileService from '../services/profile.service';

/** Keeps the stored user if the request fails, or if it was changed during the request. */
export async function refreshSessionUser() {
  const storedUser = useSessionStore.getState().user;
  const user = await profileService.getProfile().catch(() => storedUser);
  if (useSessionStore.getState().user === storedUser && !shallow(user, storedUser)) {
    updateSessionUser(user);
  }
}

export function useUserRefreshOnFocus() {
  useFocusEffect(
    useCallback(() => {
      refreshSessionUser();
    }, []),
  );
}

export function useUpdateProfile() {
  return useMutation({ mutationFn: profileService.updateProfile, onSuccess: updateSessionUser });
}

/** Switches the language before the server answers, and back if the request fails. */
export function useChangeLanguage() {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (language) => profileService.updateProfile({ language }),
    onMutate(language) {
      updateSessionUser({ ...user, language });
      return { previousUser: user };
    },
    onSuccess: updateSessionUser,
    onError: (error, language, { previousUser }) => updateSessionUser(previousUser),
  });
}

/** After a lost response, the next request's 401 ends the session with the same reason. */
export function useDeleteAccount({ closeCompany }) {
  return useMutation({
    mutationFn: () => profileService.deleteAccount({ closeCompany }),
    onSuccess: () => endSession('accountDeleted'),
  });
}
