import { useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { formatAddress } from './formatAddress';

/** Sends the location that it shows, so that the server refuses a company that has just moved. */
export function VerifyCompanyButton() {
  const company = useRecordContext();
  const { id, name, vatId, country, postcode } = company;

  return (
    <ActionButton
      label="Verify"
      title={`Verify ${name}?`}
      message={`Confirm that this is a real installer at ${formatAddress(company)} (${vatId ? `VAT ID ${vatId}` : 'no VAT ID'}). With Gold, it gets customer requests and the consumers’ contact details.`}
      confirmLabel="Verify company"
      successMessage="Company verified"
      onSubmit={() => httpClient.post(`/companies/${id}/verify`, { country, postcode })}
    />
  );
}

export function SuspendCompanyButton() {
  const { id, name } = useRecordContext();

  return (
    <ActionButton
      label="Suspend"
      color="error"
      title={`Suspend ${name}?`}
      message="It can no longer redeem rewards, extend warranties or receive customer requests, and it loses the contact details of those that it accepted. Its owners are notified, and its points stay. Reopen its accepted requests to offer them to other companies."
      confirmLabel="Suspend company"
      successMessage="Company suspended"
      onSubmit={() => httpClient.post(`/companies/${id}/suspend`)}
    />
  );
}

export function ReinstateCompanyButton() {
  const { id, name } = useRecordContext();

  return (
    <ActionButton
      label="Reinstate"
      title={`Reinstate ${name}?`}
      message="It gets the benefits of its status again, and the contact details of accepted requests that you have not reopened. Its owners are notified."
      confirmLabel="Reinstate company"
      successMessage="Company reinstated"
      onSubmit={() => httpClient.post(`/companies/${id}/reinstate`)}
    />
  );
}
