import { DataTable, SelectInput, TextField } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { getCountryName } from '../../../components/CountryInput';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { StateField } from '../../../components/StateField';
import { REQUEST_STATE_CHOICES, SOURCE_CHOICES } from './choices';

const FILTERS = [
  <SelectInput
    key="state"
    source="state"
    choices={REQUEST_STATE_CHOICES}
    emptyText="All"
    alwaysOn
  />,
  <SelectInput key="source" source="source" choices={SOURCE_CHOICES} emptyText="All" alwaysOn />,
];

function renderLocation({ country, postcode }) {
  return <CaptionedCell caption={getCountryName(country)}>{postcode}</CaptionedCell>;
}

function formatCompany({ state, assignedCompanyName, offerCount }) {
  if (state === 'offered') {
    return `Offered to ${offerCount} ${offerCount === 1 ? 'company' : 'companies'}`;
  }
  return assignedCompanyName ?? '–';
}

export function CustomerRequestList() {
  return (
    <ListPage
      sort={{ field: 'state', order: 'DESC' }}
      searchLabel="Consumer, postcode or company"
      filters={FILTERS}
      createLabel="New request"
      emptyMessage="No requests yet. They arrive from your website, or you enter them here."
    >
      <DataTable.Col source="state">
        <StateField source="state" choices={REQUEST_STATE_CHOICES} />
      </DataTable.Col>
      <DataTable.Col source="consumerContact.name" label="Consumer">
        <TextField source="consumerContact.name" sx={{ fontWeight: 600 }} />
        <TextField
          source="description"
          component="div"
          color="text.secondary"
          noWrap
          sx={{ maxWidth: 340 }}
        />
      </DataTable.Col>
      <DataTable.Col source="postcode" render={renderLocation} />
      <DataTable.Col source="assignedCompanyName" label="Company" render={formatCompany} />
      <DataTable.Col source="createdAt" label="Received" field={TimestampField} />
    </ListPage>
  );
}
