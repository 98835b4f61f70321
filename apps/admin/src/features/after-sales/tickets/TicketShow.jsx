import { Alert, Box, Link, Stack } from '@mui/material';
import { EmailField, FunctionField, SelectField, TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { LanguageField } from '../../../components/LanguageField';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { formatProduct, ProductLink } from '../../catalog/products/ProductReferences';
import { ReplyForm } from './ReplyForm';
import { AssignButton, StatusButton } from './TicketActions';
import { TICKET_STATUS_CHOICES, TOPIC_CHOICES } from './ticketChoices';
import { TicketThread } from './TicketThread';

const LAYOUT_STYLE = {
  display: 'grid',
  gridTemplateColumns: { lg: 'minmax(0, 1fr) 320px' },
  alignItems: 'start',
  gap: 2,
};

function DetailsPanel({ ticket }) {
  return (
    <Panel title="Details" actions={<StateField source="status" choices={TICKET_STATUS_CHOICES} />}>
      <FieldGrid>
        <SelectField source="topic" choices={TOPIC_CHOICES} />
        {ticket.product && (
          <FunctionField
            label="Product"
            render={({ product }) => (
              <ProductLink materialNumber={product.materialNumber}>
                {formatProduct(product)}
              </ProductLink>
            )}
          />
        )}
        {ticket.serial && <TextField source="serial" label="Serial number" />}
        {ticket.partNumber && <TextField source="partNumber" />}
        {ticket.scannedCode && <TextField source="scannedCode" />}
        {ticket.waitingSince && <TimestampField source="waitingSince" />}
        <TextField source="assigneeName" label="Assigned to" emptyText="Nobody" />
      </FieldGrid>
    </Panel>
  );
}

function InstallerPanel() {
  return (
    <Panel title="Installer">
      <FieldGrid>
        <TextField source="userName" label="Name" />
        <CompanyLinkField label="Company" />
        <FunctionField
          label="Phone"
          render={({ companyPhone }) =>
            companyPhone && (
              <Link href={`tel:${companyPhone.replaceAll(' ', '')}`}>{companyPhone}</Link>
            )
          }
        />
        <EmailField source="userEmail" label="E-mail address" />
        <LanguageField source="userLanguage" label="Language" />
      </FieldGrid>
    </Panel>
  );
}

function ConversationPanel({ ticket }) {
  const actions = (
    <>
      <AssignButton ticket={ticket} />
      <StatusButton ticket={ticket} />
    </>
  );

  return (
    <Panel title="Conversation" actions={actions}>
      <Stack spacing={2}>
        {/* Until the ticket has loaded, react-admin passes the list's row, which has no messages. */}
        <TicketThread messages={ticket.messages ?? []} userName={ticket.userName} />
        {!ticket.isUserActive && (
          <Alert severity="warning">
            {ticket.userName} no longer has an active account in this company, and will not be
            notified of a reply.
          </Alert>
        )}
        <ReplyForm key={ticket.id} ticketId={ticket.id} />
      </Stack>
    </Panel>
  );
}

export function TicketShow() {
  return (
    <DetailPage hasSignedUrls>
      {(ticket) => (
        <Box sx={LAYOUT_STYLE}>
          <ConversationPanel ticket={ticket} />
          <Stack spacing={2}>
            <DetailsPanel ticket={ticket} />
            <InstallerPanel />
          </Stack>
        </Box>
      )}
    </DetailPage>
  );
}
