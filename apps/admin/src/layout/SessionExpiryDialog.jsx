import { Dialog, DialogContent } from '@mui/material';
import { useRefresh } from 'react-admin';
import { authProvider } from '../api/authProvider';
import { useIsSessionExpired } from '../api/sessionExpiry';
import { useCurrentAdministrator } from '../hooks/useStaffRole';
import { SignInForm } from './SignInForm';

const OPAQUE_BACKDROP = { sx: { bgcolor: 'background.default' } };

/** Covers the page, which stays mounted with its input, until the administrator signs in again. */
export function SessionExpiryDialog() {
  const isSessionExpired = useIsSessionExpired();
  const refreshPage = useRefresh();
  const { data: administrator } = useCurrentAdministrator();

  async function signInAgain(credentials) {
    await authProvider.login(credentials);
    if (credentials.email === administrator?.email) {
      refreshPage();
    } else {
      // Another person must not see the previous one's data.
      window.location.reload();
    }
  }

  return (
    isSessionExpired && (
      <Dialog open fullWidth maxWidth="xs" slotProps={{ backdrop: OPAQUE_BACKDROP }}>
        <DialogContent>
          <SignInForm
            title="Your session has ended"
            initialEmail={administrator?.email}
            onSignIn={signInAgain}
          />
        </DialogContent>
      </Dialog>
    )
  );
}
