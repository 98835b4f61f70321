import { DataTable } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { TimestampField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { ConsumerField } from '../warranties/WarrantyFields';

export function ProjectList() {
  return (
    <ListPage
      sort={{ field: 'updatedAt', order: 'DESC' }}
      searchLabel="Consumer, address, company"
      emptyMessage="No installer has started a project yet."
      // Keeps the name of a consumer out of the browser's history.
      disableSyncWithLocation
    >
      <DataTable.Col source="consumerName" label="Consumer" field={ConsumerField} />
      <DataTable.Col source="address" label="Address" disableSort />
      <DataTable.Col source="companyName" label="Company" field={CompanyLinkField} />
      <DataTable.NumberCol source="recordCount" label="Products" disableSort />
      <DataTable.Col source="updatedAt" label="Last change" field={TimestampField} />
    </ListPage>
  );
}
