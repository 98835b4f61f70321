import { Alert, Box, Stack, Typography } from '@mui/material';
import { DataTable } from 'react-admin';
import { DownloadButton } from '../../../components/DownloadButton';
import { LocalTable } from '../../../components/LocalTable';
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

function RowErrors({ result: { id, isDryRun, errorCount, errors } }) {
  const downloadButton = (
    <DownloadButton
      label="Download errors"
      path={`/import-runs/${id}/errors`}
      fileName="import-errors"
    />
  );
  return (
    <>
      <Alert severity="warning" action={downloadButton}>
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

/** The counts, notes and row errors of an import or its dry run. */
export function ImportResult({ result }) {
  const { drawingProductCount, ignoredColumns, warnings } = result;
  return (
    <Stack spacing={2}>
      <Stack direction="row" spacing={1.5}>
        {COUNTS.map(({ field, ...tileProps }) => (
          <CountTile key={field} count={result[field]} {...tileProps} />
        ))}
      </Stack>
      {drawingProductCount > 0 && (
        <Alert severity="info">
          New exploded drawings for {formatCount(drawingProductCount, 'product')}
        </Alert>
      )}
      {ignoredColumns.length > 0 && (
        <Alert severity="info">Unknown columns are ignored: {ignoredColumns.join(', ')}</Alert>
      )}
      {warnings.map((warning) => (
        <Alert key={warning} severity="warning">
          {warning}
        </Alert>
      ))}
      {result.errorCount > 0 && <RowErrors result={result} />}
    </Stack>
  );
}
