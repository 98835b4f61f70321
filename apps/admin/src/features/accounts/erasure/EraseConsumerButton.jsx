import { required, TextInput } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

/** Asks for the consumer's address, unless `email` is given. */
export function EraseConsumerButton({ label, email }) {
  return (
    <ActionButton
      label={label}
      color="error"
      title={label}
      message={`Erases all personal data that is stored under ${email ?? 'exactly this address'}. Warranty extensions stay valid, without their certificates. This cannot be undone.`}
      confirmLabel="Erase permanently"
      successMessage="No consumer data remains under this address"
      onSubmit={(values) => httpClient.post('/consumer-erasures', { email, ...values })}
    >
      {!email && (
        <TextInput source="email" label="E-mail address" autoComplete="off" validate={required()} />
      )}
    </ActionButton>
  );
}
