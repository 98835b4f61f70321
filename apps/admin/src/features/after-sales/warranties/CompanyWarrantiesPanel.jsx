import { DataTable } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { ConsumerField, SerialField, WarrantyStateField } from './WarrantyFields';

export function CompanyWarrantiesPanel() {
  return (
    <Panel title="Warranty extensions">
      <RelatedTable
        reference="warranty-extensions"
        target="companyId"
        sort={{ field: 'grantedAt', order: 'DESC' }}
        rowClick="show"
        emptyMessage="This company has not extended a warranty yet."
      >
        <DataTable.Col source="grantedAt" label="Granted" field={TimestampField} />
        <DataTable.Col source="serial" label="Serial number" field={SerialField} />
        <DataTable.Col source="consumerName" label="Consumer" field={ConsumerField} />
        <DataTable.Col source="state" field={WarrantyStateField} disableSort />
      </RelatedTable>
    </Panel>
  );
}
