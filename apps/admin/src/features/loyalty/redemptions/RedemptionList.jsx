import { DataTable, Link, SelectInput } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { TimestampField } from '../../../components/DateFields';
import { DownloadButton } from '../../../components/DownloadButton';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { VERIFICATION_CHOICES } from '../../accounts/companies/choices';
import { formatAddress } from '../../accounts/companies/formatAddress';
import { RedemptionActions } from './RedemptionActions';

const STATE_CHOICES = [
  { id: 'requested', name: 'Requested', tone: 'warning' },
  { id: 'fulfilled', name: 'Fulfilled', tone: 'success' },
  { id: 'cancelled', name: 'Cancelled', tone: 'neutral' },
];

const FILTERS = [
  <SelectInput key="state" source="state" choices={STATE_CHOICES} emptyText="All" alwaysOn />,
];

function getVerificationState({ isCompanySuspended, isCompanyVerified }) {
  if (isCompanySuspended) {
    return 'suspended';
  }
  return isCompanyVerified ? 'verified' : 'unverified';
}

function renderCompany(redemption) {
  const { companyId, companyName, isCompanyClosed } = redemption;
  return (
    <>
      <CaptionedCell caption={formatAddress(redemption)}>
        <Link to={`/companies/${companyId}/show`}>{companyName}</Link>
        {isCompanyClosed && ' (closed)'}
      </CaptionedCell>
      <StateField
        source="state"
        record={{ state: getVerificationState(redemption) }}
        choices={VERIFICATION_CHOICES}
      />
    </>
  );
}

function renderUser({ userName, userEmail }) {
  return <CaptionedCell caption={userEmail}>{userName ?? 'Erased user'}</CaptionedCell>;
}

function renderState({ note }) {
  return (
    <CaptionedCell caption={note}>
      <StateField source="state" choices={STATE_CHOICES} />
    </CaptionedCell>
  );
}

export function RedemptionList() {
  return (
    <ListPage
      sort={{ field: 'requestedAt', order: 'ASC' }}
      searchLabel="Reward or company"
      filters={FILTERS}
      filterDefaultValues={{ state: 'requested' }}
      actions={<DownloadButton path="/redemptions/export" fileName="redemptions" />}
      emptyMessage="No reward has been redeemed yet."
      rowClick={false}
    >
      <DataTable.Col source="requestedAt" label="Requested" field={TimestampField} />
      <DataTable.Col source="rewardTitle" label="Reward" />
      <DataTable.NumberCol source="costPoints" label="Points" />
      <DataTable.Col source="companyName" label="Company" render={renderCompany} />
      <DataTable.Col label="Requested by" render={renderUser} />
      <DataTable.Col source="state" render={renderState} />
      <DataTable.Col>
        <RedemptionActions />
      </DataTable.Col>
    </ListPage>
  );
}
