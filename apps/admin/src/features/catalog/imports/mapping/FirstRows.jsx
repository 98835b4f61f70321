import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { httpClient } from '../../../../api/httpClient';
import { QueryResult } from '../../../../components/QueryResult';
import { formatCount } from '../../../../formatters';
import { getField } from '../importKinds';
import { getMappingFields } from './mappingDrafts';
import { SINGLE_LINE_STYLE, TABLE_FRAME_STYLE } from './tableStyles';

const ROW_COUNT = 5;
const TITLE = 'First rows, as they will be stored';

function formatValues(values, { isFile }) {
  if (values.length === 0) {
    return '–';
  }
  return isFile ? formatCount(values.length, 'file') : values[0];
}

function PreviewRow({ fields, row: { lineNumber, values, error } }) {
  return (
    <TableRow>
      <TableCell sx={{ color: 'text.secondary' }}>{lineNumber}</TableCell>
      {error ? (
        <TableCell colSpan={fields.length} sx={{ color: 'error.main' }}>
          Skipped: {error.message}
        </TableCell>
      ) : (
        fields.map((field) => (
          <TableCell key={field.id} title={values[field.id].join('\n')} sx={SINGLE_LINE_STYLE}>
            {formatValues(values[field.id], field)}
          </TableCell>
        ))
      )}
    </TableRow>
  );
}

function PreviewTable({ kind, rows }) {
  if (rows.length === 0) {
    return <Typography color="text.secondary">The file has no rows below its header.</Typography>;
  }
  const fieldIds = new Set([...kind.fields.map(({ id }) => id), ...Object.keys(rows[0].values)]);
  const fields = [...fieldIds].filter((id) => rows[0].values[id]).map((id) => getField(kind, id));

  return (
    <TableContainer sx={TABLE_FRAME_STYLE} tabIndex={0}>
      <Table aria-label={TITLE}>
        <TableHead>
          <TableRow>
            <TableCell>Line</TableCell>
            {fields.map(({ id, name }) => (
              <TableCell key={id}>{name}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <PreviewRow key={row.lineNumber} fields={fields} row={row} />
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}

/** The server parses the rows, so that the preview cannot differ from the import. */
export function FirstRows({ kind, sample, draft }) {
  const body = {
    ...getMappingFields(draft),
    headers: sample.columns.map(({ header }) => header),
    rows: sample.rows.slice(0, ROW_COUNT),
  };
  const query = useQuery({
    queryKey: ['/import-row-previews', body],
    queryFn: () => httpClient.post('/import-row-previews', body),
    placeholderData: keepPreviousData,
  });

  return (
    <div>
      <Typography component="h3" sx={{ mb: 1, fontWeight: 600 }}>
        {TITLE}
      </Typography>
      <QueryResult query={query}>
        {({ rows }) => <PreviewTable kind={kind} rows={rows} />}
      </QueryResult>
    </div>
  );
}
