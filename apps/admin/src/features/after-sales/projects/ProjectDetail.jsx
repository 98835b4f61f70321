import { TextField } from 'react-admin';
import { CompanyLinkField } from '../../../components/CompanyLinkField';
import { TimestampField } from '../../../components/DateFields';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { ConsumerPanel } from './ConsumerPanel';
import { RecordsPanel } from './RecordsPanel';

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
          <RecordsPanel
            title="Products"
            target="projectId"
            emptyMessage="This project has no products yet."
          />
        </>
      )}
    </DetailPage>
  );
}
