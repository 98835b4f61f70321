import { Card, Stack } from '@mui/material';
import { useLogin } from 'react-admin';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const signIn = useLogin();

  return (
    <Stack
      sx={{
        minHeight: '100vh',
        alignItems: 'center',
        justifyContent: 'center',
        bgcolor: 'background.default',
      }}
    >
      <Card sx={{ width: 340, p: 4 }}>
        <SignInForm title="Sign in" onSignIn={signIn} />
      </Card>
    </Stack>
  );
}
