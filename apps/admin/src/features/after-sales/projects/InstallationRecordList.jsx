import { DataTable } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField } from '../../../components/DateFields';
import { ListPage } from '../../../components/ListPage';
import { ConsumerField, SerialField } from '../warranties/WarrantyFields';
import { RecordWarrantyField } from './RecordWarrantyField';

export function InstallationRecordList() {
  return (
    <ListPage
      sort={{ field: 'installDate', order: 'DESC' }}
      searchLabel="Serial, consumer, company"
      emptyMessage="No installer has recorded an installation yet."
      // Keeps the name of a consumer out of the browser's history.
      disableSyncWithLocation
    >
      <DataTable.Col source="installDate" label="Installed" field={CalendarDateField} />
      <DataTable.Col source="serial" label="Serial number" field={SerialField} />
      <DataTable.Col source="consumerName" label="Consumer" field={ConsumerField} />
      <DataTable.Col source="companyName" label="Company" field={CompanyLinkField} />
      <DataTable.Col source="isExtended" label="Warranty" field={RecordWarrantyField} disableSort />
    </ListPage>
  );
}
