import {
  Button,
  MenuItem,
  Select,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  TextField,
} from '@mui/material';
import { useState } from 'react';
import { formatCount } from '../../../../formatters';
import { getField, SPEC_PREFIX } from '../importKinds';
import { assignField } from './mappingDrafts';
import { findExample, listColumnValues } from './sampleValues';
import { SINGLE_LINE_STYLE, TABLE_FRAME_STYLE } from './tableStyles';
import { ValueMapDialog } from './ValueMapDialog';

const LABELED_FIELD_PATTERN = /^(category$|series$|finish$|spec:)/;

function FieldSelect({ kind, column: { header, field }, disabled, onChange }) {
  const specFieldId = field?.startsWith(SPEC_PREFIX) ? field : SPEC_PREFIX + header;
  return (
    <Select
      size="small"
      fullWidth
      displayEmpty
      value={field ?? ''}
      disabled={disabled}
      onChange={({ target }) => onChange(target.value ? getField(kind, target.value) : null)}
      inputProps={{ 'aria-label': `Field for ${header}` }}
      sx={{ color: field ? 'text.primary' : 'text.secondary' }}
    >
      <MenuItem value="">Not imported</MenuItem>
      {kind.fields.map(({ id, name }) => (
        <MenuItem key={id} value={id}>
          {name}
        </MenuItem>
      ))}
      {kind.hasSpecs && <MenuItem value={specFieldId}>Specification</MenuItem>}
    </Select>
  );
}

function ColumnOption({ kind, column, listValues, disabled, onChange }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { header, field, title, valueMap } = column;

  if (getField(kind, field).isFile && field !== 'image') {
    return (
      <TextField
        placeholder="Title in the app"
        margin="none"
        value={title ?? ''}
        disabled={disabled}
        onChange={({ target }) => onChange({ title: target.value })}
        slotProps={{ htmlInput: { 'aria-label': `Title for ${header}` } }}
      />
    );
  }
  if (!LABELED_FIELD_PATTERN.test(field)) {
    return null;
  }
  const valueCount = Object.keys(valueMap ?? {}).length;
  return (
    <>
      <Button size="small" disabled={disabled} onClick={() => setIsDialogOpen(true)}>
        {valueCount > 0 ? `${formatCount(valueCount, 'value')} replaced` : 'Replace values'}
      </Button>
      {isDialogOpen && (
        <ValueMapDialog
          column={column}
          values={listValues()}
          onApply={(newValueMap) => onChange({ valueMap: newValueMap })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function ColumnTable({ kind, rows, columns, disabled, onChange }) {
  function renderColumn(column, index) {
    const controlProps = { kind, column, disabled };
    return (
      <TableRow key={index}>
        <TableCell component="th" scope="row" sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}>
          {column.header}
        </TableCell>
        <TableCell sx={{ ...SINGLE_LINE_STYLE, color: 'text.secondary' }}>
          {findExample(rows, index) ?? '–'}
        </TableCell>
        <TableCell sx={{ py: 0.5 }}>
          <FieldSelect
            {...controlProps}
            onChange={(field) => onChange(assignField(columns, index, field))}
          />
        </TableCell>
        <TableCell sx={{ py: 0.5 }}>
          {column.field && (
            <ColumnOption
              {...controlProps}
              listValues={() => listColumnValues(rows, index, column.field)}
              onChange={(changes) => onChange(columns.with(index, { ...column, ...changes }))}
            />
          )}
        </TableCell>
      </TableRow>
    );
  }

  return (
    <TableContainer sx={{ ...TABLE_FRAME_STYLE, maxHeight: 460 }}>
      <Table stickyHeader aria-label="Columns of the file" sx={{ tableLayout: 'fixed' }}>
        <TableHead>
          <TableRow>
            <TableCell>Column</TableCell>
            <TableCell>Example</TableCell>
            <TableCell width={230}>Field</TableCell>
            <TableCell>Options</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {columns.map((column, index) => (column.header ? renderColumn(column, index) : null))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
