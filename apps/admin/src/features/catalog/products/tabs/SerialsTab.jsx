import { CreateButton, DataTable } from 'react-admin';
import { CalendarDateField } from '../../../../components/DateFields';
import { RelatedTable } from '../../../../components/RelatedTable';

export function SerialsTab({ product: { materialNumber } }) {
  return (
    <>
      <div>
        <CreateButton
          resource="serials"
          label="New serial number"
          variant="outlined"
          state={{ record: { materialNumber } }}
        />
      </div>
      <RelatedTable
        reference="serials"
        target="materialNumber"
        sort={{ field: 'serial', order: 'ASC' }}
        emptyMessage="This product has no serial numbers yet."
        rowClick="edit"
      >
        <DataTable.Col source="serial" label="Serial number" />
        <DataTable.Col source="productionDate" field={CalendarDateField} />
      </RelatedTable>
    </>
  );
}
