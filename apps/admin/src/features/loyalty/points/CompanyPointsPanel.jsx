import { Box } from '@mui/material';
import {
  DataTable,
  NumberField,
  RecordContextProvider,
  required,
  SelectInput,
  TextField,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { TimestampField } from '../../../components/DateFields';
import { FieldGrid } from '../../../components/FieldGrid';
import { IntegerInput } from '../../../components/IntegerInput';
import { Panel } from '../../../components/Panel';
import { QueryResult } from '../../../components/QueryResult';
import { RelatedTable } from '../../../components/RelatedTable';
import { StateField } from '../../../components/StateField';
import { STATUS_CHOICES, StatusField } from '../../../components/StatusField';
import { useApiQuery } from '../../../hooks/useApi';

const SOURCE_CHOICES = [
  { id: 'scan', name: 'Scan', tone: 'success' },
  { id: 'quiz', name: 'Quiz', tone: 'success' },
  { id: 'survey', name: 'Survey', tone: 'success' },
  { id: 'event', name: 'Training', tone: 'success' },
  { id: 'redemption', name: 'Redemption', tone: 'neutral' },
  { id: 'refund', name: 'Refund', tone: 'neutral' },
  { id: 'adjustment', name: 'Adjustment', tone: 'warning' },
];

function AdjustPointsButton({ companyPath }) {
  return (
    <ActionButton
      label="Adjust points"
      title="Adjust points"
      message="The owners are notified. A deduction does not lower this year’s status."
      successMessage="Points adjusted"
      onSubmit={(values) => httpClient.post(`${companyPath}/points-adjustments`, values)}
    >
      <IntegerInput
        source="delta"
        label="Points to add"
        helperText="A negative number deducts points."
        validate={required()}
      />
      <TextInput
        source="reason"
        label="Reason"
        helperText="The company sees this in its points history."
        validate={required()}
      />
    </ActionButton>
  );
}

function CorrectStatusButton({ companyPath }) {
  return (
    <ActionButton
      label="Correct status"
      title="Correct status"
      message="Replaces the status that the company holds until 31 December, for example after points were credited by mistake. Its users are notified."
      successMessage="Status corrected"
      onSubmit={(values) => httpClient.post(`${companyPath}/status-corrections`, values)}
    >
      <SelectInput
        source="status"
        label="New status"
        choices={STATUS_CHOICES}
        validate={required()}
      />
    </ActionButton>
  );
}

/** The balance, status and points history of the company in the record context. */
export function CompanyPointsPanel() {
  const companyPath = `/companies/${useRecordContext().id}`;
  const statusQuery = useApiQuery(`${companyPath}/level`);
  const actions = (
    <>
      <CorrectStatusButton companyPath={companyPath} />
      <AdjustPointsButton companyPath={companyPath} />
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
