import { Alert, Link, Typography } from '@mui/material';
import { EmailField, FunctionField, TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { EraseConsumerButton } from '../../accounts/erasure/EraseConsumerButton';
import { CONFIRMATION_STATE_CHOICES } from './choices';
import { VoidWarrantyButton } from './VoidWarrantyButton';
import { ExtraYearsField, ProductNameField, WarrantyStateField } from './WarrantyFields';

function ExtensionPanel({ warranty }) {
  const actions = (
    <>
      <WarrantyStateField />
      <VoidWarrantyButton />
    </>
  );

  return (
    <Panel title="Extension" actions={actions}>
      <FieldGrid>
        <ProductNameField label="Product" />
        <TextField source="product.materialNumber" label="Material number" />
        <TextField source="serial" label="Serial number" />
        <CalendarDateField source="installDate" label="Installed" />
        <ExtraYearsField label="Extended by" />
        <CompanyLinkField label="Company" />
        <TimestampField source="grantedAt" label="Granted" />
        {warranty.voidedAt && <TimestampField source="voidedAt" label="Voided" />}
      </FieldGrid>
      {warranty.voidReason && (
        <Alert severity="warning" sx={{ mt: 2, whiteSpace: 'pre-line' }}>
          Reason for voiding: {warranty.voidReason}
        </Alert>
      )}
    </Panel>
  );
}

function renderCertificateLink({ certificateUrl }) {
  return (
    <Link href={certificateUrl} target="_blank" rel="noreferrer">
      Open PDF
    </Link>
  );
}

function ConsumerPanel({ warranty }) {
  const { consumerEmail, certificateUrl } = warranty;
  if (!consumerEmail) {
    return (
      <Panel title="Consumer">
        <Typography variant="body2" color="text.secondary">
          The consumer’s name, e-mail address and certificate were erased on request.
        </Typography>
      </Panel>
    );
  }

  return (
    <Panel
      title="Consumer"
      actions={<EraseConsumerButton label="Erase this consumer" email={consumerEmail} />}
    >
      <FieldGrid>
        <TextField source="consumerName" label="Name" />
        <EmailField source="consumerEmail" label="E-mail address" />
        {certificateUrl && <FunctionField label="Certificate" render={renderCertificateLink} />}
        {certificateUrl && (
          <StateField
            source="confirmationState"
            label="Confirmation e-mail"
            choices={CONFIRMATION_STATE_CHOICES}
          />
        )}
      </FieldGrid>
    </Panel>
  );
}

export function WarrantyDetail() {
  return (
    <DetailPage hasSignedUrls>
      {(warranty) => (
        <>
          <ExtensionPanel warranty={warranty} />
          <ConsumerPanel warranty={warranty} />
        </>
      )}
    </DetailPage>
  );
}
