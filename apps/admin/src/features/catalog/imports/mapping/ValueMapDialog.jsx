import {
  Button,
  Checkbox,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  TextField,
} from '@mui/material';
import { useState } from 'react';
import { LabelFileInput } from './LabelFileInput';

const VISIBLE_VALUE_COUNT = 20;

/** `label` is undefined for a value that stays, and null for one that is left empty. */
function ValueRow({ value, label, onChange }) {
  const isRemoved = label === null || label === '';
  return (
    <TableRow>
      <TableCell component="th" scope="row" sx={{ overflowWrap: 'anywhere' }}>
        {value}
      </TableCell>
      <TableCell sx={{ py: 0.5 }}>
        <TextField
          margin="none"
          placeholder={isRemoved ? '' : 'Unchanged'}
          value={label ?? ''}
          disabled={isRemoved}
          onChange={({ target }) => onChange(target.value || undefined)}
          slotProps={{ htmlInput: { 'aria-label': `Store ${value} as` } }}
        />
      </TableCell>
      <TableCell sx={{ py: 0 }}>
        <Checkbox
          checked={isRemoved}
          onChange={({ target }) => onChange(target.checked ? null : undefined)}
          slotProps={{ input: { 'aria-label': `Leave ${value} empty` } }}
        />
      </TableCell>
    </TableRow>
  );
}

/** A value that is not among `values`, the file's first rows, gets a row by being typed. */
function listVisibleValues(values, searchText) {
  const matches = values.filter((value) => value.toLowerCase().includes(searchText.toLowerCase()));
  return [...new Set([...new Set(matches)].slice(0, VISIBLE_VALUE_COUNT).concat(searchText || []))];
}

export function ValueMapDialog({ column, values, onApply, onClose }) {
  const [labels, setLabels] = useState(() => new Map(Object.entries(column.valueMap ?? {})));
  const [searchText, setSearchText] = useState('');

  function addLabels(entries) {
    setLabels((previousLabels) => new Map([...previousLabels, ...entries]));
  }

  function applyLabels() {
    onApply(Object.fromEntries([...labels].filter(([, label]) => label !== undefined)));
    onClose();
  }

  return (
    <Dialog open fullWidth maxWidth="md">
      <DialogTitle>Replace values of {column.header}</DialogTitle>
      <DialogContent>
        <Stack spacing={2.5}>
          <LabelFileInput values={values} onFill={addLabels} />
          <TextField
            label="Find or add a value"
            helperText="The most frequent values come first."
            value={searchText}
            onChange={({ target }) => setSearchText(target.value)}
          />
          <Table aria-label="Values">
            <TableHead>
              <TableRow>
                <TableCell>In the file</TableCell>
                <TableCell>Stored as</TableCell>
                <TableCell>Leave empty</TableCell>
              </TableRow>
            </TableHead>
            <TableBody>
              {listVisibleValues([...values, ...labels.keys()], searchText.trim()).map((value) => (
                <ValueRow
                  key={value}
                  value={value}
                  label={labels.get(value)}
                  onChange={(label) => addLabels([[value, label]])}
                />
              ))}
            </TableBody>
          </Table>
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button
          disabled={labels.size === 0}
          onClick={() => setLabels(new Map())}
          sx={{ mr: 'auto' }}
        >
          Clear all
        </Button>
        <Button onClick={onClose}>Back</Button>
        <Button variant="contained" onClick={applyLabels}>
          Apply
        </Button>
      </DialogActions>
    </Dialog>
  );
}
