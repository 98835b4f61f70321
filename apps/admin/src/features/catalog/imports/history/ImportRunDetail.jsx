import { Alert, LinearProgress } from '@mui/material';
import { FunctionField, SelectField, TextField } from 'react-admin';
import { TimestampField } from '../../../../components/DateFields';
import { DetailPage } from '../../../../components/DetailPage';
import { FieldGrid } from '../../../../components/FieldGrid';
import { Panel } from '../../../../components/Panel';
import { IMPORT_KINDS } from '../importKinds';
import { ImportResult } from '../ImportResult';
import { ImportTabs } from '../ImportTabs';
import { formatCaller } from './runFormats';

function RunResult({ run }) {
  if (run.failureMessage) {
    return <Alert severity="error">The import failed. {run.failureMessage}</Alert>;
  }
  // The list's record, which shows first, has no errors.
  return run.errors ? <ImportResult result={run} /> : <LinearProgress />;
}

export function ImportRunDetail() {
  return (
    <>
      <ImportTabs value="history" />
      <DetailPage>
        {(run) => (
          <>
            <Panel title="Import">
              <FieldGrid>
                <SelectField source="kind" label="Content" choices={IMPORT_KINDS} />
                <TimestampField source="startedAt" label="Started" />
                <FunctionField label="By" render={formatCaller} />
                <TextField source="mappingName" label="Mapping" emptyText="–" />
              </FieldGrid>
            </Panel>
            <Panel title="Result">
              <RunResult run={run} />
            </Panel>
          </>
        )}
      </DetailPage>
    </>
  );
}
