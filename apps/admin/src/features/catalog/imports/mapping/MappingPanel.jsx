import { Alert, Button, Stack, TextField, Typography } from '@mui/material';
import { Panel } from '../../../../components/Panel';
import { ColumnTable } from './ColumnTable';
import { FirstRows } from './FirstRows';
import { findShortenedNumber } from './sampleValues';

function PaddingHint({ sample, draft, disabled, onChange }) {
  const shortenedNumber =
    !draft.identifierLength && findShortenedNumber(sample.rows, draft.columns);
  if (!shortenedNumber) {
    return null;
  }
  const { length, example } = shortenedNumber;
  const button = (
    <Button
      size="small"
      disabled={disabled}
      onClick={() => onChange({ identifierLength: length })}
      sx={{ whiteSpace: 'nowrap' }}
    >
      Restore zeros
    </Button>
  );
  return (
    <Alert severity="warning" action={button}>
      Most numbers have {length} characters, but {example} has fewer. Should it be{' '}
      {example.padStart(length, '0')}?
    </Alert>
  );
}

function MappingSettings({ draft, saving, disabled, isComplete, onChange, onSave }) {
  const nameHint =
    draft.savedMapping?.name === draft.name.trim()
      ? 'Scripts use changes too. Enter another name to save a copy.'
      : 'Offered again for files with these headers.';

  return (
    <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap', alignItems: 'start' }}>
      <TextField
        label="Number length"
        helperText="Shorter numbers get leading zeros."
        margin="none"
        value={draft.identifierLength ?? ''}
        disabled={disabled}
        onChange={({ target: { value } }) =>
          /^\d{0,2}$/.test(value) && onChange({ identifierLength: Number(value) || null })
        }
        slotProps={{ htmlInput: { inputMode: 'numeric' } }}
        sx={{ width: 240 }}
      />
      {draft.needsSaving && (
        <>
          <TextField
            label="Mapping name"
            helperText={nameHint}
            margin="none"
            value={draft.name}
            disabled={disabled}
            onChange={({ target }) => onChange({ name: target.value })}
            sx={{ flex: 1, minWidth: 240 }}
          />
          <Button
            variant="contained"
            disabled={!isComplete || !draft.name.trim()}
            loading={saving.isPending}
            onClick={onSave}
          >
            Save mapping and check rows
          </Button>
        </>
      )}
    </Stack>
  );
}

export function MappingPanel({ kind, sample, ...editorProps }) {
  const { draft, saving, disabled, onChange } = editorProps;
  const missingNames = kind.fields
    .filter(({ id, isRequired }) => isRequired && !draft.columns.some(({ field }) => field === id))
    .map(({ name }) => name);
  const isComplete = missingNames.length === 0;

  return (
    <Panel title="Mapping">
      <Stack spacing={2.5}>
        <Typography color="text.secondary">
          {draft.savedMapping
            ? `The saved mapping “${draft.savedMapping.name}” fits this file.`
            : 'Check the field that is suggested for each column.'}
        </Typography>
        <ColumnTable
          kind={kind}
          rows={sample.rows}
          columns={draft.columns}
          disabled={disabled}
          onChange={(columns) => onChange({ columns })}
        />
        {isComplete ? (
          <FirstRows kind={kind} sample={sample} draft={draft} />
        ) : (
          <Alert severity="info">Choose the column for {missingNames.join(' and ')}.</Alert>
        )}
        <PaddingHint sample={sample} {...editorProps} />
        <MappingSettings isComplete={isComplete} {...editorProps} />
        {saving.error && <Alert severity="error">{saving.error.message}</Alert>}
      </Stack>
    </Panel>
  );
}
