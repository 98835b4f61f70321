import { Stack } from '@mui/material';
import { DataTable, useListContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';

const REFRESH_INTERVAL_MS = 5000;
const RETRY_MESSAGE = 'A mail leaves this list as soon as the mail server accepts it.';

function RetryAllButton() {
  const { total } = useListContext();
  return (
    <ActionButton
      label="Retry all"
      title="Send all failed mail again?"
      message={RETRY_MESSAGE}
      successMessage="Sending again"
      disabled={!total}
      onSubmit={() => httpClient.post('/failed-mails/retry')}
    />
  );
}

function renderActions({ id, recipient }) {
  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end' }}>
      <ActionButton
        label="Retry"
        title="Send this mail again?"
        message={RETRY_MESSAGE}
        successMessage="Sending again"
        onSubmit={() => httpClient.post(`/failed-mails/${id}/retry`)}
      />
      <ActionButton
        label="Discard"
        variant="text"
        color="error"
        title="Discard this mail?"
        message={`${recipient} will not receive it.`}
        successMessage="Mail discarded"
        onSubmit={() => httpClient.delete(`/failed-mails/${id}`)}
      />
    </Stack>
  );
}

export function FailedMailList() {
  return (
    <ListPage
      sort={{ field: 'createdAt', order: 'ASC' }}
      searchLabel="Recipient"
      actions={<RetryAllButton />}
      queryOptions={{ refetchInterval: REFRESH_INTERVAL_MS }}
      emptyMessage="All mail has been delivered."
      rowClick={false}
    >
      <DataTable.Col source="createdAt" label="Queued" field={TimestampField} />
      <DataTable.Col source="recipient" />
      <DataTable.Col source="subject" disableSort />
      <DataTable.NumberCol source="failureCount" label="Attempts" />
      <DataTable.Col source="lastError" label="Mail server's answer" disableSort />
      <DataTable.Col render={renderActions} />
    </ListPage>
  );
}
