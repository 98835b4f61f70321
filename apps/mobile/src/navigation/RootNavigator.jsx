import { useState } from 'react';
import { useSession, useStateRestoration } from '../hooks/useSession';
import { useSignOutCleanup } from '../hooks/useSignOutCleanup';
import { BackgroundSynchronization } from '../offline/BackgroundSynchronization';
import { getPickerOriginState } from '../offline/pickerOriginStore';
import { CurrentUserProvider } from '../providers/CurrentUserProvider';
import { QueryCacheProvider } from '../providers/QueryCacheProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Stays mounted while a session is expired, so that signing in again returns to the same screen. */
function AccountNavigator({ user, isSignedIn }) {
  const [navigationMemory] = useState(() => new Map());

  if (!isSignedIn) {
    return <SignedOutNavigator />;
  }
  return (
    <CurrentUserProvider user={user}>
      <QueryCacheProvider userId={user.id}>
        <BackgroundSynchronization />
        <SignedInNavigator
          initialState={navigationMemory.get(user.companyId) ?? getPickerOriginState(user.id)}
          onStateChange={(state) => navigationMemory.set(user.companyId, state)}
        />
      </QueryCacheProvider>
    </CurrentUserProvider>
  );
}

export function RootNavigator() {
  const isRestored = useStateRestoration();
  const { user, isSignedIn } = useSession();
  useSignOutCleanup();

  return isRestored ? (
    <AccountNavigator key={user?.id} user={user} isSignedIn={isSignedIn} />
  ) : null;
}
