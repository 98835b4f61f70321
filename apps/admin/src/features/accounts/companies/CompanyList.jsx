import { DataTable, SelectInput } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { TimestampField } from '../../../components/DateFields';
import { DownloadButton } from '../../../components/DownloadButton';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { STATUS_CHOICES, StatusField } from '../../../components/StatusField';
import { MEMBERSHIP_CHOICES, VERIFICATION_CHOICES } from './choices';

const FILTERS = [
  <SelectInput key="status" source="status" choices={STATUS_CHOICES} alwaysOn />,
  <SelectInput
    key="isClosed"
    source="isClosed"
    label="Membership"
    choices={MEMBERSHIP_CHOICES}
    alwaysOn
  />,
  <SelectInput
    key="verificationState"
    source="verificationState"
    label="Verification"
    choices={VERIFICATION_CHOICES}
    alwaysOn
  />,
];

function renderLocation({ country, postcode, city }) {
  return <CaptionedCell caption={city}>{`${country} ${postcode}`}</CaptionedCell>;
}

export function CompanyList() {
  return (
    <ListPage
      sort={{ field: 'name', order: 'ASC' }}
      searchLabel="Name, city, postcode or VAT ID"
      filters={FILTERS}
      actions={<DownloadButton path="/companies/export" fileName="companies" />}
      emptyMessage="Companies appear here once their owners have registered in the app."
    >
      <DataTable.Col source="name" />
      <DataTable.Col source="postcode" render={renderLocation} />
      <DataTable.Col source="status" field={StatusField} />
      <DataTable.Col label="Verification">
        <StateField source="verificationState" choices={VERIFICATION_CHOICES} />
      </DataTable.Col>
      <DataTable.NumberCol source="points" />
      <DataTable.NumberCol source="userCount" label="Users" />
      <DataTable.Col source="isClosed" label="Membership">
        <StateField source="isClosed" choices={MEMBERSHIP_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="createdAt" label="Registered" field={TimestampField} />
    </ListPage>
  );
}
