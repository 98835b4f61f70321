import { DataTable } from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { ReopenRequestButton } from './ReopenRequestButton';

export function CompanyRequestsPanel() {
  return (
    <Panel title="Accepted customer requests">
      <RelatedTable
        reference="customer-requests"
        target="assignedCompanyId"
        sort={{ field: 'createdAt', order: 'DESC' }}
        rowClick="show"
        emptyMessage="This company holds no customer request."
      >
        <DataTable.Col source="consumerContact.name" label="Consumer" />
        <DataTable.Col source="postcode" />
        <DataTable.Col source="createdAt" label="Received" field={TimestampField} />
        <DataTable.Col source="acceptedAt" label="Accepted" field={TimestampField} disableSort />
        <DataTable.Col align="right">
          <ReopenRequestButton />
        </DataTable.Col>
      </RelatedTable>
    </Panel>
  );
}
