import { DataTable, SelectInput } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DownloadButton } from '../../../components/DownloadButton';
import { ListPage } from '../../../components/ListPage';
import { WARRANTY_STATE_CHOICES } from './choices';
import { ConsumerField, ExtraYearsField, SerialField, WarrantyStateField } from './WarrantyFields';

const FILTERS = [
  <SelectInput
    key="state"
    source="state"
    choices={WARRANTY_STATE_CHOICES}
    emptyText="All"
    alwaysOn
  />,
];

export function WarrantyList() {
  return (
    <ListPage
      sort={{ field: 'grantedAt', order: 'DESC' }}
      searchLabel="Serial, consumer or e-mail"
      filters={FILTERS}
      actions={<DownloadButton path="/warranty-extensions/export" fileName="warranty-extensions" />}
      emptyMessage="No company has extended a warranty yet."
      // Keeps the name of a consumer out of the browser's history.
      disableSyncWithLocation
    >
      <DataTable.Col source="serial" label="Serial number" field={SerialField} />
      <DataTable.Col source="consumerName" label="Consumer" field={ConsumerField} />
      <DataTable.Col source="companyName" label="Company" field={CompanyLinkField} />
      <DataTable.Col source="installDate" label="Installed" field={CalendarDateField} />
      <DataTable.Col source="grantedAt" label="Granted" field={TimestampField} />
      <DataTable.Col label="Extension" field={ExtraYearsField} source="extraYears" disableSort />
      <DataTable.Col source="state" field={WarrantyStateField} disableSort />
    </ListPage>
  );
}
