import { Alert, Button, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { httpClient } from '../api/httpClient';
import { Wordmark } from './Wordmark';

/** `onSignIn({email, code})` returns a promise, whose error is shown. */
export function SignInForm({ title, initialEmail = '', onSignIn }) {
  const [email, setEmail] = useState(initialEmail);
  const [code, setCode] = useState('');
  const codeRequest = useMutation({ mutationFn: () => httpClient.post('/auth/code', { email }) });
  const verification = useMutation({ mutationFn: () => onSignIn({ email, code }) });
  const isCodeSent = codeRequest.isSuccess;
  const currentStep = isCodeSent ? verification : codeRequest;

  function submitStep(event) {
    event.preventDefault();
    currentStep.mutate();
  }

  function resetSteps() {
    setCode('');
    codeRequest.reset();
    verification.reset();
  }

  return (
    <Stack component="form" spacing={2.5} onSubmit={submitStep}>
      <Wordmark />
      <Typography variant="h5" component="h1">
        {title}
      </Typography>
      <Typography color="text.secondary">
        {isCodeSent
          ? `Enter the 6-digit code that we sent to ${email}.`
          : 'We send you a one-time code by e-mail.'}
      </Typography>
      {isCodeSent ? (
        <TextField
          key="code"
          label="Code"
          autoComplete="one-time-code"
          value={code}
          onChange={({ target }) => setCode(target.value)}
          autoFocus
          required
        />
      ) : (
        <TextField
          key="email"
          label="E-mail address"
          slotProps={{ htmlInput: { inputMode: 'email' } }}
          autoComplete="email"
          value={email}
          onChange={({ target }) => setEmail(target.value)}
          autoFocus
          required
        />
      )}
      {currentStep.error && <Alert severity="error">{currentStep.error.message}</Alert>}
      <Button type="submit" variant="contained" size="large" loading={currentStep.isPending}>
        {isCodeSent ? 'Sign in' : 'Send code'}
      </Button>
      {isCodeSent && <Button onClick={resetSteps}>Request a new code</Button>}
    </Stack>
  );
}
