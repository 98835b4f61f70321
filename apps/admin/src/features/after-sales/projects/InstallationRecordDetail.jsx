import { FunctionField, Link, TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { CalendarDateField, TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { ProductNameField } from '../warranties/WarrantyFields';
import { ConsumerPanel } from './ConsumerPanel';
import { RecordWarrantyField } from './RecordWarrantyField';

function renderProjectLink({ projectId }) {
  return <Link to={`/projects/${projectId}/show`}>Open project</Link>;
}

function renderWarrantyLink({ warrantyId }) {
  return <Link to={`/warranty-extensions/${warrantyId}/show`}>Open extension</Link>;
}

function InstallationPanel({ record }) {
  return (
    <Panel title="Installation" actions={<RecordWarrantyField />}>
      <FieldGrid>
        <ProductNameField label="Product" />
        <TextField source="product.materialNumber" label="Material number" />
        <TextField source="serial" label="Serial number" emptyText="None" />
        <CalendarDateField source="installDate" label="Installed" />
        <CompanyLinkField label="Company" />
        <TextField source="userName" label="Recorded by" emptyText="Erased user" />
        <TimestampField source="createdAt" label="Received" />
        <FunctionField label="Project" render={renderProjectLink} />
        {record.warrantyId && <FunctionField label="Warranty" render={renderWarrantyLink} />}
      </FieldGrid>
    </Panel>
  );
}

export function InstallationRecordDetail() {
  return (
    <DetailPage>
      {(record) => (
        <>
          <InstallationPanel record={record} />
          <ConsumerPanel projectId={record.projectId} />
        </>
      )}
    </DetailPage>
  );
}
