import { Typography } from '@mui/material';
import { EmailField, TextField, useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { EraseConsumerButton } from '../../accounts/erasure/EraseConsumerButton';

const ERASE_LABEL = 'Erase this consumer';

function EraseButton({ projectId, consumerEmail }) {
  if (consumerEmail) {
    return <EraseConsumerButton label={ERASE_LABEL} email={consumerEmail} />;
  }
  return (
    <ActionButton
      label={ERASE_LABEL}
      color="error"
      title={ERASE_LABEL}
      message="Erases the name, address and note of this project only, since it has no e-mail address to find other projects or warranty extensions by. This cannot be undone."
      confirmLabel="Erase permanently"
      successMessage="No consumer data remains in this project"
      onSubmit={() => httpClient.post(`/projects/${projectId}/erase-consumer`)}
    />
  );
}

/** The consumer of the project or installation record in context. */
export function ConsumerPanel({ projectId }) {
  const { consumerName, consumerEmail } = useRecordContext();

  return (
    <Panel
      title="Consumer"
      actions={consumerName && <EraseButton projectId={projectId} consumerEmail={consumerEmail} />}
    >
      {consumerName ? (
        <FieldGrid>
          <TextField source="consumerName" label="Name" />
          <EmailField source="consumerEmail" label="E-mail address" emptyText="None" />
          <TextField source="address" label="Address" emptyText="None" />
          <TextField
            source="note"
            label="Installer’s note"
            emptyText="None"
            sx={{ whiteSpace: 'pre-line' }}
          />
        </FieldGrid>
      ) : (
        <Typography variant="body2" color="text.secondary">
          The consumer’s details and the installer’s note were erased on request, or when the
          company lost the customer request that they came from.
        </Typography>
      )}
    </Panel>
  );
}
