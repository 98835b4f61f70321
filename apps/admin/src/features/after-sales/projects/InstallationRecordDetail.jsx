import { Typography } from '@mui/material';
import { EmailField, FunctionField, Link, TextField } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { EraseConsumerButton } from '../../accounts/erasure/EraseConsumerButton';
import { RecordWarrantyField } from './RecordWarrantyField';

const ERASE_LABEL = 'Erase this consumer';

function renderWarrantyLink({ warrantyId }) {
  return <Link to={`/warranty-extensions/${warrantyId}/show`}>Open extension</Link>;
}

function InstallationPanel({ record }) {
  return (
    <Panel title="Installation" actions={<RecordWarrantyField />}>
      <FieldGrid>
        <TextField source="product.name" label="Product" />
        <TextField source="product.materialNumber" label="Material number" />
        <TextField source="serial" label="Serial number" />
        <CalendarDateField source="installDate" label="Installed" />
        <CompanyLinkField label="Company" />
        <TextField source="userName" label="Recorded by" emptyText="Erased user" />
        <TimestampField source="createdAt" label="Received" />
        {record.warrantyId && <FunctionField label="Warranty" render={renderWarrantyLink} />}
      </FieldGrid>
    </Panel>
  );
}

function EraseButton({ record: { id, consumerEmail } }) {
  if (consumerEmail) {
    return <EraseConsumerButton label={ERASE_LABEL} email={consumerEmail} />;
  }
  return (
    <ActionButton
      label={ERASE_LABEL}
      color="error"
      title={ERASE_LABEL}
      message="Erases the name and the note of this record only, since it has no e-mail address to find other records or warranty extensions by. This cannot be undone."
      confirmLabel="Erase permanently"
      successMessage="No consumer data remains in this record"
      onSubmit={() => httpClient.post(`/installation-records/${id}/erase-consumer`)}
    />
  );
}

function ConsumerPanel({ record }) {
  return (
    <Panel title="Consumer" actions={record.consumerName && <EraseButton record={record} />}>
      {record.consumerName ? (
        <FieldGrid>
          <TextField source="consumerName" label="Name" />
          <EmailField source="consumerEmail" label="E-mail address" emptyText="None" />
          <TextField
            source="note"
            label="Installer’s note"
            emptyText="None"
            sx={{ whiteSpace: 'pre-line' }}
          />
        </FieldGrid>
      ) : (
        <Typography variant="body2" color="text.secondary">
          The consumer’s name, e-mail address and the installer’s note were erased on request.
        </Typography>
      )}
    </Panel>
  );
}

export function InstallationRecordDetail() {
  return (
    <DetailPage>
      {(record) => (
        <>
          <InstallationPanel record={record} />
          <ConsumerPanel record={record} />
        </>
      )}
    </DetailPage>
  );
}
