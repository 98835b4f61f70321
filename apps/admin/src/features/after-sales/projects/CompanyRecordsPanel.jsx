import { DataTable } from 'react-admin';
import { CalendarDateField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { ConsumerField, SerialField } from '../warranties/WarrantyFields';
import { RecordWarrantyField } from './RecordWarrantyField';

export function CompanyRecordsPanel() {
  return (
    <Panel title="Installation records">
      <RelatedTable
        reference="installation-records"
        target="companyId"
        sort={{ field: 'installDate', order: 'DESC' }}
        rowClick="show"
        emptyMessage="This company has no installation records."
      >
        <DataTable.Col source="installDate" label="Installed" field={CalendarDateField} />
        <DataTable.Col source="serial" label="Serial number" field={SerialField} />
        <DataTable.Col source="consumerName" label="Consumer" field={ConsumerField} />
        <DataTable.Col
          source="isExtended"
          label="Warranty"
          field={RecordWarrantyField}
          disableSort
        />
      </RelatedTable>
    </Panel>
  );
}
