import { Typography } from '@mui/material';
import { required, TextInput } from 'react-admin';
import { httpClient } from '../../api/httpClient';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';

export function ConsumerErasurePanel() {
  const eraseButton = (
    <ActionButton
      label="Erase a consumer"
      color="error"
      title="Erase a consumer"
      message="Erases the personal data that is stored under exactly this address. This cannot be undone."
      confirmLabel="Erase permanently"
      successMessage="No consumer data remains under this address"
      onSubmit={(values) => httpClient.post('/consumer-erasures', values)}
    >
      <TextInput source="email" label="E-mail address" autoComplete="off" validate={required()} />
    </ActionButton>
  );

  return (
    <Panel title="Consumers" actions={eraseButton} sx={{ my: 2 }}>
      <Typography variant="body2" color="text.secondary">
        Consumers have no account. Their names and contact details are in warranty extensions,
        installation records and customer requests, and are found by e-mail address.
      </Typography>
    </Panel>
  );
}
