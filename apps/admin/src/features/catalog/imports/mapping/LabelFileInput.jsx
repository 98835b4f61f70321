import { Alert, MenuItem, Stack, TextField } from '@mui/material';
import { useState } from 'react';
import { formatCount } from '../../../../formatters';
import { SpreadsheetPicker } from '../SpreadsheetPicker';
import { useSpreadsheetUpload } from '../useSpreadsheetUpload';

const LABEL_HEADER_PATTERN = /name|label|title|titel|text|description|bezeichnung/i;

/** The ID column is the one that holds most of `values`. */
function suggestIndexes({ columns, rows }, values) {
  const matchCounts = columns.map((column, index) => {
    const cells = new Set(rows.map((row) => row.cells[index]?.trim()));
    return values.filter((value) => cells.has(value)).length;
  });
  const idIndex = matchCounts.indexOf(Math.max(...matchCounts));
  const labelIndex = columns.findIndex(
    ({ header }, index) => index !== idIndex && LABEL_HEADER_PATTERN.test(header),
  );
  return { idIndex, labelIndex: labelIndex < 0 ? (idIndex + 1) % columns.length : labelIndex };
}

/** Of several rows for one ID, such as one per language, the first counts. */
function readLabels(rows, { idIndex, labelIndex }) {
  const labels = new Map();
  for (const { cells } of rows) {
    const id = cells[idIndex]?.trim();
    if (id && !labels.has(id)) {
      labels.set(id, cells[labelIndex]?.trim() || null);
    }
  }
  return labels;
}

/** Reads IDs and labels from a second file. Calls `onFill(entries)` after each change. */
export function LabelFileInput({ values, onFill }) {
  const upload = useSpreadsheetUpload('/import-file-previews');
  const [selection, setSelection] = useState({ ids: [] });
  const { data: sample } = upload;

  function selectColumns({ rows }, indexes) {
    const labels = readLabels(rows, indexes);
    // An undefined label removes an entry of the previous selection.
    onFill([...selection.ids.map((id) => [id, undefined]), ...labels]);
    setSelection({ ...indexes, ids: [...labels.keys()] });
  }

  function readFile(source) {
    upload.mutate(source, {
      onSuccess: (newSample) => selectColumns(newSample, suggestIndexes(newSample, values)),
    });
  }

  function renderSelect(label, indexName) {
    return (
      <TextField
        select
        label={label}
        value={selection[indexName] ?? ''}
        onChange={({ target }) =>
          selectColumns(sample, { ...selection, [indexName]: target.value })
        }
      >
        {sample.columns.map(({ header }, index) => (
          <MenuItem key={index} value={index}>
            {header}
          </MenuItem>
        ))}
      </TextField>
    );
  }

  return (
    <>
      <SpreadsheetPicker
        title="Fill the labels from a second file"
        hint="CSV or XLSX, with a column of IDs and a column of labels."
        upload={upload}
        disabled={upload.isPending}
        onChange={readFile}
      />
      {sample && (
        <Stack direction="row" spacing={2}>
          {renderSelect('ID column', 'idIndex')}
          {renderSelect('Label column', 'labelIndex')}
        </Stack>
      )}
      {sample?.hasMoreRows && (
        <Alert severity="warning">
          Only the first {formatCount(sample.rows.length, 'row')} of this file are used.
        </Alert>
      )}
    </>
  );
}
