import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { DataTable, LinkBase } from 'react-admin';
import { LocalTable } from '../../../components/LocalTable';
import { Panel } from '../../../components/Panel';
import { formatCount, formatNumber } from '../../../formatters';
import { tones } from '../../../theme';

const COUNTS = [
  { field: 'createdCount', label: 'New', tone: 'success' },
  { field: 'updatedCount', label: 'Changed', tone: 'primary' },
  { field: 'unchangedCount', label: 'Unchanged', tone: 'neutral' },
  { field: 'errorCount', label: 'Rows with errors', tone: 'danger' },
];

function CountTile({ label, tone, count }) {
  return (
    <Box
      role="group"
      aria-label={label}
      sx={{ ...tones[count > 0 ? tone : 'neutral'], flex: 1, px: 2, py: 1.5, borderRadius: '12px' }}
    >
      <Typography variant="h5" component="p">
        {formatNumber(count)}
      </Typography>
      <Typography variant="body2" component="div">
        {label}
      </Typography>
    </Box>
  );
}

function RowErrors({ result: { isDryRun, errorCount, errors } }) {
  return (
    <>
      <Alert severity="warning">
        {isDryRun
          ? 'The import will skip the rows below. Correct the file and choose it again, or import the other rows now.'
          : 'The import skipped the rows below. Correct them and import the file again.'}
        {errorCount > errors.length && ` Only the first ${formatNumber(errors.length)} are listed.`}
      </Alert>
      <LocalTable rows={errors.map((error, index) => ({ ...error, id: index }))}>
        <DataTable.Col source="lineNumber" label="Line" disableSort />
        <DataTable.Col label="Column" render={({ column }) => column ?? 'Whole row'} />
        <DataTable.Col
          source="message"
          label="Problem"
          sx={{ overflowWrap: 'anywhere' }}
          disableSort
        />
      </LocalTable>
    </>
  );
}

function describeResult(isDryRun, changeCount) {
  if (!isDryRun) {
    return 'The changes are saved, and the app shows them now.';
  }
  return changeCount > 0 ? 'Nothing has been saved yet.' : 'This file would change nothing.';
}

export function ImportResultPanel({ kind, result, onConfirm }) {
  const { isDryRun, ignoredColumns } = result;
  const changeCount = result.createdCount + result.updatedCount;
  const action = isDryRun ? (
    changeCount > 0 && (
      <Button variant="contained" onClick={onConfirm}>
        Import {formatCount(changeCount, kind.noun)}
      </Button>
    )
  ) : (
    <Button variant="outlined" component={LinkBase} to={`/${kind.id}`}>
      Show {kind.name.toLowerCase()}
    </Button>
  );

  return (
    <Panel title={isDryRun ? 'Preview' : 'Import finished'} actions={action}>
      <Stack spacing={2}>
        <Typography color="text.secondary">{describeResult(isDryRun, changeCount)}</Typography>
        <Stack direction="row" spacing={1.5}>
          {COUNTS.map(({ field, ...tileProps }) => (
            <CountTile key={field} count={result[field]} {...tileProps} />
          ))}
        </Stack>
        {ignoredColumns.length > 0 && (
          <Alert severity="info">Unknown columns are ignored: {ignoredColumns.join(', ')}</Alert>
        )}
        {result.errorCount > 0 && <RowErrors result={result} />}
      </Stack>
    </Panel>
  );
}
