import { useEffect } from 'react';
import { subscribeToSignOut } from '../auth/sessionStore';
import { clearUserData } from '../offline/clearUserData';
import { useDevice } from '../providers/DeviceProvider';

export function useSignOutCleanup() {
  const device = useDevice();
  useEffect(
    () =>
      subscribeToSignOut((userId, signOutReason) => clearUserData(device, userId, signOutReason)),
    [device],
  );
}
