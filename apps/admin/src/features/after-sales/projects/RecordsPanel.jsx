import { DataTable } from 'react-admin';
import { CalendarDateField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { ConsumerField, SerialField } from '../warranties/WarrantyFields';
import { RecordWarrantyField } from './RecordWarrantyField';

/** The installation records whose filter `target` is the ID of the record in context. */
export function RecordsPanel({ title, target, emptyMessage }) {
  return (
    <Panel title={title}>
      <RelatedTable
        reference="installation-records"
        target={target}
        sort={{ field: 'installDate', order: 'DESC' }}
        rowClick="show"
        emptyMessage={emptyMessage}
      >
        <DataTable.Col source="installDate" label="Installed" field={CalendarDateField} />
        <DataTable.Col source="serial" label="Serial number" field={SerialField} />
        {target !== 'projectId' && (
          <DataTable.Col source="consumerName" label="Consumer" field={ConsumerField} />
        )}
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
