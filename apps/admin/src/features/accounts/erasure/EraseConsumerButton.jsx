import { required, TextInput } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { formatCount } from '../../../formatters';

const NOUNS_BY_COUNT_NAME = {
  customerRequestCount: 'customer request',
  warrantyCount: 'warranty extension',
  projectCount: 'project',
  recordCount: 'installation record',
  mailCount: 'unsent mail',
};

function listErasedItems(counts) {
  return Object.entries(NOUNS_BY_COUNT_NAME)
    .filter(([countName]) => counts[countName] > 0)
    .map(([countName, noun]) => formatCount(counts[countName], noun));
}

/** Rejects if nothing was found, so that the dialog stays open for a correction of the address. */
async function eraseConsumer(email) {
  const erasedItems = listErasedItems(await httpClient.post('/consumer-erasures', { email }));
  if (erasedItems.length === 0) {
    throw new Error(`Nothing was found under ${email}. Check the spelling.`);
  }
  return erasedItems;
}

/** Asks for the consumer's address, unless `email` is given. */
export function EraseConsumerButton({ label, email }) {
  return (
    <ActionButton
      label={label}
      color="error"
      title={label}
      message={`Erases all personal data that is stored under ${email ?? 'exactly this address'}. Warranty extensions stay valid, without their certificates. This cannot be undone.`}
      confirmLabel="Erase permanently"
      successMessage={(erasedItems) => `Erased the consumer’s data in ${erasedItems.join(', ')}`}
      onSubmit={(values) => eraseConsumer(email ?? values.email)}
    >
      {!email && (
        <TextInput source="email" label="E-mail address" autoComplete="off" validate={required()} />
      )}
    </ActionButton>
  );
}
