import { DataTable, SelectField } from 'react-admin';
import { CaptionedCell } from '../../../../components/CaptionedCell';
import { TimestampField } from '../../../../components/DateFields';
import { ListPage } from '../../../../components/ListPage';
import { StateField } from '../../../../components/StateField';
import { formatNumber } from '../../../../formatters';
import { IMPORT_KINDS } from '../importKinds';
import { ImportTabs } from '../ImportTabs';
import { formatCaller } from './runFormats';

const COUNT_LABELS = { createdCount: 'New', updatedCount: 'Changed', errorCount: 'Errors' };
const OUTCOME_CHOICES = [
  { id: 'imported', name: 'Imported', tone: 'success' },
  { id: 'partial', name: 'Rows skipped', tone: 'warning' },
  { id: 'failed', name: 'Failed', tone: 'danger' },
];

function getOutcome({ failureMessage, errorCount }) {
  if (failureMessage) {
    return 'failed';
  }
  return errorCount > 0 ? 'partial' : 'imported';
}

function renderOutcome(run) {
  return (
    <StateField source="outcome" record={{ outcome: getOutcome(run) }} choices={OUTCOME_CHOICES} />
  );
}

function renderFile({ fileName }) {
  const caption = <SelectField source="kind" choices={IMPORT_KINDS} variant="inherit" />;
  return <CaptionedCell caption={caption}>{fileName}</CaptionedCell>;
}

export function ImportRunList() {
  return (
    <>
      <ImportTabs value="history" />
      <ListPage
        sort={{ field: 'startedAt', order: 'DESC' }}
        searchLabel="File, person or key"
        emptyMessage="Nothing was imported in the last 12 months."
      >
        <DataTable.Col source="startedAt" label="Started">
          <TimestampField source="startedAt" sx={{ whiteSpace: 'normal' }} />
        </DataTable.Col>
        <DataTable.Col
          label="File"
          render={renderFile}
          sx={{ minWidth: 170, overflowWrap: 'anywhere' }}
        />
        <DataTable.Col label="By" render={formatCaller} />
        {Object.entries(COUNT_LABELS).map(([source, label]) => (
          <DataTable.Col
            key={source}
            label={label}
            align="right"
            render={(run) => formatNumber(run[source])}
          />
        ))}
        <DataTable.Col label="Result" render={renderOutcome} />
      </ListPage>
    </>
  );
}
