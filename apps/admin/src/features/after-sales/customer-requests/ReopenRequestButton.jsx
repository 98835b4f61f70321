import { useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

function formatResult({ state }) {
  return state === 'open'
    ? 'Request reopened. No other company can take it yet.'
    : 'Request reopened';
}

export function ReopenRequestButton() {
  const { id, assignedCompanyName } = useRecordContext();

  return (
    <ActionButton
      label="Reopen"
      color="error"
      title="Reopen this request?"
      message={`${assignedCompanyName} loses the request and the consumer’s contact details, also in its project, and is notified. The other companies in the area get a new offer. This cannot be undone.`}
      confirmLabel="Reopen request"
      successMessage={formatResult}
      onSubmit={() => httpClient.post(`/customer-requests/${id}/reopen`)}
    />
  );
}
