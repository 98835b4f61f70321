import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { updateSessionUser, useSessionStore } from '../auth/sessionStore';
import { projectQueue } from '../offline/projects/projectQueue';
import { deletePartsLists } from '../offline/partsListStore';
import { scanQueue } from '../offline/scans/scanQueues';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import * as profileService from '../services/profile.service';
import { refreshProgramSettings } from './useProgramSettings';
import { endSessionWithReason } from './useSession';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

/** Keeps the stored user if the request fails, or if it was changed during the request. */
export async function refreshSessionUser() {
  const storedUser = useSessionStore.getState().user;
  const user = await profileService.getProfile().catch(() => storedUser);
  if (useSessionStore.getState().user === storedUser && !shallow(user, storedUser)) {
    updateSessionUser(user);
  }
}

/** Keeps the stored user, whose role an owner can change, and the program settings current. */
export function useAccountSynchronization() {
  useSynchronizationTriggers(refreshSessionUser);
  useSynchronizationTriggers(refreshProgramSettings);
  useEffect(() => profileService.subscribeToOwnerOnlyErrors(refreshSessionUser), []);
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

export function useDeleteAccount({ closeCompany }) {
  const { id: userId } = useCurrentUser();
  return useMutation({
    mutationFn: () => profileService.deleteAccount({ closeCompany }),
    onSuccess() {
      endSessionWithReason('accountDeleted');
      deletePartsLists(userId);
      // Unsent items are personal data, and no session can send them any more.
      projectQueue.setItems(userId, []);
      scanQueue.setItems(userId, []);
    },
  });
}
