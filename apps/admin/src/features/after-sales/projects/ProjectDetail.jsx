import { DataTable, TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { RelatedTable } from '../../../components/RelatedTable';
import { SerialField } from '../warranties/WarrantyFields';
import { ConsumerPanel } from './ConsumerPanel';
import { RecordWarrantyField } from './RecordWarrantyField';

export function ProjectDetail() {
  return (
    <DetailPage>
      {(project) => (
        <>
          <ConsumerPanel projectId={project.id} />
          <Panel title="Installer">
            <FieldGrid>
              <CompanyLinkField label="Company" />
              <TextField source="userName" label="Started by" emptyText="Erased user" />
              <TimestampField source="createdAt" label="Received" />
            </FieldGrid>
          </Panel>
          <Panel title="Products">
            <RelatedTable
              reference="installation-records"
              target="projectId"
              sort={{ field: 'installDate', order: 'DESC' }}
              rowClick="show"
              emptyMessage="This project has no products yet."
            >
              <DataTable.Col source="serial" label="Serial number" field={SerialField} />
              <DataTable.Col source="installDate" label="Installed" field={CalendarDateField} />
              <DataTable.Col source="isExtended" label="Warranty" field={RecordWarrantyField} disableSort />
            </RelatedTable>
          </Panel>
        </>
      )}
    </DetailPage>
  );
}
