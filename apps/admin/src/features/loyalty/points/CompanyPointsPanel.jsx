import { Box } from '@mui/material';
import {
  DataTable,
  NumberField,
  RecordContextProvider,
  TextField,
  useRecordContext,
} from 'react-admin';
import { TimestampField } from '../../../components/DateFields';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { QueryResult } from '../../../components/QueryResult';
import { RelatedTable } from '../../../components/RelatedTable';
import { StateField } from '../../../components/StateField';
import { StatusField } from '../../../components/StatusField';
import { useApiQuery } from '../../../hooks/useApi';
import { AdjustPointsButton, CorrectStatusButton } from './PointsButtons';
import { SOURCE_CHOICES } from './sourceChoices';

/** The balance, status and points history of the company in the record context. */
export function CompanyPointsPanel() {
  const companyPath = `/companies/${useRecordContext().id}`;
  const statusQuery = useApiQuery(`${companyPath}/level`);
  const actions = statusQuery.data && (
    <>
      <CorrectStatusButton companyPath={companyPath} statusSummary={statusQuery.data} />
      <AdjustPointsButton companyPath={companyPath} statusSummary={statusQuery.data} />
    </>
  );

  return (
    <Panel title="Points" actions={actions}>
      <Box sx={{ mb: 2 }}>
        <QueryResult query={statusQuery}>
          {(statusSummary) => (
            <RecordContextProvider value={statusSummary}>
              <FieldGrid>
                <NumberField source="points" label="Balance" />
                <StatusField source="status" label={`Status in ${statusSummary.statusYear}`} />
                <StatusField
                  source="nextYearStatus"
                  label={`Projected for ${statusSummary.statusYear + 1}`}
                />
              </FieldGrid>
            </RecordContextProvider>
          )}
        </QueryResult>
      </Box>
      <RelatedTable
        reference="points-entries"
        target="companyId"
        sort={{ field: 'at', order: 'DESC' }}
        emptyMessage="This company has not earned any points yet."
      >
        <DataTable.Col source="at" label="Time" field={TimestampField} />
        <DataTable.Col label="Source">
          <StateField source="source" choices={SOURCE_CHOICES} />
        </DataTable.Col>
        <DataTable.Col label="For">
          <TextField source="description" emptyText="–" />
        </DataTable.Col>
        <DataTable.Col label="User">
          <TextField source="userName" emptyText="–" />
        </DataTable.Col>
        <DataTable.NumberCol
          source="delta"
          label="Points"
          options={{ signDisplay: 'always' }}
          disableSort
        />
      </RelatedTable>
    </Panel>
  );
}
