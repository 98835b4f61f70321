import { Alert, Button, Link, Stack } from '@mui/material';
import {
  EmailField,
  FunctionField,
  Labeled,
  Link as RouteLink,
  SelectField,
  TextField,
} from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { getCountryName } from '../../../components/CountryInput';
import { TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { StateField } from '../../../components/StateField';
import { PendingCompanyTable } from '../../accounts/companies/PendingCompanyTable';
import { REQUEST_STATE_CHOICES, SOURCE_CHOICES } from './choices';
import { OffersPanel } from './OffersPanel';
import { ReopenRequestButton } from './ReopenRequestButton';

const DESCRIPTION_STYLE = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', maxWidth: 760 };

const WARNINGS_BY_STATE = {
  open: 'No verified Gold company in this area can take this request. It is offered as soon as one can, for up to 30 days after it was received or reopened.',
  declined:
    'Every company has declined. Fitterly does not write to the consumer, so please let them know.',
  expired:
    'No company accepted in time. Fitterly does not write to the consumer, so please let them know.',
};

function RequestActions({ request }) {
  const path = `/customer-requests/${request.id}`;

  return (
    <>
      <Button size="small" variant="outlined" component={RouteLink} to={path}>
        Edit
      </Button>
      {request.state === 'accepted' && <ReopenRequestButton />}
      {['open', 'offered'].includes(request.state) && (
        <ActionButton
          label="Withdraw"
          color="error"
          title="Withdraw this request?"
          message="No company can accept it any more. This cannot be undone."
          confirmLabel="Withdraw request"
          successMessage="Request withdrawn"
          onSubmit={() => httpClient.post(`${path}/withdraw`)}
        />
      )}
    </>
  );
}

function JobPanel({ request }) {
  const { description, redactedDescription = description } = request;

  return (
    <Panel title="Job" actions={<RequestActions request={request} />}>
      <Stack spacing={2}>
        <FieldGrid>
          <StateField source="state" choices={REQUEST_STATE_CHOICES} />
          <FunctionField
            label="Location"
            render={({ postcode, country }) => `${postcode}, ${getCountryName(country)}`}
          />
          <TimestampField source="createdAt" label="Received" />
          <SelectField source="source" choices={SOURCE_CHOICES} />
          {request.reopenedAt && <TimestampField source="reopenedAt" label="Reopened" />}
          {request.withdrawnAt && <TimestampField source="withdrawnAt" label="Withdrawn" />}
        </FieldGrid>
        <Labeled>
          <TextField source="description" sx={DESCRIPTION_STYLE} />
        </Labeled>
        {redactedDescription !== description && (
          <Labeled label="What companies read before accepting">
            <TextField source="redactedDescription" sx={DESCRIPTION_STYLE} />
          </Labeled>
        )}
      </Stack>
    </Panel>
  );
}

function renderPhone({ consumerContact: { phone }, formattedPhone = phone }) {
  return phone ? <Link href={`tel:${phone}`}>{formattedPhone}</Link> : '–';
}

export function CustomerRequestDetail() {
  return (
    <DetailPage>
      {(request) => (
        <>
          {request.state in WARNINGS_BY_STATE && (
            <Alert severity="warning">{WARNINGS_BY_STATE[request.state]}</Alert>
          )}
          {request.pendingCompanies?.length > 0 && (
            <Panel title="Nearby Gold companies waiting for verification">
              <PendingCompanyTable companies={request.pendingCompanies} />
            </Panel>
          )}
          <JobPanel request={request} />
          <Panel title="Consumer">
            <FieldGrid>
              <TextField source="consumerContact.name" label="Name" />
              <TextField source="consumerContact.street" label="Street" emptyText="–" />
              <EmailField source="consumerContact.email" label="E-mail address" />
              <FunctionField label="Phone" render={renderPhone} />
            </FieldGrid>
          </Panel>
          {/* Until the request has loaded, react-admin passes the list's row, which has no offers. */}
          {request.offers?.length > 0 && <OffersPanel offers={request.offers} />}
        </>
      )}
    </DetailPage>
  );
}
